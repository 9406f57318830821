import { getRange } from '@/domain/content/catalogue';
import { seedContent } from '../../../dev/testing/seedContent';
import { describeTrend } from './trendSummary';

function describePhTrend(values: number[]) {
  const points = values.map((value, index) => ({ testId: `test-${index}`, timeMs: index, value }));
  return describeTrend(points, getRange(seedContent, 'ph'), 'quarter');
}

describe('describeTrend', () => {
  it('states the latest reading, the extremes and the ideal count', () => {
    expect(describePhTrend([7.4, 8, 7.6, 7])).toBe(
      'pH chart: 4 readings in the last 3 months. Latest 7.0, low. Lowest 7.0, highest 8.0. 2 in the ideal range of 7.2–7.8.',
    );
  });

  it('omits the extremes of a single reading', () => {
    expect(describePhTrend([7.4])).toBe(
      'pH chart: 1 reading in the last 3 months. Latest 7.4, ideal. 1 in the ideal range of 7.2–7.8.',
    );
  });
});
