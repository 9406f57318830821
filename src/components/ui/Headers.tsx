import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { MIN_TOUCH_SIZE, PAGE_MARGIN, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { PressableScale } from './PressableScale';

const MAX_HEADER_FONT_SCALE = 1.3;

interface HeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

function Subtitle({ children }: { children: string }): ReactElement {
  return (
    <AppText
      variant="small"
      color="secondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
    >
      {children}
    </AppText>
  );
}

export function StackHeader({ title, subtitle, trailing }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="md" style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <Column fill>
        <AppText
          variant="heading"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle && <Subtitle>{subtitle}</Subtitle>}
      </Column>
      {trailing}
    </Row>
  );
}

interface TabHeaderProps extends HeaderProps {
  /** Turns the title into a drop-down button. */
  titleAction?: { label: string; onPress: () => void };
}

export function TabHeader({
  title,
  subtitle,
  trailing,
  titleAction,
}: TabHeaderProps): ReactElement {
  const isNarrow = useIsNarrow();
  const titleBlock = (
    <>
      {subtitle && <Subtitle>{subtitle}</Subtitle>}
      <Row gap="xs">
        <AppText
          variant={isNarrow ? 'display22' : 'display26'}
          role={titleAction ? undefined : 'heading'}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        {titleAction && <Icon name="chevron-down" size={18} color="secondary" />}
      </Row>
    </>
  );
  return (
    <Row gap="md" style={styles.header}>
      {titleAction ? (
        <PressableScale
          aria-label={titleAction.label}
          onPress={titleAction.onPress}
          pressedScale={0.98}
          style={styles.titleBlock}
        >
          {titleBlock}
        </PressableScale>
      ) : (
        <Column style={styles.titleBlock}>{titleBlock}</Column>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  titleBlock: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
