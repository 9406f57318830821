import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Page, StateView } from '@/components/ui';
import { AccountContext } from '@/hooks/useAccount';
import { useSession } from '@/hooks/useRuntime';
import { useTheme } from '@/theme/useTheme';
import { AccountNavigator } from './AccountNavigator';
import { AuthNavigator } from './AuthNavigator';

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const account = useSession((session) => session.account);
  const hasRestoreFailed = useSession((session) => session.status === 'restoreFailed');
  const restoreSession = useSession((session) => session.restoreSession);

  if (hasRestoreFailed) {
    return (
      <Page>
        <StateView
          icon="alert-circle-outline"
          title="Can't open your records"
          message="Your phone's storage didn't respond. Nothing has been deleted."
          action={{ label: 'Try again', onPress: restoreSession }}
        />
      </Page>
    );
  }

  // Without the page colour in the navigation theme, screens flash white during a transition.
  const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: theme.background },
  };

  return (
    <NavigationContainer
      key={account?.user.id}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {account ? (
        <AccountContext value={account}>
          <AccountNavigator />
        </AccountContext>
      ) : (
        <AuthNavigator />
      )}
    </NavigationContainer>
  );
}
