import fc from 'fast-check';
import type { Readings } from '@/domain/types';
import { buildDose, buildTub, getHoursAgo } from './fixtures';
import { seedContent } from './seedContent';

export const PROPERTY_OPTIONS = { seed: 20270113, numRuns: 2000 };

/** Covers the accepted range, and draws often from near the ideal range and from zero. */
function createReadingArbitrary(min: number, max: number, nearLow: number, nearHigh: number) {
  const createTenths = (low: number, high: number) =>
    fc.integer({ min: low * 10, max: high * 10 }).map((tenths) => tenths / 10);
  return fc.option(
    fc.oneof(createTenths(min, max), { arbitrary: createTenths(nearLow, nearHigh), weight: 2 }),
    { nil: undefined },
  );
}

export const readingsArbitrary: fc.Arbitrary<Readings> = fc
  .record({
    ph: createReadingArbitrary(6, 9, 7, 8),
    totalAlkalinity: createReadingArbitrary(0, 1000, 70, 130),
    calciumHardness: createReadingArbitrary(0, 1000, 140, 260),
    freeChlorine: createReadingArbitrary(0, 20, 2.5, 5.5),
    totalChlorine: createReadingArbitrary(0, 20, 2.5, 5.5),
    bromine: createReadingArbitrary(0, 20, 2.5, 5.5),
  })
  .filter(({ freeChlorine = 0, totalChlorine = 20 }) => totalChlorine >= freeChlorine);

export const tubArbitrary = fc
  .record({
    volumeLitres: fc.integer({ min: 200, max: 5000 }),
    sanitizer: fc.constantFrom('chlorine' as const, 'bromine' as const),
  })
  .map((fields) => buildTub(fields));

export const timestampArbitrary = fc
  .integer({ min: 0, max: 60 * 4 })
  .map((quarterHours) => getHoursAgo(quarterHours / 4));

export const dosesArbitrary = fc.array(
  fc
    .tuple(fc.constantFrom(...seedContent.products.map(({ id }) => id)), timestampArbitrary)
    .map(([productId, addedAt]) => buildDose(productId, { addedAt })),
  { maxLength: 3 },
);
