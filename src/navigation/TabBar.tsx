import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Column, Fade, Gloss, Icon, PressableScale, type IconName } from '@/components/ui';
import { useBottomMargin } from '@/hooks/useBottomClearance';
import { RADIUS, SPACING, TAB_BAR } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Home: { active: 'water', inactive: 'water-outline' },
  History: { active: 'stats-chart', inactive: 'stats-chart-outline' },
  Weekly: { active: 'calendar', inactive: 'calendar-outline' },
  Care: { active: 'book', inactive: 'book-outline' },
  Settings: { active: 'settings', inactive: 'settings-outline' },
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const bottomMargin = useBottomMargin();
  return (
    <>
      <Fade
        position={{ bottom: 0, height: bottomMargin + TAB_BAR.height + SPACING.md }}
        opaqueFrom={0.6}
      />
      <View role="tablist" style={[styles.bar, { bottom: bottomMargin }]}>
        {state.routes.map((route, index) => {
          const isActive = index === state.index;
          const icons = TAB_ICONS[route.name as keyof TabParamList];
          const color = isActive ? 'onAccent' : 'secondary';

          function openTab(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isActive && !event.defaultPrevented) navigation.navigate(route.name);
          }

          return (
            <PressableScale
              key={route.key}
              role="tab"
              aria-selected={isActive}
              aria-label={route.name}
              onPress={openTab}
              style={styles.tab}
            >
              {isActive && <Gloss />}
              <Column align="center">
                <Icon name={isActive ? icons.active : icons.inactive} color={color} />
                <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.1}>
                  {route.name}
                </AppText>
              </Column>
            </PressableScale>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: {
    position: 'absolute',
    left: TAB_BAR.sideMargin,
    right: TAB_BAR.sideMargin,
    height: TAB_BAR.height,
    flexDirection: 'row',
    padding: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.isDark ? theme.raised : theme.card,
    boxShadow: `0 8px 24px ${theme.shadow}`,
    // Android orders siblings by elevation.
    elevation: 8,
    // Hides the shadow of the elevation, which would double `boxShadow`.
    shadowColor: 'transparent',
  },
  tab: { flex: 1, borderRadius: RADIUS.pill, overflow: 'hidden', justifyContent: 'center' },
}));
