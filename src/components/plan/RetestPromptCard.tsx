import type { ReactElement } from 'react';
import { AccentCard, AppText, Button } from '@/components/ui';

interface RetestPromptCardProps {
  title: string;
  message: string;
  onRetest: () => void;
}

export function RetestPromptCard({
  title,
  message,
  onRetest,
}: RetestPromptCardProps): ReactElement {
  return (
    <AccentCard>
      <AppText variant="display26" color="onAccent" role="heading">
        {title}
      </AppText>
      <AppText variant="bodyMedium" color="onAccent">
        {message}
      </AppText>
      <Button variant="onAccent" icon="flask-outline" label="Retest now" onPress={onRetest} />
    </AccentCard>
  );
}
