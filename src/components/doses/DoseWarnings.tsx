import type { ReactElement } from 'react';
import { Column, Notice } from '@/components/ui';
import type { DoseWarning } from '@/domain/doses/doseGuards';

export function DoseWarnings({ warnings }: { warnings: readonly DoseWarning[] }): ReactElement {
  return (
    <Column gap="sm">
      {warnings.map((warning) => (
        <Notice key={warning.code} tone="amber" message={warning.message} />
      ))}
    </Column>
  );
}
