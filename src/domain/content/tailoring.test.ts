import type { Tub, Units } from '@/domain/types';
import { buildWeeklyPlan } from '@/domain/weekly/buildWeeklyPlan';
import { buildTub } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { buildWeeklyInput } from '../../../dev/testing/weeklyFixtures';
import { estimateMinutes, tailorSteps, tailorText } from './tailoring';

const bromineTub = buildTub({ volumeLitres: 800, sanitizer: 'bromine', seats: 6, filterCount: 1 });
const chlorineTub = buildTub({ volumeLitres: 2000, sanitizer: 'chlorine', filterCount: 3 });

function buildContext(tub: Tub, units: Units = 'metric') {
  return { tub, units, content: seedContent };
}

function listGuideSteps(guideId: string, tub: Tub) {
  const steps = seedContent.guides.find(({ id }) => id === guideId)?.steps ?? [];
  return tailorSteps(steps, buildContext(tub));
}

describe.each([
  {
    name: 'an 800 L bromine tub with six seats and one filter',
    tub: bromineTub,
    weeklyAmounts: [15, 20, 20],
    taskTitles: [
      'Rinse the filter',
      'Wipe the waterline',
      'Check the water level',
      'Check the bromine feeder',
      'Test again midweek',
    ],
    drainAmounts: [240, 15],
    removalTitle: 'Take out the filter and the feeder',
    soak: {
      title: 'Soak the filter overnight',
      body: expect.stringContaining('10 L'),
      dose: { amount: 500 },
    },
    sanitizerTitle: 'Bromine kills germs',
    rinseMinutes: 10,
  },
  {
    name: 'a 2,000 L chlorine tub with three filters',
    tub: chlorineTub,
    weeklyAmounts: [40, 50, 50],
    taskTitles: ['Rinse all three filters', 'Wipe the waterline', 'Check the water level'],
    drainAmounts: [600, 40],
    removalTitle: 'Take out all three filters',
    soak: {
      title: 'Soak all three filters overnight',
      body: expect.stringContaining('30 L'),
      dose: { amount: 1500 },
    },
    sanitizerTitle: 'Chlorine kills germs',
    rinseMinutes: 20,
  },
])('$name', ({ tub, ...expected }) => {
  const { careSteps, tasks } = buildWeeklyPlan(buildWeeklyInput({ tub }));

  it('gets its own weekly doses', () => {
    expect(careSteps.flatMap((step) => step.dose?.amount ?? [])).toEqual(expected.weeklyAmounts);
  });

  it('gets its own tasks', () => {
    expect(tasks.map((task) => task.title)).toEqual(expected.taskTitles);
  });

  it('gets its own doses in the drain guide', () => {
    const steps = listGuideSteps('drain-and-refill', tub);
    expect(steps.flatMap((step) => step.dose?.amount ?? [])).toEqual(expected.drainAmounts);
  });

  it('is told what to take out before a drain', () => {
    expect(listGuideSteps('drain-and-refill', tub)[1]?.title).toBe(expected.removalTitle);
  });

  it('gets a filter soak that follows its filter count, not its volume', () => {
    const doseSteps = listGuideSteps('filter-deep-clean', tub).filter((step) => step.dose);
    expect(doseSteps).toMatchObject([expected.soak]);
  });

  it('learns about its own sanitizer', () => {
    expect(listGuideSteps('water-basics', tub)[1]?.title).toBe(expected.sanitizerTitle);
  });

  it('gets a time estimate that follows its filter count', () => {
    expect(estimateMinutes({ minutes: 5, minutesPerFilter: 5 }, tub)).toBe(expected.rinseMinutes);
  });
});

it('writes volumes and temperatures in imperial units', () => {
  const text = tailorText('{volume}, {maxTemperature}', buildContext(bromineTub, 'imperial'));
  expect(text).toBe('211 US gal, 104 °F');
});

it('takes ideal ranges from the content', () => {
  expect(tailorText('{phRange}, {sanitizerRange}', buildContext(bromineTub))).toBe('7.2–7.8, 3–5');
});
