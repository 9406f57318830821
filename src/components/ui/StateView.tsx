import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './Layout';

interface StateViewProps {
  title: string;
  message: string;
  icon?: IconName;
  /** Replaces the icon. */
  illustration?: ReactNode;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

/** An empty, error or offline state. It fills and centres in its parent. */
export function StateView({
  title,
  message,
  icon,
  illustration,
  action,
}: StateViewProps): ReactElement {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.state}>
      {illustration ?? (icon && <IconBadge icon={icon} size={72} />)}
      <Column gap="sm">
        <AppText variant="display22" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="secondary" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1, padding: SPACING.xl } });
