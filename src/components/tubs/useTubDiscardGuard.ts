import { useWatch } from 'react-hook-form';
import { findTubChanges } from '@/domain/tubs/tubForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { TubForm } from './useTubForm';

/** Compares the stored fields, so that toggling the volume unit does not count as a change. */
export function useTubDiscardGuard({ control, initialDraft }: TubForm): () => void {
  const hasChanges = useWatch({
    control,
    compute: (draft) => Object.keys(findTubChanges(initialDraft, draft)).length > 0,
  });
  return useDiscardGuard(hasChanges);
}
