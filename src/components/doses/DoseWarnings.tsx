import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import type { DoseWarning } from '@/domain/doses/doseGuards';

export function DoseWarnings({ warnings }: { warnings: readonly DoseWarning[] }): ReactElement {
  return <Notice tone="amber" message={warnings.map((warning) => warning.message).join(' ')} />;
}
