import type { ReactElement } from 'react';
import { Illustration } from '@/components/illustrations';
import {
  AppText,
  Badge,
  Button,
  Card,
  Column,
  Footer,
  Row,
  Screen,
  SectionCaption,
} from '@/components/ui';
import {
  estimateMinutes,
  tailorSteps,
  tailorText,
  type TailoringContext,
} from '@/domain/content/tailoring';
import { formatCount } from '@/domain/format/numbers';
import { formatEstimate } from '@/domain/guides/formatEstimate';
import type { Guide } from '@/domain/types';
import { GuideHeader } from './GuideHeader';
import { TextList } from './TextList';
import { SupplyList } from './SupplyList';

interface GuideOpeningProps {
  guide: Guide;
  context: TailoringContext;
  onStart: () => void;
}

/** What a guide involves, shown until it is started. */
export function GuideOpening({ guide, context, onStart }: GuideOpeningProps): ReactElement {
  const steps = tailorSteps(guide.steps, context);
  const safetyCount = steps.filter((step) => step.isSafety).length;
  return (
    <Screen
      header={<GuideHeader guide={guide} tub={context.tub} />}
      footer={
        <Footer>
          <Button label="Start the guide" onPress={onStart} />
        </Footer>
      }
    >
      <Card>
        <Column align="center">
          <Illustration name={guide.illustration} height={140} />
        </Column>
        <AppText variant="lead" align="center">
          {tailorText(guide.summary, context)}
        </AppText>
        <Row wrap gap="xs" justify="center">
          <Badge
            tone="accent"
            icon="time-outline"
            label={formatEstimate(estimateMinutes(guide, context.tub))}
          />
          <Badge icon="list" label={formatCount(steps.length, 'step')} />
          {safetyCount > 0 && (
            <Badge tone="amber" icon="warning" label={`${safetyCount} for safety`} />
          )}
        </Row>
      </Card>
      <SupplyList guide={guide} context={context} />
      <SectionCaption>The steps</SectionCaption>
      <Card>
        <TextList isNumbered items={steps.map((step) => step.title)} />
      </Card>
    </Screen>
  );
}
