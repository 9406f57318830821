import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui';
import { MAX_TUB_COUNT } from '@/domain/tubs/limits';

interface AddTubRowProps {
  tubCount: number;
  onPress: () => void;
}

export function AddTubRow({ tubCount, onPress }: AddTubRowProps): ReactElement {
  if (tubCount < MAX_TUB_COUNT) return <ListRow icon="add" title="Add a tub" onPress={onPress} />;
  return (
    <ListRow
      icon="information"
      tone="neutral"
      title={`You've reached ${MAX_TUB_COUNT} tubs`}
      subtitle="That's the most an account holds. Delete one to add another."
    />
  );
}
