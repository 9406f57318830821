import { addMinutes } from 'date-fns/addMinutes';
import { getPlanDoseId } from '@/domain/plan/planProgress';
import { buildDose, buildTest, buildTub, getHoursAgo, NOW } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { listNotifications } from './listNotifications';

const RETEST_TEXT = 'Retest the water before anyone gets in.';
const REMINDER_SETTINGS = { remindersOn: true, reminderDay: 0, reminderTime: '09:30' };

const tub = buildTub();
const waterTest = buildTest({ tubId: tub.id, testedAt: getHoursAgo(1) });
const plan = { id: 'plan', testId: waterTest.id, status: 'open' };
const stepFields = { planId: plan.id, kind: 'dose', waitMinutes: 30 };
const tickedStep = {
  ...stepFields,
  id: 'first',
  order: 1,
  productId: 'alkalinity-up',
  title: 'Alkalinity Up',
  done: true,
  doneAt: NOW.toISOString(),
};
const nextStep = {
  ...stepFields,
  id: 'second',
  order: 2,
  productId: 'ph-up',
  title: 'pH Up',
  done: false,
};
const planDose = buildDose('alkalinity-up', { id: getPlanDoseId(tickedStep.id) });

const EMPTY_HISTORY = { tub, tests: [], plans: [], steps: [], doses: [] };
const PLAN_HISTORY = {
  tub,
  tests: [waterTest],
  plans: [plan],
  steps: [tickedStep, nextStep],
  doses: [planDose],
};

function listForInput(overrides) {
  return listNotifications({
    settings: undefined,
    tubHistories: [EMPTY_HISTORY],
    content: seedContent,
    now: NOW,
    ...overrides,
  });
}

function listForPlan(changes = {}, now = NOW) {
  return listForInput({ tubHistories: [{ ...PLAN_HISTORY, ...changes }], now });
}

function listForDose(productId, changes = {}) {
  const doses = [buildDose(productId, { source: 'calculator', ...changes })];
  return listForInput({ tubHistories: [{ ...EMPTY_HISTORY, doses }] });
}

describe('the weekly reminder', () => {
  it('repeats on the chosen day and time, and opens Weekly', () => {
    expect(listForInput({ settings: REMINDER_SETTINGS })).toMatchObject([
      { trigger: { type: 'weekly', day: 0, time: '09:30' }, target: { screen: 'Weekly' } },
    ]);
  });

  it('is absent while reminders are off', () => {
    expect(listForInput({ settings: { ...REMINDER_SETTINGS, remindersOn: false } })).toEqual([]);
  });

  it('is absent while the account has no tub', () => {
    expect(listForInput({ settings: REMINDER_SETTINGS, tubHistories: [] })).toEqual([]);
  });

  it('needs no content', () => {
    expect(listForInput({ settings: REMINDER_SETTINGS, content: undefined })).toHaveLength(1);
  });

  it('gets a new id when its time changes', () => {
    const [original] = listForInput({ settings: REMINDER_SETTINGS });
    const [changed] = listForInput({ settings: { ...REMINDER_SETTINGS, reminderTime: '10:00' } });
    expect(changed.id).not.toBe(original.id);
  });
});

describe("the timer of a plan's step", () => {
  it('fires when the wait ends, and opens Home on its tub', () => {
    expect(listForPlan()).toMatchObject([
      {
        trigger: { type: 'date', date: addMinutes(NOW, 30) },
        target: { screen: 'Home', tubId: tub.id },
      },
    ]);
  });

  it('names the tub and the next step', () => {
    expect(listForPlan()).toMatchObject([
      { title: 'Garden tub: the wait is over', body: 'Next step: pH Up' },
    ]);
  });

  it('keeps its id as time passes', () => {
    expect(listForPlan({}, addMinutes(NOW, 10))[0].id).toBe(listForPlan()[0].id);
  });

  it.each([
    ['no step remains', { steps: [tickedStep] }],
    ['the plan is marked complete', { plans: [{ ...plan, status: 'completed' }] }],
    [
      'the test expires during the wait',
      { tests: [{ ...waterTest, testedAt: getHoursAgo(23.9) }] },
    ],
  ])('asks for a retest when %s', (_, changes) => {
    expect(listForPlan(changes)).toMatchObject([{ body: RETEST_TEXT }]);
  });

  it.each([
    ['the step is unticked', { steps: [{ ...tickedStep, done: false }, nextStep] }],
    ['the dose is withdrawn', { doses: [{ ...planDose, withdrawnAt: NOW.toISOString() }] }],
    ['the plan is superseded', { plans: [{ ...plan, status: 'superseded' }] }],
    ['the plan is deleted', { plans: [], steps: [] }],
  ])('is absent when %s', (_, changes) => {
    expect(listForPlan(changes)).toEqual([]);
  });

  it('is absent once the wait is over', () => {
    expect(listForPlan({}, addMinutes(NOW, 30))).toEqual([]);
  });

  it('covers a step that has a wait and no dose', () => {
    const actionStep = { ...tickedStep, kind: 'action', productId: undefined, waitMinutes: 120 };
    expect(listForPlan({ steps: [actionStep], doses: [] })).toMatchObject([
      { trigger: { date: addMinutes(NOW, 120) } },
    ]);
  });

  it("waits for the longer wait of a superseded plan's dose", () => {
    const earlierDose = buildDose('alkalinity-down', { addedAt: getHoursAgo(1), waitMinutes: 120 });
    expect(listForPlan({ doses: [planDose, earlierDose] })).toMatchObject([
      { trigger: { date: addMinutes(NOW, 60) } },
    ]);
  });
});

describe('the timer of a dose outside a plan', () => {
  it('asks for a retest', () => {
    expect(listForDose('non-chlorine-shock')).toMatchObject([{ body: RETEST_TEXT }]);
  });

  it('asks for a drain after line cleaner', () => {
    expect(listForDose('line-cleaner')).toMatchObject([
      { body: 'Drain and refill before anyone gets in.' },
    ]);
  });

  it('is absent for filter cleaner, which does not go in the tub', () => {
    expect(listForDose('filter-cleaner')).toEqual([]);
  });

  it('is absent when the dose precedes the refill', () => {
    const doses = [buildDose('chlorine-shock', { source: 'problem', addedAt: getHoursAgo(2) })];
    const refilledTub = { ...tub, refilledAt: getHoursAgo(1) };
    expect(listForInput({ tubHistories: [{ ...EMPTY_HISTORY, tub: refilledTub, doses }] })).toEqual(
      [],
    );
  });
});

it('gives each waiting tub its own timer', () => {
  const otherTub = buildTub();
  const notifications = listForInput({
    tubHistories: [PLAN_HISTORY, { ...PLAN_HISTORY, tub: otherTub }],
  });
  expect(notifications.map(({ target }) => target.tubId)).toEqual([tub.id, otherTub.id]);
});
