import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppText, Button, Column, Footer, Notice, Screen, StackHeader } from '@/components/ui';
import { SPACING } from '@/theme/metrics';
import type { AuthSubmission } from './useAuthSubmit';

interface AuthPageProps {
  title: string;
  headline: string;
  introduction: string;
  submitLabel: string;
  submission: AuthSubmission;
  children: ReactNode;
}

/**
 * The failure notice sits in the footer, where it is visible at any scroll position. It is hidden
 * while the keyboard is open, so that it cannot cover the focused field.
 */
export function AuthPage({
  title,
  headline,
  introduction,
  submitLabel,
  submission: { submitForm, isPending, failure },
  children,
}: AuthPageProps): ReactElement {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <Footer>
          {failure && !isKeyboardVisible && (
            <Notice tone="red" title={failure.title} message={failure.message} />
          )}
          <Button
            label={failure?.canRetry ? 'Try again' : submitLabel}
            isLoading={isPending}
            onPress={submitForm}
          />
        </Footer>
      }
    >
      <Column gap="sm" style={styles.introduction}>
        <AppText variant="display38">{headline}</AppText>
        <AppText color="secondary">{introduction}</AppText>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
