import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Icon, Row } from '@/components/ui';
import { SPACING } from '@/theme/metrics';

const SHORTCUTS = [
  { label: 'Fix a problem', icon: 'help-buoy-outline', route: 'Problems' },
  { label: 'Guides', icon: 'book-outline', route: 'Guides' },
  { label: 'Calculator', icon: 'calculator-outline', route: 'DoseCalculator' },
] as const;

export function Shortcuts(): ReactElement {
  const navigation = useNavigation();
  return (
    <Row align="stretch">
      {SHORTCUTS.map(({ label, icon, route }) => (
        <Card key={route} onPress={() => navigation.navigate(route)} style={styles.shortcut}>
          <Icon name={icon} size={22} color="accent" />
          <AppText variant="smallStrong" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, gap: 6, padding: SPACING.md, paddingRight: SPACING.xs },
});
