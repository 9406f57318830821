import { buildTub, getHoursAgo, NOW } from '../../../dev/testing/fixtures';
import { findRestoredDates } from './dateResets';

const completedAt = NOW.toISOString();
const tub = buildTub({
  fillDate: '2027-01-13',
  refilledAt: completedAt,
  lastFilterCleanDate: '2027-01-13',
});
const reset = { completedAt, appliedDate: '2027-01-13', previousDates: { fillDate: '2026-10-10' } };
const input = {
  tub,
  field: 'fillDate',
  completedAt,
  reset,
  previousCompletedAt: undefined,
} as const;

it('restores the fill date and clears a refill time that it did not have', () => {
  expect(findRestoredDates(input)).toStrictEqual({ fillDate: '2026-10-10', refilledAt: undefined });
});

it('keeps a date that was edited after the tick', () => {
  expect(findRestoredDates({ ...input, tub: { ...tub, fillDate: '2027-01-12' } })).toBeUndefined();
});

describe('after a tick on another device', () => {
  const remoteInput = { ...input, reset: undefined };

  it("restores the date of the task's previous completion", () => {
    const previousCompletedAt = getHoursAgo(10 * 24);
    expect(findRestoredDates({ ...remoteInput, previousCompletedAt })).toEqual({
      fillDate: '2027-01-03',
      refilledAt: previousCompletedAt,
    });
  });

  it('clears the date of a first filter clean', () => {
    expect(findRestoredDates({ ...remoteInput, field: 'lastFilterCleanDate' })).toStrictEqual({
      lastFilterCleanDate: undefined,
    });
  });

  it('keeps a fill date whose previous value is unknown', () => {
    expect(findRestoredDates(remoteInput)).toBeUndefined();
  });
});
