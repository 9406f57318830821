import fc from 'fast-check';
import { getRange } from '@/domain/content/catalogue';
import { getHoursAgo, NOW } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import {
  formatTimeTick,
  getTimeDomain,
  getValueDomain,
  listValueTicks,
  scaleLinearly,
} from './trendAxes';

const phRange = getRange(seedContent, 'ph');

function buildPoint(value: number, hoursAgo = 0) {
  return { testId: 'test', timeMs: Date.parse(getHoursAgo(hoursAgo)), value };
}

describe('scaleLinearly', () => {
  it('maps onto a descending interval', () => {
    expect(scaleLinearly(7.5, [7, 9], [200, 0])).toBe(150);
  });
});

describe('getValueDomain', () => {
  it('surrounds the ideal range without extending to zero', () => {
    expect(getValueDomain([buildPoint(7.5)], phRange)).toEqual([7, 8]);
  });

  it('does not extend below zero', () => {
    expect(getValueDomain([buildPoint(0)], getRange(seedContent, 'bromine'))).toEqual([0, 6]);
  });

  it.each(seedContent.parameterRanges)('contains any accepted $parameter reading', (range) => {
    const tenths = fc.integer({ min: range.min * 10, max: range.max * 10 });
    fc.assert(
      fc.property(tenths, (valueTenths) => {
        const value = valueTenths / 10;
        const [low, high] = getValueDomain([buildPoint(value)], range);
        expect(low).toBeLessThanOrEqual(Math.min(value, range.idealLow));
        expect(high).toBeGreaterThan(Math.max(value, range.idealHigh));
      }),
      { seed: 1 },
    );
  });
});

describe('listValueTicks', () => {
  it('labels the bounds of the axis and of the ideal range', () => {
    expect(listValueTicks([6.8, 8.2], phRange)).toEqual([6.8, 7.2, 7.8, 8.2]);
  });

  it('omits a label that would overlap another', () => {
    const range = getRange(seedContent, 'totalAlkalinity');

    expect(listValueTicks([70, 1010], range)).toEqual([120, 1010]);
  });
});

describe('getTimeDomain', () => {
  it('runs from the oldest point to now', () => {
    const points = [buildPoint(7.2, 1000), buildPoint(7.4, 48)];

    expect(getTimeDomain(points, NOW)).toEqual([points[0].timeMs, NOW.getTime()]);
  });

  it('spans a week for a single point taken now', () => {
    const expectedStartMs = Date.parse(getHoursAgo(7 * 24));

    expect(getTimeDomain([buildPoint(7.4)], NOW)).toEqual([expectedStartMs, NOW.getTime()]);
  });

  it("includes a point that is ahead of this phone's clock", () => {
    const point = buildPoint(7.4, -2);

    expect(getTimeDomain([point], NOW)[1]).toBe(point.timeMs);
  });
});

describe('formatTimeTick', () => {
  it.each([
    [90, '13 Jan'],
    [365, 'Jan 2027'],
  ])('labels an axis of %i days as %s', (dayCount, expected) => {
    const domain = [Date.parse(getHoursAgo(dayCount * 24)), NOW.getTime()] as const;

    expect(formatTimeTick(NOW.getTime(), domain)).toBe(expected);
  });
});
