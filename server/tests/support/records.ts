import { randomUUID } from 'node:crypto';
import type { Entity } from '../../src/features/sync/schemas';

export const EARLIER = '2024-03-04T09:00:00.000Z';
export const BASE_TIME = '2024-03-04T10:00:00.000Z';
export const LATER = '2024-03-04T11:00:00.000Z';
export const LATEST = '2024-03-04T12:00:00.000Z';
export const FUTURE = '2999-01-01T00:00:00.000Z';

function createBase() {
  return { id: randomUUID() as string, updatedAt: BASE_TIME };
}

export function createTub(overrides = {}) {
  return {
    ...createBase(),
    name: 'Garden tub',
    volumeLitres: 1500,
    sanitizer: 'chlorine',
    filterCount: 1,
    fillDate: '2024-03-01',
    createdAt: BASE_TIME,
    ...overrides,
  };
}

export function createTest(tub: { id: string }, overrides = {}) {
  return { ...createBase(), tubId: tub.id, testedAt: BASE_TIME, ph: 7.4, ...overrides };
}

export function createPlan(test: { id: string; tubId: string }, overrides = {}) {
  return {
    ...createBase(),
    tubId: test.tubId,
    testId: test.id,
    status: 'open',
    outcome: 'needsBalancing',
    createdAt: BASE_TIME,
    ...overrides,
  };
}

export function createStep(plan: { id: string; tubId: string }, overrides = {}) {
  return {
    ...createBase(),
    tubId: plan.tubId,
    planId: plan.id,
    order: 1,
    kind: 'dose',
    title: 'Raise alkalinity',
    instruction: 'Sprinkle it over the water with the jets on.',
    productId: 'alkalinity-up',
    amount: 50,
    unit: 'g',
    waitMinutes: 30,
    done: false,
    createdAt: BASE_TIME,
    ...overrides,
  };
}

export function createCompletion(tub: { id: string }, overrides = {}) {
  return {
    ...createBase(),
    tubId: tub.id,
    taskId: 'filter-rinse',
    weekStart: '2024-03-04',
    completedAt: BASE_TIME,
    ...overrides,
  };
}

export function createDose(tub: { id: string }, overrides = {}) {
  return {
    ...createBase(),
    tubId: tub.id,
    productId: 'alkalinity-up',
    amount: 2.5,
    unit: 'g',
    source: 'plan',
    waitMinutes: 30,
    addedAt: BASE_TIME,
    ...overrides,
  };
}

/** A tub with one record of each kind, keyed by entity, parents first. */
export function createTubTree() {
  const tubs = createTub();
  const tests = createTest(tubs);
  const plans = createPlan(tests);
  return {
    tubs,
    tests,
    plans,
    steps: createStep(plans),
    completions: createCompletion(tubs),
    doses: createDose(tubs),
  };
}

export function createUpsert<Value extends object>(
  entity: Entity,
  record: Value,
  changedFields?: string[],
) {
  return { mutationId: randomUUID(), operation: 'upsert', entity, record, changedFields };
}

export function createTreeUpserts(tree: ReturnType<typeof createTubTree>) {
  return Object.entries(tree).map(([entity, record]) => createUpsert(entity as Entity, record));
}

export function createDeletion(entity: Entity, { id, tubId = id }: { id: string; tubId?: string }) {
  return { mutationId: randomUUID(), operation: 'delete', entity, id, tubId };
}
