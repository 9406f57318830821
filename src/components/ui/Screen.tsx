import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import type { PullToRefresh } from '@/hooks/usePullToRefresh';
import { PAGE_MARGIN, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { Page } from './Page';

/** Keeps a focused field and its error above both the keyboard and the footer. */
const FOCUSED_FIELD_OFFSET = 140;

interface ScreenProps {
  /** A StackHeader or TabHeader. It stays in view. */
  header?: ReactNode;
  footer?: ReactNode;
  pullToRefresh?: PullToRefresh;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A page whose content scrolls clear of the keyboard, the footer and the tab bar. */
export function Screen({
  header,
  footer,
  pullToRefresh,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const { secondaryText } = useTheme();
  const bottomClearance = useBottomClearance();
  return (
    <Page>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={FOCUSED_FIELD_OFFSET}
        // Lets a hardware keyboard scroll content that has no control.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={
          pullToRefresh && <RefreshControl {...pullToRefresh} tintColor={secondaryText} />
        }
        style={styles.scroll}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? SPACING.xl : bottomClearance },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer}
    </Page>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN, gap: SPACING.sm },
});
