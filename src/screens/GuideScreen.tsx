import { useState, type ReactElement } from 'react';
import { GuideFinished } from '@/components/guides/GuideFinished';
import { GuideOpening } from '@/components/guides/GuideOpening';
import { GuideSteps } from '@/components/guides/GuideSteps';
import { useGuideRun } from '@/components/guides/useGuideRun';
import { Screen, StackHeader, StateView } from '@/components/ui';
import type { GuideRun } from '@/domain/guides/guideRun';
import type { Guide } from '@/domain/types';
import { useAccount, useContent } from '@/hooks/useAccount';
import { useCurrentTest, useTailoringContext } from '@/hooks/useActiveTub';
import { useFinishGuide } from '@/hooks/useFinishGuide';
import { useNow } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';
import { awaitSave } from '@/services/feedback/toast';
import { startGuide } from '@/stores/actions/guideActions';

function GuideFlow({ guide }: { guide: Guide }): ReactElement {
  const account = useAccount();
  const context = useTailoringContext();
  const { careTasks } = useContent();
  const currentTest = useCurrentTest();
  const now = useNow();
  const storedRun = useGuideRun(guide);
  const finishGuide = useFinishGuide();
  const [isFinished, setIsFinished] = useState(false);
  // Finishing clears the stored run, which would otherwise show the opening for a frame.
  const [finishingRun, setFinishingRun] = useState<GuideRun>();
  const run = storedRun ?? finishingRun;
  const { tub } = context;

  async function finishRun(): Promise<void> {
    if (finishingRun) return;
    setFinishingRun(run);
    setIsFinished(await finishGuide(guide));
    setFinishingRun(undefined);
  }

  if (isFinished) {
    return (
      <GuideFinished
        guide={guide}
        tub={tub}
        hasTask={careTasks.some((task) => task.guideId === guide.id)}
        hasCurrentTest={currentTest !== undefined}
        now={now}
      />
    );
  }
  if (!run) {
    return (
      <GuideOpening
        guide={guide}
        context={context}
        onStart={() => awaitSave(startGuide(account, { tubId: tub.id, guideId: guide.id }))}
      />
    );
  }
  return <GuideSteps guide={guide} run={run} context={context} onFinish={finishRun} />;
}

export function GuideScreen({ route, navigation }: ScreenProps<'Guide'>): ReactElement {
  const guide = useContent().guides.find(({ id }) => id === route.params.guideId);
  if (guide) return <GuideFlow guide={guide} />;
  return (
    <Screen header={<StackHeader title="Guide" />}>
      <StateView
        icon="book-outline"
        title="This guide is no longer here"
        message="It has been removed or replaced by a newer one."
        action={{ label: 'See all guides', onPress: () => navigation.replace('Guides') }}
      />
    </Screen>
  );
}
