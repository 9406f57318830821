// The app refuses content without these entries, so the server must not publish it.
import type { z } from 'zod';
import { parameterSchema } from '../../http/fieldSchemas';
import type { Content } from './schemas';

/** The app calculates their doses from effectPerDose. */
const BALANCING_PRODUCT_IDS = [
  'alkalinity-up',
  'alkalinity-down',
  'ph-up',
  'ph-down',
  'calcium-up',
  'chlorine-granules',
  'bromine-granules',
];
const OTHER_PRODUCT_IDS = ['chlorine-shock', 'non-chlorine-shock', 'scale-stain-control'];
const GUIDE_IDS = ['drain-and-refill', 'filter-deep-clean', 'first-fill', 'water-basics'];

export function checkRequiredEntries(
  { parameterRanges, products, guides }: Content,
  context: z.RefinementCtx,
): void {
  function requireIds(label: string, expectedIds: string[], entries: { id: string }[]): void {
    expectedIds
      .filter((id) => !entries.some((entry) => entry.id === id))
      .forEach((id) => context.addIssue(`Expected ${label} "${id}", which the app requires`));
  }

  const ranges = parameterRanges.map(({ parameter }) => ({ id: parameter }));
  const productsWithEffect = products.filter(({ effectPerDose }) => effectPerDose !== undefined);
  requireIds('the range', parameterSchema.options, ranges);
  requireIds('an effectPerDose for the product', BALANCING_PRODUCT_IDS, productsWithEffect);
  requireIds('the product', OTHER_PRODUCT_IDS, products);
  requireIds('the guide', GUIDE_IDS, guides);
}
