import type { ReactElement } from 'react';
import { AppText, Card, ChoiceGroup, SectionCaption, type Choice } from '@/components/ui';
import type { Units } from '@/domain/types';
import { useUnits } from '@/hooks/useAccount';
import { useUpdateSettings } from './useUpdateSettings';

const UNIT_CHOICES: Choice<Units>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

const UNIT_DESCRIPTIONS: Record<Units, string> = {
  metric: 'Litres, with doses in grams and millilitres',
  imperial: 'US gallons, with ounces beside each dose',
};

export function UnitsSection(): ReactElement {
  const units = useUnits();
  const saveSettings = useUpdateSettings();
  return (
    <>
      <SectionCaption>Units</SectionCaption>
      <Card>
        <ChoiceGroup
          label="Units"
          choices={UNIT_CHOICES}
          value={units}
          onChange={(nextUnits) => saveSettings({ units: nextUnits })}
        />
        <AppText variant="small" color="secondary" align="center">
          {UNIT_DESCRIPTIONS[units]}
        </AppText>
      </Card>
    </>
  );
}
