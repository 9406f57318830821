import { array, boolean, lazy, number, object, string, type Schema } from 'yup';
import { PARAMETERS } from '@/domain/readings/parameters';

const textSchema = string().defined();
const idSchema = string().required();
const parameterSchema = string().oneOf(PARAMETERS);
const waitMinutesSchema = number().integer().min(0);
const minutesSchema = number().integer().positive();
const conditionSchema = string().oneOf([
  'chlorine',
  'bromine',
  'lowVolumePerSeat',
  'singleFilter',
  'multipleFilters',
]);
const resetsDateSchema = string().oneOf(['lastFilterCleanDate', 'fillDate']);
const textListSchema = array(textSchema).required();

function createEntrySchema(fields: Record<string, Schema>): Schema {
  return object({ id: idSchema, title: textSchema, summary: textSchema, ...fields });
}

const parameterRangeSchema = object({
  parameter: parameterSchema.required(),
  min: number().required(),
  max: number().required(),
  idealLow: number().required(),
  idealHigh: number().required(),
  unit: textSchema,
  description: textSchema,
  swatchValues: array(number().required()).required(),
}).test(
  'ordered',
  '${path} must satisfy min <= idealLow < idealHigh <= max',
  ({ min, idealLow, idealHigh, max }) =>
    min <= idealLow && idealLow < idealHigh && idealHigh <= max,
);

const productSchema = object({
  id: idSchema,
  name: textSchema,
  kind: string()
    .oneOf([
      'ph_up',
      'ph_down',
      'alk_up',
      'calcium_up',
      'chlorine',
      'bromine',
      'shock',
      'clarifier',
      'antifoam',
      'scale_stain',
      'filter_cleaner',
      'line_cleaner',
    ])
    .required(),
  sanitizer: string().oneOf(['chlorine', 'bromine']),
  ingredient: textSchema,
  purpose: textSchema,
  usage: textSchema,
  safety: textSchema,
  doseAmount: number().positive().required(),
  doseUnit: string().oneOf(['g', 'ml']).required(),
  doseBasisLitres: number().positive().required(),
  effectPerDose: number().notOneOf([0]),
  effectParameter: parameterSchema,
  measureName: string(),
  measureAmount: number().positive(),
  waitMinutes: waitMinutesSchema.required(),
});

const instructionStepSchema = createEntrySchema({
  body: textSchema,
  condition: conditionSchema,
  isSafety: boolean(),
  illustration: string(),
  productId: string(),
  bromineProductId: string(),
  waitMinutes: waitMinutesSchema,
  guideId: string(),
  problemId: string(),
  opensNewTest: boolean(),
  taskId: string(),
  startsNewWater: boolean(),
});
const instructionListSchema = array(instructionStepSchema.required()).min(1).required();

const careStepSchema = createEntrySchema({
  steps: textListSchema,
  productId: string(),
  holdRules: array(string().oneOf(['sanitizerHigh', 'addedRecently', 'recentShock'])).required(),
});

const careTaskSchema = object({
  id: idSchema,
  title: textSchema,
  frequency: string().oneOf(['weekly', 'monthly', 'quarterly']).required(),
  minutes: minutesSchema.required(),
  minutesPerFilter: minutesSchema,
  steps: textListSchema,
  condition: conditionSchema,
  guideId: string(),
  opensNewTest: boolean(),
  resetsDate: resetsDateSchema,
});

const guideSchema = createEntrySchema({
  illustration: textSchema,
  minutes: minutesSchema.required(),
  minutesPerFilter: minutesSchema,
  supplies: textListSchema,
  steps: instructionListSchema,
  resetsDate: resetsDateSchema,
});

const answerSchema = object({
  label: textSchema,
  nodeId: idSchema,
  suggestedBy: array(
    object({
      parameter: parameterSchema.required(),
      level: string().oneOf(['low', 'ideal', 'high']).required(),
    }),
  ),
});

const questionNodeSchema = object({
  id: idSchema,
  text: textSchema,
  help: string(),
  answers: array(answerSchema).min(2).required(),
});

const outcomeNodeSchema = object({
  type: string().oneOf(['outcome']).required(),
  id: idSchema,
  title: textSchema,
  explanation: textSchema,
  stayOut: boolean(),
  steps: instructionListSchema,
  whenToDrain: textSchema,
});

const nodeSchema = lazy((node) =>
  node?.type === 'question' ? questionNodeSchema : outcomeNodeSchema,
);

const problemGuideSchema = createEntrySchema({
  illustration: textSchema,
  openingStep: instructionStepSchema,
  medicalNote: string(),
  nodes: array(nodeSchema).min(1).required(),
});

/** The shape of GET /content. Unknown fields are allowed, so that the server can add some. */
export const contentSchema = object({
  parameterRanges: array(parameterRangeSchema).required(),
  products: array(productSchema).required(),
  careSteps: array(careStepSchema).required(),
  careTasks: array(careTaskSchema).required(),
  guides: array(guideSchema).required(),
  problemGuides: array(problemGuideSchema).required(),
}).required();
