import type { OutcomeNode, ProblemGuide, QuestionNode } from '@/domain/types';

export type ProblemNode = QuestionNode | OutcomeNode;

/** Returns the root node when `nodeId` is undefined. */
export function findNode(problem: ProblemGuide, nodeId?: string): ProblemNode | undefined {
  return nodeId === undefined ? problem.nodes[0] : problem.nodes.find((node) => node.id === nodeId);
}
