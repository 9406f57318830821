import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useBottomMargin } from '@/hooks/useBottomClearance';
import { PAGE_MARGIN, RADIUS, SPACING, TAB_BAR } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

function ToastCard({ icon, message }: { icon: IconName; message?: string }): ReactElement | null {
  const styles = useStyles();
  if (!message) return null;
  return (
    <Row role="alert" aria-live="polite" style={styles.toast}>
      <Icon name={icon} color="inverse" />
      <AppText variant="bodyMedium" color="inverse" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard icon="checkmark-circle" message={text1} />,
  error: ({ text1 }) => <ToastCard icon="alert-circle" message={text1} />,
};

export function ToastHost(): ReactElement {
  // The library avoids the keyboard only on iOS, and never the Footer above it.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottomMargin = Math.max(useBottomMargin(), keyboardHeight);
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottomMargin + TAB_BAR.height + SPACING.md}
    />
  );
}

const useStyles = createThemedStyles((theme) => ({
  toast: {
    marginHorizontal: PAGE_MARGIN,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: theme.text,
  },
  message: { flexShrink: 1 },
}));
