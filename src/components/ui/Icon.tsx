import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTheme } from '@/theme/useTheme';
import { resolveTextColor, type TextColor } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_ASSETS = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Icons are decorative: the control around one carries the label. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactElement {
  return (
    <Ionicons name={name} size={size} color={resolveTextColor(useTheme(), color)} aria-hidden />
  );
}
