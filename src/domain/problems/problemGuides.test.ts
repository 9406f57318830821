import { findProduct, isProductForSanitizer } from '@/domain/content/catalogue';
import { tailorSteps, tailorText } from '@/domain/content/tailoring';
import type { OutcomeNode, ProblemGuide } from '@/domain/types';
import { buildTub } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { findNode, type ProblemNode } from './problemTree';

const { problemGuides, guides } = seedContent;

/** Returns every path from the root to an outcome. Throws on a dead end or a cycle. */
function listPaths(
  problem: ProblemGuide,
  nodeId?: string,
  path: ProblemNode[] = [],
): ProblemNode[][] {
  const node = findNode(problem, nodeId);
  if (!node) throw new Error(`problem "${problem.id}" has no node with id "${nodeId}"`);
  if (path.includes(node))
    throw new Error(`problem "${problem.id}" has a cycle at node "${nodeId}"`);
  if (node.type === 'outcome') return [[...path, node]];
  return node.answers.flatMap((answer) => listPaths(problem, answer.nodeId, [...path, node]));
}

function listOutcomes(problem: ProblemGuide) {
  return [...new Set(listPaths(problem).map((path) => path.at(-1) as OutcomeNode))];
}

function listSteps(problem: ProblemGuide) {
  const steps = listOutcomes(problem).flatMap((outcome) => outcome.steps);
  return problem.openingStep ? [problem.openingStep, ...steps] : steps;
}

function listLinkedProblemIds(problem: ProblemGuide) {
  return listSteps(problem).flatMap((step) => step.problemId ?? []);
}

test('the content has the seven problems', () => {
  expect(problemGuides.map(({ id }) => id)).toEqual([
    'cloudy-water',
    'foaming',
    'foul-smell',
    'scale',
    'staining',
    'low-sanitizer',
    'scum-line',
  ]);
});

test('cloudy water, foul smell and low sanitizer advise seeing a doctor', () => {
  const problems = problemGuides.filter(({ medicalNote }) => medicalNote?.includes('doctor'));
  expect(problems.map(({ id }) => id)).toEqual(['cloudy-water', 'foul-smell', 'low-sanitizer']);
});

describe.each(problemGuides)('$id', (problem) => {
  test('every path ends in an outcome without a cycle', () => {
    expect(() => listPaths(problem)).not.toThrow();
  });

  test('every node is reachable', () => {
    expect(new Set(listPaths(problem).flat())).toEqual(new Set(problem.nodes));
  });

  test('has at least three distinct outcomes', () => {
    const titles = new Set(listOutcomes(problem).map(({ title }) => title));
    expect(titles.size).toBeGreaterThanOrEqual(3);
  });

  test('step ids are unique within an outcome', () => {
    for (const { steps } of listOutcomes(problem)) {
      expect(new Set(steps.map(({ id }) => id)).size).toBe(steps.length);
    }
  });

  test('names only products in the catalogue', () => {
    const productIds = listSteps(problem).flatMap((step) => [
      step.productId,
      step.bromineProductId,
    ]);
    expect(productIds.filter((id) => id && !findProduct(seedContent, id))).toEqual([]);
  });

  test('links only to guides that exist', () => {
    const guideIds = listSteps(problem).flatMap((step) => step.guideId ?? []);
    expect(guides.map(({ id }) => id)).toEqual(expect.arrayContaining(guideIds));
  });

  test('links only to problems that exist and link no further', () => {
    const terminalProblems = problemGuides.filter(
      (other) => listLinkedProblemIds(other).length === 0,
    );
    expect(terminalProblems.map(({ id }) => id)).toEqual(
      expect.arrayContaining(listLinkedProblemIds(problem)),
    );
  });

  test('chlorine shock is its only product whose dose depends on a reading', () => {
    const products = listSteps(problem).flatMap(
      (step) => findProduct(seedContent, step.productId) ?? [],
    );
    expect(
      products.filter(({ id, effectParameter }) => effectParameter && id !== 'chlorine-shock'),
    ).toEqual([]);
  });

  describe.each(['chlorine', 'bromine'] as const)('in a %s tub', (sanitizer) => {
    const context = {
      tub: buildTub({ sanitizer }),
      units: 'metric',
      content: seedContent,
    } as const;

    test('every outcome has a step', () => {
      expect(
        listOutcomes(problem).filter(({ steps }) => tailorSteps(steps, context).length === 0),
      ).toEqual([]);
    });

    test('no step doses a product of the other sanitizer', () => {
      const products = tailorSteps(listSteps(problem), context).flatMap(
        ({ dose }) => dose?.product ?? [],
      );
      expect(products.filter((product) => !isProductForSanitizer(product, sanitizer))).toEqual([]);
    });

    test('every placeholder has a value', () => {
      expect(tailorText(JSON.stringify(problem), context)).not.toMatch(/\{\w+\}/);
    });
  });
});
