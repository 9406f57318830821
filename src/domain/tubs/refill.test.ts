import { getHoursAgo, NOW } from '../../../dev/testing/fixtures';
import { getEditedRefilledAt } from './refill';

describe('editing the fill date', () => {
  const tub = { fillDate: '2027-01-10', refilledAt: getHoursAgo(72) };

  test("to today makes today's earlier tests belong to the old water", () => {
    expect(getEditedRefilledAt(tub, '2027-01-13', NOW)).toBe(NOW.toISOString());
  });

  test('to an earlier day keeps the recorded refill time', () => {
    expect(getEditedRefilledAt(tub, '2027-01-09', NOW)).toBe(tub.refilledAt);
  });

  test('to a later day clears the recorded refill time', () => {
    expect(getEditedRefilledAt(tub, '2027-01-12', NOW)).toBeUndefined();
  });
});
