import { getProduct, getRange, PRODUCT_IDS, RAISING_PRODUCT_IDS } from '@/domain/content/catalogue';
import { GUIDE_IDS } from '@/domain/content/guideIds';
import { PARAMETERS } from '@/domain/readings/parameters';
import type { Content, InstructionStep, ProblemGuide } from '@/domain/types';
import { contentSchema } from './contentSchema';

type References = Pick<InstructionStep, 'productId' | 'bromineProductId' | 'guideId' | 'problemId'>;

/** The products whose dose the plan calculates from a change in a reading. */
const BALANCING_PRODUCT_IDS = [
  ...Object.values(RAISING_PRODUCT_IDS),
  PRODUCT_IDS.alkalinityDown,
  PRODUCT_IDS.phDown,
];

function assertResolves(
  id: string | undefined,
  entries: readonly { id: string }[],
  listName: string,
): void {
  if (id !== undefined && !entries.some((entry) => entry.id === id)) {
    throw new Error(`${listName} has no entry with id "${id}"`);
  }
}

function listProblemSteps({ openingStep, nodes }: ProblemGuide): InstructionStep[] {
  const outcomeSteps = nodes.flatMap((node) => (node.type === 'outcome' ? node.steps : []));
  return openingStep ? [openingStep, ...outcomeSteps] : outcomeSteps;
}

function assertReferencesResolve(content: Content): void {
  const referrers: References[] = [
    ...Object.values(GUIDE_IDS).map((guideId) => ({ guideId })),
    ...content.careSteps,
    ...content.careTasks,
    ...content.guides.flatMap((guide) => guide.steps),
    ...content.problemGuides.flatMap(listProblemSteps),
  ];
  for (const { productId, bromineProductId, guideId, problemId } of referrers) {
    assertResolves(productId, content.products, 'content.products');
    assertResolves(bromineProductId, content.products, 'content.products');
    assertResolves(guideId, content.guides, 'content.guides');
    assertResolves(problemId, content.problemGuides, 'content.problemGuides');
  }
  for (const { id, nodes } of content.problemGuides) {
    const answers = nodes.flatMap((node) => (node.type === 'question' ? node.answers : []));
    answers.forEach(({ nodeId }) => assertResolves(nodeId, nodes, `nodes of problem "${id}"`));
  }
}

function assertRulesHaveInputs(content: Content): void {
  PARAMETERS.forEach((parameter) => getRange(content, parameter));
  Object.values(PRODUCT_IDS).forEach((productId) => getProduct(content, productId));
  for (const productId of BALANCING_PRODUCT_IDS) {
    const { effectPerDose, effectParameter } = getProduct(content, productId);
    if (effectPerDose === undefined || effectParameter === undefined) {
      throw new Error(`Product "${productId}" needs effectPerDose and effectParameter`);
    }
  }
}

/** Throws when `body` is malformed, has a dangling reference or lacks an input of the rules. */
export function parseContent(body: unknown): Content {
  contentSchema.validateSync(body, { strict: true });
  const content = body as Content;
  assertReferencesResolve(content);
  assertRulesHaveInputs(content);
  return content;
}
