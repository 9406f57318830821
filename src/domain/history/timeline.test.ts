import { buildDose, buildTest, getHoursAgo, NOW } from '../../../dev/testing/fixtures';
import { buildTimeline, formatMonth, listHistoryEntries } from './timeline';

describe('listHistoryEntries', () => {
  it('puts a dose between the tests before and after it', () => {
    const newerTest = buildTest({ testedAt: getHoursAgo(1) });
    const olderTest = buildTest({ testedAt: getHoursAgo(5) });
    const dose = buildDose('ph-up', { addedAt: getHoursAgo(4) });

    const entries = listHistoryEntries([newerTest, olderTest], [dose]);

    expect(entries.map(({ id }) => id)).toEqual([newerTest.id, dose.id, olderTest.id]);
  });

  it('lists a dose above a test with the same timestamp', () => {
    const entries = listHistoryEntries([buildTest()], [buildDose('ph-up')]);

    expect(entries.map(({ type }) => type)).toEqual(['dose', 'test']);
  });

  it('omits a withdrawn dose', () => {
    expect(listHistoryEntries([], [buildDose('ph-up', { withdrawnAt: getHoursAgo(0) })])).toEqual(
      [],
    );
  });
});

describe('buildTimeline', () => {
  function listHeadings(times: Date[]) {
    const tests = times.map((time) => buildTest({ testedAt: time.toISOString() }));
    return buildTimeline(tests, []).map((item) => (item.type === 'month' ? item.id : item.type));
  }

  it('starts each local month with one heading', () => {
    const times = [
      new Date(2027, 0, 9),
      new Date(2027, 0, 1, 0, 5),
      new Date(2026, 11, 31, 23, 55),
    ];

    expect(listHeadings(times)).toEqual(['2027-01', 'test', 'test', '2026-12', 'test']);
  });

  it('separates the same month of two years', () => {
    const times = [new Date(2027, 0, 9), new Date(2026, 0, 9)];

    expect(listHeadings(times)).toEqual(['2027-01', 'test', '2026-01', 'test']);
  });
});

describe('formatMonth', () => {
  it.each([
    [new Date(2027, 0, 2), 'January'],
    [new Date(2026, 11, 2), 'December 2026'],
  ])('names the year only when it is not the current one: %s', (time, expected) => {
    expect(formatMonth(time, NOW)).toBe(expected);
  });
});
