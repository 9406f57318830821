import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useRuntime';
import { awaitSave } from '@/services/feedback/toast';
import { setActiveTub } from '@/stores/actions/tubActions';
import { selectTub } from '@/stores/selectors';
import type { ScreenProps } from './routes';

/** Opens the target of a tapped notification. Mount it once, in the `Tabs` screen. */
export function useNotificationTaps(): void {
  const account = useAccount();
  const { notifications } = useServices();
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
  const requestedTubId = useRoute<ScreenProps<'Tabs'>['route']>().params?.requestedTubId;

  // The tub id is a route parameter, so it changes only after a changed form lets the user leave.
  useEffect(
    () =>
      notifications.subscribeToTaps(({ screen, tubId }) =>
        navigation.popTo('Tabs', { screen, requestedTubId: tubId }),
      ),
    [notifications, navigation],
  );

  useEffect(() => {
    if (requestedTubId === undefined) return;
    navigation.setParams({ requestedTubId: undefined });
    const tub = selectTub(account.recordStore.getState(), requestedTubId);
    if (tub) void awaitSave(setActiveTub(account, tub.id));
  }, [account, navigation, requestedTubId]);
}
