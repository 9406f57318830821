import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { AppText, Button, Gloss, Icon, PressableScale, Row, SectionCaption } from '@/components/ui';
import { SANITIZER_LABELS } from '@/domain/readings/parameters';
import type { Sanitizer } from '@/domain/types';
import { useServices } from '@/hooks/useRuntime';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';
import { SanitizerHelpSheet } from './SanitizerHelpSheet';
import type { TubFormControl } from './useTubForm';

const SANITIZERS: Sanitizer[] = ['chlorine', 'bromine'];

export function SanitizerField({ control }: { control: TubFormControl }): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const { value, onChange } = useController({ control, name: 'sanitizer' }).field;

  function selectSanitizer(sanitizer: Sanitizer): void {
    Keyboard.dismiss();
    haptics.playSelection();
    onChange(sanitizer);
  }

  return (
    <>
      <Row wrap justify="space-between" align="baseline" style={styles.header}>
        <SectionCaption>Sanitizer</SectionCaption>
        <Button label="Which do I use?" variant="link" onPress={() => setIsHelpVisible(true)} />
      </Row>
      <Row role="radiogroup" aria-label="Sanitizer">
        {SANITIZERS.map((sanitizer) => {
          const isSelected = sanitizer === value;
          return (
            <PressableScale
              key={sanitizer}
              role="radio"
              aria-checked={isSelected}
              aria-label={SANITIZER_LABELS[sanitizer]}
              onPress={() => selectSanitizer(sanitizer)}
              style={[styles.choice, !isSelected && styles.unselected]}
            >
              {isSelected && <Gloss />}
              <Row>
                {isSelected && <Icon name="checkmark-circle" color="onAccent" />}
                <AppText
                  variant="heading"
                  color={isSelected ? 'onAccent' : 'primary'}
                  maxFontSizeMultiplier={1.5}
                >
                  {SANITIZER_LABELS[sanitizer]}
                </AppText>
              </Row>
            </PressableScale>
          );
        })}
      </Row>
      <SanitizerHelpSheet isVisible={isHelpVisible} onClose={() => setIsHelpVisible(false)} />
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  header: { marginBottom: -SPACING.sm },
  choice: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
    // On Android, a `borderWidth` that is removed becomes NaN, which clips the whole view.
    borderWidth: 0,
    overflow: 'hidden',
  },
  unselected: { backgroundColor: theme.card, borderWidth: 1, borderColor: theme.border },
}));
