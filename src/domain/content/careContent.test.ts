import { buildTub } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { isProductForSanitizer } from './catalogue';
import { tailorSteps, tailorText } from './tailoring';

const { products, careSteps, careTasks, guides } = seedContent;
const guideSteps = guides.flatMap((guide) => guide.steps);

const contexts = (['chlorine', 'bromine'] as const).flatMap((sanitizer) =>
  [1, 2, 3, 4].map((filterCount) => ({
    tub: buildTub({ sanitizer, filterCount }),
    units: 'metric' as const,
    content: seedContent,
  })),
);

function listIds(entries: readonly { id: string }[]) {
  return entries.map((entry) => entry.id);
}

function listDuplicates(ids: string[]) {
  return ids.filter((id, index) => ids.indexOf(id) !== index);
}

it.each([
  {
    kind: 'product',
    references: [
      ...careSteps.map((step) => step.productId),
      ...guideSteps.flatMap((step) => [step.productId, step.bromineProductId]),
    ],
    targets: listIds(products),
  },
  {
    kind: 'guide',
    references: [...careTasks, ...guideSteps].map((entry) => entry.guideId),
    targets: listIds(guides),
  },
  { kind: 'task', references: guideSteps.map((step) => step.taskId), targets: listIds(careTasks) },
])('resolves every $kind reference', ({ references, targets }) => {
  const ids = references.filter((id) => id !== undefined);
  expect(ids).not.toEqual([]);
  expect(ids.filter((id) => !targets.includes(id))).toEqual([]);
});

it('resolves every placeholder for every tub', () => {
  const text = JSON.stringify([careSteps, careTasks, guides]);
  expect(contexts.flatMap((context) => tailorText(text, context).match(/\{\w+\}/g) ?? [])).toEqual(
    [],
  );
});

it('has no placeholder in the titles that are shown as written', () => {
  expect([...careSteps, ...guides].filter((entry) => entry.title.includes('{'))).toEqual([]);
});

it('gives care steps and tasks distinct ids, since both key a completion', () => {
  expect(listDuplicates(listIds([...careSteps, ...careTasks]))).toEqual([]);
});

it('gives the steps of a guide distinct ids', () => {
  expect(guides.flatMap((guide) => listDuplicates(listIds(guide.steps)))).toEqual([]);
});

it('offers no product of the other sanitizer', () => {
  const wrongSteps = contexts.flatMap((context) =>
    tailorSteps(guideSteps, context).filter(
      ({ dose }) => dose && !isProductForSanitizer(dose.product, context.tub.sanitizer),
    ),
  );
  expect(wrongSteps).toEqual([]);
});

it('resets the same date in a task and in its guide', () => {
  const mismatchedTasks = careTasks.filter(
    (task) => task.resetsDate !== guides.find(({ id }) => id === task.guideId)?.resetsDate,
  );
  expect(mismatchedTasks).toEqual([]);
});

it('marks one step of each refill guide as the start of the new water', () => {
  const markerCounts = guides
    .filter((guide) => guide.resetsDate === 'fillDate')
    .map((guide) => guide.steps.filter((step) => step.startsNewWater).length);
  expect(markerCounts).toEqual([1, 1]);
});

it('keeps the power off from before the drain until after the fill', () => {
  const expectedOrder = ['flush-pipes', 'power-off', 'drain-water', 'fill-tub', 'power-on'];
  const stepIds = listIds(guides.find(({ id }) => id === 'drain-and-refill')?.steps ?? []);
  expect(stepIds.filter((id) => expectedOrder.includes(id))).toEqual(expectedOrder);
});
