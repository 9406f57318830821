import { tubFieldSchema, type Tub, type TubField } from './schemas';

export interface StoredTub extends Tub {
  fieldUpdatedAt: Partial<Record<TubField, string>>;
}

function stampFields(fields: readonly TubField[], updatedAt: string): StoredTub['fieldUpdatedAt'] {
  return Object.fromEntries(fields.map((field) => [field, updatedAt]));
}

/**
 * Applies last-write-wins to each of `changedFields`; a tie goes to `incoming`. Returns undefined
 * when no field wins. Without `stored`, every field is taken.
 */
export function mergeTub(
  stored: StoredTub | undefined,
  incoming: Tub,
  changedFields: readonly TubField[] = tubFieldSchema.options,
): StoredTub | undefined {
  const { updatedAt } = incoming;
  if (!stored)
    return { ...incoming, fieldUpdatedAt: stampFields(tubFieldSchema.options, updatedAt) };

  const winningFields = changedFields.filter(
    (field) => updatedAt >= (stored.fieldUpdatedAt[field] ?? ''),
  );
  if (winningFields.length === 0) return undefined;
  return {
    ...stored,
    ...Object.fromEntries(winningFields.map((field) => [field, incoming[field]])),
    updatedAt: updatedAt > stored.updatedAt ? updatedAt : stored.updatedAt,
    fieldUpdatedAt: { ...stored.fieldUpdatedAt, ...stampFields(winningFields, updatedAt) },
  };
}
