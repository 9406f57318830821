import { useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { ACCENT } from '@/theme/colors';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

const GLOW_SIZE = 300;

/** The background, corner glow and top inset of a screen. Use it directly around a virtualized list. */
export function Page({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const gradientId = useId();
  return (
    <View style={[styles.page, { paddingTop: useSafeAreaInsets().top }]}>
      <View aria-hidden style={styles.glow}>
        <Svg width={GLOW_SIZE} height={GLOW_SIZE}>
          <Defs>
            <RadialGradient id={gradientId} cx="100%" cy="0%" r="100%">
              <Stop offset={0} stopColor={ACCENT.fill} stopOpacity={isDark ? 0.22 : 0.26} />
              <Stop offset={1} stopColor={ACCENT.fill} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={GLOW_SIZE} height={GLOW_SIZE} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.background },
  glow: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
}));
