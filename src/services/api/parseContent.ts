import { array, number, object, string } from 'yup';
import { getProduct, getRange, PRODUCT_IDS } from '@/domain/content/catalogue';
import { PARAMETERS } from '@/domain/readings/parameters';
import type { Content } from '@/domain/types';

const entrySchema = object({ id: string().required() });

const contentSchema = object({
  parameterRanges: array(
    object({ idealLow: number().required(), idealHigh: number().required() }),
  ).required(),
  products: array(entrySchema.shape({ doseAmount: number().positive().required() })).required(),
  careSteps: array(entrySchema).required(),
  careTasks: array(entrySchema).required(),
  guides: array(entrySchema).required(),
  problemGuides: array(entrySchema).required(),
});

/** Throws when `body` is malformed or lacks a range or product that the rules need. */
export function parseContent(body: unknown): Content {
  contentSchema.validateSync(body, { strict: true });
  const content = body as Content;
  PARAMETERS.forEach((parameter) => getRange(content, parameter));
  Object.values(PRODUCT_IDS).forEach((productId) => getProduct(content, productId));
  return content;
}
