import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { Button } from '@/components/ui';
import type { TimelineItem } from '@/domain/history/timeline';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import type { AsyncTask } from '@/hooks/useHistoryTasks';
import type { PullToRefresh } from '@/hooks/usePullToRefresh';
import { PAGE_MARGIN } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

/** Measured in screen heights. */
const LOAD_OLDER_DISTANCE = 2;

/** Rows this far outside the viewport are mounted. More would delay the first frame. */
const DRAW_DISTANCE = 200;

interface TimelineListProps {
  items: readonly TimelineItem[];
  header: ReactElement;
  renderRow: (item: TimelineItem) => ReactElement;
  pullToRefresh: PullToRefresh;
  /** Absent once the oldest month is loaded. */
  loadOlder: AsyncTask | undefined;
  /** Each new value other than undefined scrolls the header into view. */
  scrollToTopRequest: unknown;
}

export function TimelineList({
  items,
  header,
  renderRow,
  pullToRefresh,
  loadOlder,
  scrollToTopRequest,
}: TimelineListProps): ReactElement {
  const { secondaryText } = useTheme();
  const bottomClearance = useBottomClearance();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const handledEndId = useRef<string>(undefined);

  useScrollToTop(listRef);
  useEffect(() => {
    if (scrollToTopRequest !== undefined) listRef.current?.scrollToTop();
  }, [scrollToTopRequest]);

  // FlashList reports the end again for each new `items` array, even one with the same entries.
  function loadOlderOncePerEnd(): void {
    const lastItemId = items.at(-1)?.id;
    if (lastItemId === handledEndId.current) return;
    handledEndId.current = lastItemId;
    void loadOlder?.run();
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={({ item }) => renderRow(item)}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      ListFooterComponent={
        loadOlder && (
          <Button
            label="Show older"
            variant="link"
            isLoading={loadOlder.isPending}
            onPress={() => loadOlder.run()}
          />
        )
      }
      drawDistance={DRAW_DISTANCE}
      onEndReached={loadOlderOncePerEnd}
      onEndReachedThreshold={LOAD_OLDER_DISTANCE}
      // When enabled, it scrolls the header away as a new entry is inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...pullToRefresh} tintColor={secondaryText} />}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: bottomClearance }}
    />
  );
}
