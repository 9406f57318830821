import type { ReactElement } from 'react';
import { AddTubForm } from '@/components/tubs/AddTubForm';
import { EditTubForm } from '@/components/tubs/EditTubForm';
import { Screen, StackHeader, StateView } from '@/components/ui';
import { GUIDE_IDS } from '@/domain/content/guideIds';
import { useSnapshot } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/routes';
import { selectTub } from '@/stores/selectors';

export function TubSetupScreen({ navigation, route }: ScreenProps<'TubSetup'>): ReactElement {
  const tubId = route.params?.tubId;
  const tub = useSnapshot((snapshot) => selectTub(snapshot, tubId));

  function openDashboard(): void {
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  function openDrainGuide(): void {
    navigation.replace('Guide', { guideId: GUIDE_IDS.drainAndRefill });
  }

  if (tubId === undefined) return <AddTubForm onSaved={openDashboard} />;
  if (tub)
    return <EditTubForm tub={tub} onSaved={openDashboard} onOpenDrainGuide={openDrainGuide} />;
  return (
    <Screen header={<StackHeader title="Your tub" />}>
      <StateView
        icon="trash-outline"
        title="This tub has been deleted"
        message="It was removed on another phone that uses your account."
        action={{ label: 'Go to Home', onPress: openDashboard }}
      />
    </Screen>
  );
}
