import { useState, type ReactElement, type ReactNode } from 'react';
import { ConfirmContext, type ConfirmOptions, type RequestConfirmation } from '@/hooks/useConfirm';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';

interface ConfirmRequest extends ConfirmOptions {
  sequence: number;
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  // The request outlives `isVisible`, so that its text stays while the sheet fades out.
  const [request, setRequest] = useState<ConfirmRequest>();
  const [isVisible, setIsVisible] = useState(false);

  const requestConfirmation: RequestConfirmation = (options) =>
    new Promise((resolve) => {
      setRequest((previous) => ({ ...options, sequence: (previous?.sequence ?? 0) + 1, resolve }));
      setIsVisible(true);
    });

  function answerRequest(isConfirmed: boolean): void {
    setIsVisible(false);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {/* Keyed by request, because a modal that iOS has dropped is never presented again. */}
      {request && (
        <Sheet
          key={request.sequence}
          title={request.title}
          isVisible={isVisible}
          onClose={() => answerRequest(false)}
        >
          <AppText color="secondary">{request.message}</AppText>
          <Column gap="sm">
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'destructive' : 'primary'}
              onPress={() => answerRequest(true)}
            />
            <Button
              label={request.cancelLabel ?? 'Cancel'}
              variant="secondary"
              onPress={() => answerRequest(false)}
            />
          </Column>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
