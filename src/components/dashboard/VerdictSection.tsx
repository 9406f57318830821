import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { GUIDE_IDS } from '@/domain/content/guideIds';
import { findPlanForTest } from '@/domain/plan/findSupersededPlans';
import { getNextAction } from '@/domain/verdict/getNextAction';
import { getVerdict } from '@/domain/verdict/getVerdict';
import { useContent } from '@/hooks/useAccount';
import { useActiveTub, useCurrentTest, useTubRecords } from '@/hooks/useActiveTub';
import { usePlanDetails } from '@/hooks/usePlanDetails';
import { useNow } from '@/hooks/useRuntime';
import { FirstTestCard } from './FirstTestCard';
import { useDrainTime } from './useDrainTime';
import { VerdictCard } from './VerdictCard';
import { VerdictSheet } from './VerdictSheet';

/** The accent card of the Dashboard. */
export function VerdictSection(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const tests = useTubRecords('tests');
  const verdict = getVerdict({
    tub: useActiveTub(),
    tests,
    doseRecords: useTubRecords('doses'),
    steps: useTubRecords('steps'),
    drainTime: useDrainTime(),
    content: useContent(),
    now,
  });
  const planId = findPlanForTest(useTubRecords('plans'), useCurrentTest()?.id)?.id;
  const planDetails = usePlanDetails(planId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (tests.length === 0 && !verdict.dose)
    return <FirstTestCard onPress={() => navigation.navigate('NewTest')} />;

  const remainingSteps =
    planDetails && !planDetails.outdatedReason ? planDetails.remainingSteps : [];
  const nextAction = getNextAction(verdict, remainingSteps, now);

  function openNextAction(): void {
    if (nextAction.target === 'plan' && planId) navigation.navigate('ActionPlan', { planId });
    else if (nextAction.target === 'newTest') navigation.navigate('NewTest');
    else if (nextAction.target === 'drainGuide')
      navigation.navigate('Guide', { guideId: GUIDE_IDS.drainAndRefill });
    else setIsSheetVisible(true);
  }

  return (
    <>
      <VerdictCard
        verdict={verdict}
        nextAction={nextAction}
        onExplain={() => setIsSheetVisible(true)}
        onAct={openNextAction}
      />
      <VerdictSheet
        verdict={verdict}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
