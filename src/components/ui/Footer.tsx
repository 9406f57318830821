import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useBottomMargin } from '@/hooks/useBottomClearance';
import { PAGE_MARGIN, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Fade } from './Fade';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { LiveRegion } from './LiveRegion';

interface FooterProps {
  children: ReactNode;
  /** Says why the button is disabled. */
  hint?: string;
}

/** Pins a screen's actions above the keyboard, with a way to close it: iOS's decimal pad has none. */
export function Footer({ children, hint }: FooterProps): ReactElement {
  const styles = useStyles();
  const bottomMargin = useBottomMargin();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <KeyboardStickyView offset={{ opened: bottomMargin - SPACING.sm }}>
      <Fade position={{ top: -SPACING.xl, height: SPACING.xl }} />
      <View style={[styles.footer, { paddingBottom: bottomMargin }]}>
        {hint && (
          <LiveRegion announcement={hint}>
            <AppText variant="small" color="secondary" align="center">
              {hint}
            </AppText>
          </LiveRegion>
        )}
        <Row>
          <Column fill gap="sm">
            {children}
          </Column>
          {isKeyboardVisible && (
            <IconButton icon="chevron-down" label="Hide keyboard" onPress={Keyboard.dismiss} />
          )}
        </Row>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  footer: {
    backgroundColor: theme.background,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.xs,
    gap: SPACING.sm,
  },
}));
