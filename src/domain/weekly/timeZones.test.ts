/** @jest-environment ./dev/testing/TimeZoneEnvironment.js */
import { formatCalendarDate } from '@/domain/format/dates';
import { getDrainDueDate, getFilterCleanDueDate } from '@/domain/tubs/dueDates';
import { buildTub } from '../../../dev/testing/fixtures';
import { buildCompletion, buildWeeklyInput } from '../../../dev/testing/weeklyFixtures';
import { listWeeklyTasks } from './weeklyTasks';
import { formatWeekAge, formatWeekRange, getWeekStart, shiftWeek } from './weeks';

declare function setTimeZone(timeZone: string): void;

/** Each row is the Sunday on which the zone's UTC offset changes from `before` to `after`. */
const CLOCK_CHANGES = [
  ['America/Los_Angeles', '2027-03-14', '-08:00', '-07:00'],
  ['America/Los_Angeles', '2026-11-01', '-07:00', '-08:00'],
  ['Europe/London', '2027-03-28', '+00:00', '+01:00'],
  ['Europe/London', '2026-10-25', '+01:00', '+00:00'],
  ['Pacific/Auckland', '2026-09-27', '+12:00', '+13:00'],
  ['Pacific/Auckland', '2027-04-04', '+13:00', '+12:00'],
];

const YEAR_END_OFFSETS = [
  ['America/Los_Angeles', '-08:00'],
  ['Europe/London', '+00:00'],
  ['Pacific/Auckland', '+13:00'],
];

/** Counts in UTC, so that the expected dates do not depend on the zone under test. */
function addUtcDays(date: string, dayCount: number) {
  return new Date(Date.parse(date) + dayCount * 86_400_000).toISOString().slice(0, 10);
}

describe.each(CLOCK_CHANGES)(
  'in %s, across the clock change of %s',
  (zone, sunday, before, after) => {
    const previousMonday = addUtcDays(sunday, -6);
    const nextMonday = addUtcDays(sunday, 1);
    const lastMinute = new Date(`${sunday}T23:59:00${after}`);
    const midnight = new Date(`${nextMonday}T00:00:00${after}`);

    beforeEach(() => setTimeZone(zone));

    it('runs with the offset of the zone on both sides of the change', () => {
      expect(new Date(`${previousMonday}T12:00`)).toEqual(
        new Date(`${previousMonday}T12:00${before}`),
      );
      expect(new Date(`${nextMonday}T12:00`)).toEqual(new Date(`${nextMonday}T12:00${after}`));
    });

    it('starts the new week at local midnight on Monday', () => {
      expect([lastMinute, midnight].map(getWeekStart)).toEqual([previousMonday, nextMonday]);
    });

    it('steps from Monday to Monday', () => {
      expect(shiftWeek(previousMonday, 1)).toBe(nextMonday);
      expect(shiftWeek(nextMonday, -1)).toBe(previousMonday);
    });

    it('turns the drain date amber at midnight on day 80', () => {
      const tub = { fillDate: addUtcDays(nextMonday, -80) };
      expect(getDrainDueDate(tub, lastMinute).urgency).toBe('later');
      expect(getDrainDueDate(tub, midnight).urgency).toBe('soon');
    });

    it('makes the drain overdue at midnight after day 90', () => {
      const tub = { fillDate: addUtcDays(sunday, -90) };
      expect(getDrainDueDate(tub, lastMinute)).toMatchObject({ daysLeft: 0, urgency: 'soon' });
      expect(getDrainDueDate(tub, midnight)).toMatchObject({ daysLeft: -1, urgency: 'overdue' });
    });

    it('dates the filter clean 30 calendar days after the last one', () => {
      const tub = { fillDate: '2026-01-01', lastFilterCleanDate: previousMonday };
      const { date } = getFilterCleanDueDate(tub, lastMinute);
      expect(formatCalendarDate(date)).toBe(addUtcDays(previousMonday, 30));
    });

    it('brings a monthly task back at midnight 30 days after it was done', () => {
      const tub = buildTub();
      const doneTime = new Date(`${addUtcDays(nextMonday, -30)}T23:30${before}`);
      const completions = [buildCompletion(tub, 'clean-cover', doneTime)];
      const listTaskIds = (now: Date) =>
        listWeeklyTasks(buildWeeklyInput({ tub, completions, now })).map((task) => task.id);
      expect(listTaskIds(lastMinute)).not.toContain('clean-cover');
      expect(listTaskIds(midnight)).toContain('clean-cover');
    });
  },
);

describe.each(YEAR_END_OFFSETS)('in %s, across the year end', (zone, offset) => {
  const newYear = new Date(`2027-01-01T00:00:00${offset}`);

  beforeEach(() => setTimeZone(zone));

  it('runs with the offset of the zone', () => {
    expect(new Date(2027, 0, 1)).toEqual(newYear);
  });

  it('keeps the week that began in December until Monday', () => {
    const times = [
      newYear,
      new Date(`2027-01-03T23:59${offset}`),
      new Date(`2027-01-04T00:00${offset}`),
    ];
    expect(times.map(getWeekStart)).toEqual(['2026-12-28', '2026-12-28', '2027-01-04']);
  });

  it('names both months of that week', () => {
    expect(formatWeekRange('2026-12-28', newYear)).toBe('28 Dec – 3 Jan');
  });

  it('adds the year to a week that ended in the old one', () => {
    expect(formatWeekRange('2026-12-21', newYear)).toBe('21–27 December 2026');
  });

  it('counts weeks back into the old year', () => {
    expect(formatWeekAge('2026-12-21', new Date(`2027-01-04T00:00${offset}`))).toBe('2 weeks ago');
  });

  it('dates the drain in the new year', () => {
    const { date, daysLeft } = getDrainDueDate({ fillDate: '2026-10-17' }, newYear);
    expect([formatCalendarDate(date), daysLeft]).toEqual(['2027-01-15', 14]);
  });

  it('counts the filter clean from the fill date when there was none', () => {
    expect(getFilterCleanDueDate({ fillDate: '2026-12-02' }, newYear).daysLeft).toBe(0);
  });
});
