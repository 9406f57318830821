import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { LiveRegion } from './LiveRegion';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  green: 'checkmark-circle',
  amber: 'warning',
  red: 'alert-circle',
  neutral: 'information-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** A footnote without the tinted background. */
  isPlain?: boolean;
  /** An action, usually a link Button. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  isPlain = false,
  children,
}: NoticeProps): ReactElement {
  const { tint } = useTheme().tones[tone];
  const notice = (
    <Row
      align="flex-start"
      style={isPlain ? styles.plain : [styles.tinted, { backgroundColor: tint }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={18} color={tone} />
      <Column fill align="flex-start">
        {title && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText variant="small" color={isPlain ? 'secondary' : 'primary'}>
          {message}
        </AppText>
        {children}
      </Column>
    </Row>
  );
  if (tone !== 'red') return notice;
  return (
    <LiveRegion role="alert" announcement={title ? `${title}. ${message}` : message}>
      {notice}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  tinted: { padding: SPACING.md, borderRadius: RADIUS.md },
  plain: { padding: SPACING.xs },
});
