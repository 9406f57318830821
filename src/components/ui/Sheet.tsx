import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface SheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Use no entering or exiting animation inside: on some Android phones it disables the buttons. */
export function Sheet({ title, isVisible, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.lg }]}
      >
        <View collapsable={false} onAccessibilityEscape={onClose} style={styles.sheet}>
          <Row style={styles.header}>
            <AppText variant="display22" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" surface="raised" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: Math.max(insets.bottom, SPACING.xl) },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((theme) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: theme.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    margin: SPACING.sm,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
    overflow: 'hidden',
  },
  header: { paddingTop: 20, paddingBottom: SPACING.sm, paddingLeft: SPACING.xl, paddingRight: 20 },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACING.xl, gap: SPACING.md },
}));
