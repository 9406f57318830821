import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui';
import { useSyncSummary } from './useSyncSummary';

export function SyncStatusRow(): ReactElement {
  const navigation = useNavigation();
  const { title, message, icon, tone } = useSyncSummary();
  return (
    <ListRow
      title={title}
      subtitle={message}
      icon={icon}
      tone={tone}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
