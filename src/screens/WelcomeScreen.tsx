import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Illustration, Logo } from '@/components/illustrations';
import { AppText, Button, Column, Footer, Row, Screen } from '@/components/ui';
import { useSession } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';
import { PAGE_MARGIN, SPACING } from '@/theme/metrics';

/** The height that the logo, the text and the buttons need beside the illustration. */
const RESERVED_HEIGHT = 420;
const MAX_ILLUSTRATION_HEIGHT = 260;
const MIN_ILLUSTRATION_HEIGHT = 120;

const INTRODUCTION = {
  headline: 'Clear water,\nno guesswork.',
  message: 'Test your hot tub and get the exact amounts to add, in the right order.',
};

const EXPIRED_SESSION_TEXT = {
  headline: 'Your records\nare safe.',
  message: "You've been signed out. Sign in to carry on where you left off.",
};

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const expiredUser = useSession((session) => session.expiredUser);
  const { headline, message } = expiredUser ? EXPIRED_SESSION_TEXT : INTRODUCTION;
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const illustrationHeight = Math.max(
    MIN_ILLUSTRATION_HEIGHT,
    Math.min(availableHeight, MAX_ILLUSTRATION_HEIGHT),
  );

  const signUpButton = (
    <Button
      label="Create account"
      variant={expiredUser ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('SignUp')}
    />
  );

  return (
    <Screen
      header={
        <Row style={styles.brand}>
          <Logo size={26} />
          <AppText variant="display22">Evenwater</AppText>
        </Row>
      }
      footer={
        <Footer>
          {!expiredUser && signUpButton}
          <Button
            label="Sign in"
            variant={expiredUser ? 'primary' : 'secondary'}
            onPress={() => navigation.navigate('SignIn', { email: expiredUser?.email })}
          />
          {expiredUser && signUpButton}
        </Footer>
      }
    >
      <Column gap="lg" justify="center" style={styles.hero}>
        <Column align="center">
          <Illustration name="tub-full" height={illustrationHeight} />
        </Column>
        <Column gap="md" style={styles.text}>
          <AppText variant="display38" role="heading">
            {headline}
          </AppText>
          <AppText variant="lead" color="secondary">
            {message}
          </AppText>
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingHorizontal: PAGE_MARGIN + SPACING.sm, paddingVertical: SPACING.lg },
  hero: { flexGrow: 1 },
  text: { paddingHorizontal: SPACING.sm },
});
