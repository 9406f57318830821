import type { ReactElement, ReactNode } from 'react';
import { formatNumber } from '@/domain/format/numbers';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useServices } from '@/hooks/useRuntime';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Card } from './Card';
import { CheckMark } from './CheckMark';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { PressableScale } from './PressableScale';
import { Quantity } from './Quantity';

const SAFETY_LABEL = 'Safety';

interface TaskCardProps {
  title: string;
  subtitle?: string;
  isDone: boolean;
  /** Omit for a read-only card. */
  onToggle?: () => void;
  dose?: { amount: number; unit: string };
  isSafety?: boolean;
  /** Shown below the row even while collapsed, such as the reason that a dose is held. */
  notice?: ReactNode;
  isCurrent?: boolean;
  isExpanded?: boolean;
  /** Adds the button that shows and hides `children`. */
  onToggleExpanded?: () => void;
  children?: ReactNode;
  testID?: string;
}

/** A step or task whose whole row is the checkbox. */
export function TaskCard({
  title,
  subtitle,
  isDone,
  onToggle,
  dose,
  isSafety = false,
  notice,
  isCurrent = false,
  isExpanded = false,
  onToggleExpanded,
  children,
  testID,
}: TaskCardProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const isNarrow = useIsNarrow();
  const badge = isSafety && <Badge label={SAFETY_LABEL} icon="warning" tone="amber" />;
  const titleColor = isDone ? 'secondary' : 'primary';
  const doseText = dose && `${formatNumber(dose.amount)} ${dose.unit}`;

  return (
    <Card testID={testID} style={[styles.card, isCurrent && styles.current]}>
      <Row style={styles.header}>
        <PressableScale
          role="checkbox"
          aria-checked={isDone}
          aria-label={[title, doseText, subtitle, isSafety && SAFETY_LABEL]
            .filter(Boolean)
            .join(', ')}
          disabled={!onToggle}
          onPress={() => {
            haptics.playSelection();
            onToggle?.();
          }}
          pressedScale={0.98}
          style={[styles.row, onToggleExpanded && styles.rowBesideButton]}
        >
          <CheckMark isChecked={isDone} />
          <Column fill>
            <AppText variant={isCurrent ? 'heading' : 'bodyStrong'} color={titleColor}>
              {title}
            </AppText>
            {subtitle && (
              <AppText variant="small" color="secondary">
                {subtitle}
              </AppText>
            )}
            {isNarrow && badge && <Row>{badge}</Row>}
          </Column>
          {!isNarrow && badge}
          {dose && (
            <Quantity value={formatNumber(dose.amount)} unit={dose.unit} color={titleColor} />
          )}
        </PressableScale>
        {onToggleExpanded && (
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={`${isExpanded ? 'Hide' : 'Show'} details: ${title}`}
            surface="none"
            onPress={onToggleExpanded}
          />
        )}
      </Row>
      {notice && <Column style={styles.notice}>{notice}</Column>}
      {isExpanded && (
        <Column gap="md" style={styles.details}>
          {children}
        </Column>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { padding: 0, gap: 0 },
  current: { borderColor: theme.tones.accent.mark },
  header: { gap: 0, paddingRight: 2 },
  row: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  rowBesideButton: { paddingRight: 0 },
  notice: { paddingHorizontal: 14, paddingBottom: 14, gap: SPACING.sm },
  details: { paddingLeft: 54, paddingRight: 14, paddingBottom: 14 },
}));
