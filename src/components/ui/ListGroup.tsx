import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/theme/useTheme';
import { Card } from './Card';

/** A card of ListRows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <View key={(child as ReactElement).key} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  group: { paddingVertical: 2, gap: 0 },
  divider: { borderTopWidth: 1, borderTopColor: theme.border },
}));
