import type { components } from '@/types/api';

export type ApiSchemas = components['schemas'];

export type User = ApiSchemas['User'];
export type Settings = ApiSchemas['Settings'];
export type Units = ApiSchemas['Units'];
export type Tub = ApiSchemas['Tub'];
export type Sanitizer = ApiSchemas['Sanitizer'];
export type WaterTest = ApiSchemas['WaterTest'];
export type ActionPlan = ApiSchemas['ActionPlan'];
export type PlanStep = ApiSchemas['PlanStep'];
export type TaskCompletion = ApiSchemas['TaskCompletion'];
export type DoseRecord = ApiSchemas['DoseRecord'];
export type DoseUnit = ApiSchemas['DoseUnit'];

export type Content = ApiSchemas['Content'];
export type Parameter = ApiSchemas['Parameter'];
export type ParameterRange = ApiSchemas['ParameterRange'];
export type Product = ApiSchemas['Product'];
export type TubCondition = ApiSchemas['TubCondition'];
export type InstructionStep = ApiSchemas['InstructionStep'];
export type CareStep = ApiSchemas['CareStep'];
export type CareTask = ApiSchemas['CareTask'];
export type Guide = ApiSchemas['Guide'];
export type ProblemGuide = ApiSchemas['ProblemGuide'];
export type ProblemAnswer = ApiSchemas['ProblemAnswer'];
export type QuestionNode = ApiSchemas['QuestionNode'];
export type OutcomeNode = ApiSchemas['OutcomeNode'];

/** The measured values of a water test. An absent field was not tested. */
export type Readings = Pick<
  WaterTest,
  'ph' | 'totalAlkalinity' | 'calciumHardness' | 'freeChlorine' | 'totalChlorine' | 'bromine'
>;
