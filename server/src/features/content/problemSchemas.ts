import { z } from 'zod';
import { contentIdSchema, parameterSchema } from '../../http/fieldSchemas';
import { instructionStepSchema } from './instructionSchemas';

const problemAnswerSchema = z
  .object({
    label: z.string(),
    nodeId: contentIdSchema,
    suggestedBy: z
      .array(z.object({ parameter: parameterSchema, level: z.enum(['low', 'ideal', 'high']) }))
      .optional()
      .meta({ description: 'The answer is suggested when the latest test matches one entry.' }),
  })
  .meta({ id: 'ProblemAnswer' });

const questionNodeSchema = z
  .object({
    type: z.literal('question'),
    id: contentIdSchema,
    text: z.string(),
    help: z.string().optional(),
    answers: z.array(problemAnswerSchema).min(2),
  })
  .meta({ id: 'QuestionNode' });

const outcomeNodeSchema = z
  .object({
    type: z.literal('outcome'),
    id: contentIdSchema,
    title: z.string(),
    explanation: z.string(),
    stayOut: z.boolean().optional(),
    steps: z.array(instructionStepSchema).min(1),
    whenToDrain: z.string(),
  })
  .meta({ id: 'OutcomeNode' });

export const problemGuideSchema = z
  .object({
    id: contentIdSchema,
    title: z.string(),
    summary: z.string(),
    illustration: z.string(),
    openingStep: instructionStepSchema.optional(),
    medicalNote: z.string().optional(),
    nodes: z
      .array(z.union([questionNodeSchema, outcomeNodeSchema]))
      .min(1)
      .meta({ description: 'The first node is the root.' }),
  })
  .meta({ id: 'ProblemGuide' });
