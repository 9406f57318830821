import { randomUUID } from 'node:crypto';
import { getProduct } from '@/domain/content/catalogue';
import type { DoseRecord, Tub, WaterTest } from '@/domain/types';
import { seedContent } from './seedContent';

/** A Wednesday, in local time. */
export const NOW = new Date(2027, 0, 13, 18, 0);

export function getHoursAgo(hours: number): string {
  return new Date(NOW.getTime() - hours * 3_600_000).toISOString();
}

export function buildTub(overrides: Partial<Tub> = {}): Tub {
  const createdAt = getHoursAgo(24 * 12);
  return {
    id: randomUUID(),
    name: 'Garden tub',
    volumeLitres: 1500,
    sanitizer: 'chlorine',
    filterCount: 1,
    fillDate: '2027-01-01',
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

export function buildTest(overrides: Partial<WaterTest> = {}): WaterTest {
  const testedAt = NOW.toISOString();
  return { id: randomUUID(), tubId: randomUUID(), testedAt, updatedAt: testedAt, ...overrides };
}

export function buildDose(productId: string, overrides: Partial<DoseRecord> = {}): DoseRecord {
  const { doseAmount, doseUnit, waitMinutes } = getProduct(seedContent, productId);
  const addedAt = NOW.toISOString();
  return {
    id: randomUUID(),
    tubId: randomUUID(),
    productId,
    amount: doseAmount,
    unit: doseUnit,
    source: 'plan',
    waitMinutes,
    addedAt,
    updatedAt: addedAt,
    ...overrides,
  };
}
