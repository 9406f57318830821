import { useState } from 'react';
import { useAccount } from './useAccount';

export interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

export function usePullToRefresh(): PullToRefresh {
  const account = useAccount();
  const [refreshing, setRefreshing] = useState(false);

  async function refreshAccount(): Promise<void> {
    setRefreshing(true);
    await account.refresh();
    setRefreshing(false);
  }

  return { refreshing, onRefresh: refreshAccount };
}
