import { subDays, subHours } from 'date-fns';
import { randomUUID } from 'node:crypto';
import { formatCalendarDate } from '@/domain/format/dates';
import type { ActionPlan, DoseRecord, PlanStep, Settings, Tub, WaterTest } from '@/domain/types';
import { buildPlanRecords, type PlanRecords } from '../../dev/demo/planRecords';
import { generateHistory, type HistoryOptions } from '../../dev/demo/generateHistory';
import { CHLORINE_PROFILE } from '../../dev/demo/profiles';
import type { RecordSet } from '../../dev/seed/recordSet';
import { seedContent } from '../../dev/testing/seedContent';
import { buildDose, buildTest, buildTub } from '../../dev/testing/fixtures';
import type { TestAccount } from './account';

export function getTimestampHoursAgo(hours: number): string {
  return subHours(new Date(), hours).toISOString();
}

export function getDateDaysAgo(days: number): string {
  return formatCalendarDate(subDays(new Date(), days));
}

function getCurrentTimestamp(): string {
  return new Date().toISOString();
}

/** Defaults to "Garden tub": 1,500 L, chlorine, filled 12 days ago. */
export async function seedTub(account: TestAccount, overrides: Partial<Tub> = {}): Promise<Tub> {
  const now = getCurrentTimestamp();
  const tub = buildTub({
    fillDate: getDateDaysAgo(12),
    createdAt: now,
    updatedAt: now,
    ...overrides,
  });
  await account.pushRecords({ tubs: [tub] });
  return tub;
}

/** Defaults to a test taken now. Only the readings in `overrides` are set. */
export async function seedTest(
  account: TestAccount,
  tub: Tub,
  overrides: Partial<WaterTest>,
): Promise<WaterTest> {
  const now = getCurrentTimestamp();
  const test = buildTest({ tubId: tub.id, testedAt: now, updatedAt: now, ...overrides });
  await account.pushRecords({ tests: [test] });
  return test;
}

/** Defaults to an open plan without steps. */
export async function seedPlan(
  account: TestAccount,
  test: WaterTest,
  overrides: Partial<ActionPlan> = {},
): Promise<ActionPlan> {
  const plan: ActionPlan = {
    id: randomUUID(),
    tubId: test.tubId,
    testId: test.id,
    status: 'open',
    outcome: 'needsBalancing',
    createdAt: test.testedAt,
    updatedAt: getCurrentTimestamp(),
    ...overrides,
  };
  await account.pushRecords({ plans: [plan] });
  return plan;
}

/** Defaults to an unticked first step without a product. */
export async function seedStep(
  account: TestAccount,
  plan: ActionPlan,
  overrides: Partial<PlanStep> = {},
): Promise<PlanStep> {
  const step: PlanStep = {
    id: randomUUID(),
    tubId: plan.tubId,
    planId: plan.id,
    order: 1,
    kind: overrides.productId ? 'dose' : 'action',
    title: 'Run the jets',
    instruction: 'Run the jets with the cover open.',
    waitMinutes: 30,
    done: false,
    createdAt: plan.createdAt,
    updatedAt: getCurrentTimestamp(),
    ...overrides,
  };
  await account.pushRecords({ steps: [step] });
  return step;
}

/** Defaults to the label dose of the product, added now. */
export async function seedDose(
  account: TestAccount,
  tub: Tub,
  productId: string,
  overrides: Partial<DoseRecord> = {},
): Promise<DoseRecord> {
  const now = getCurrentTimestamp();
  const dose = buildDose(productId, { tubId: tub.id, addedAt: now, updatedAt: now, ...overrides });
  await account.pushRecords({ doses: [dose] });
  return dose;
}

export async function seedSettings(
  account: TestAccount,
  changes: Partial<Settings>,
): Promise<void> {
  const { settings } = await account.pullRecords();
  const updatedAt = getCurrentTimestamp();
  await account.pushRecords({
    settings: settings.map((stored) => ({ ...stored, updatedAt, ...changes })),
  });
}

/** Seeds a test together with the open plan that the app builds for it. */
export async function seedTestWithPlan(
  account: TestAccount,
  tub: Tub,
  overrides: Partial<WaterTest>,
): Promise<PlanRecords & { test: WaterTest }> {
  const test = await seedTest(account, tub, overrides);
  const planRecords = buildPlanRecords(tub, test, seedContent);
  await account.pushRecords({ plans: [planRecords.plan], steps: planRecords.steps });
  return { ...planRecords, test };
}

/** Seeds a tub with a generated history. Defaults to the chlorine tub of the demo account. */
export async function seedHistory(
  account: TestAccount,
  overrides: Partial<HistoryOptions> = {},
): Promise<RecordSet> {
  const options = { ...CHLORINE_PROFILE, seed: 1, now: new Date(), content: seedContent };
  const records = generateHistory({ ...options, ...overrides });
  await account.pushRecords(records);
  return records;
}
