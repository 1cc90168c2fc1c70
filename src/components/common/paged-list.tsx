import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { FlashList, useFlashListContext } from '@shopify/flash-list';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '@/components/ui/card';

import { ErrorState } from './error-state';
import { FAB_CLEARANCE } from './fab';
import { getVisibleData, QueryFallback, type QueryState } from './query-content';
import { ContentColumn } from './screen';
import { SkeletonRows } from './skeleton';
import { useRefreshControl } from './use-refresh-control';

/** The result of `usePagedQuery`, or of `useQuery` for a list that loads whole. */
export interface ListQueryState<Item> extends QueryState<Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: ListQueryState<Item>;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactNode;
  /** Scrolls with the list, and stays mounted through every state. */
  header?: ReactNode;
  /** `rows` draws one card around all items. `cards` spaces them apart, and `plain` adds nothing. */
  layout?: 'rows' | 'cards' | 'plain';
  getItemType?: (item: Item) => string;
}

/** A virtualized list with its loading, empty and error states, paging and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  layout = 'rows',
  getItemType,
}: PagedListProps<Item>) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const items = getVisibleData(query);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  }

  // FlashList calls `onEndReached` once per `data`, so a refetch that clears a next page's error
  // without changing `items` must request that page again.
  const itemsAtEndRef = useRef<Item[]>(undefined);
  const resumePaging = useEffectEvent(() => {
    if (items === itemsAtEndRef.current) loadNextPage();
  });
  useEffect(() => {
    if (!query.error) resumePaging();
  }, [query.error]);

  function handleEndReached() {
    itemsAtEndRef.current = items;
    loadNextPage();
  }

  function renderFooter() {
    if (!items || !query.hasNextPage) return null;
    if (!query.error || query.isFetchingNextPage) return <SkeletonRows rowCount={1} />;
    return <ErrorState isCompact error={query.error} onRetry={loadNextPage} />;
  }

  return (
    <FlashList
      data={items ?? []}
      keyExtractor={(item) => item.id}
      getItemType={getItemType}
      CellRendererComponent={ListCell}
      renderItem={({ item, index }) => (
        <ContentColumn className={cn(layout === 'cards' && 'pb-3')}>
          {layout !== 'rows' ? (
            renderItem(item)
          ) : (
            <CardSegment isFirst={index === 0} isLast={index + 1 === items?.length}>
              {renderItem(item)}
            </CardSegment>
          )}
        </ContentColumn>
      )}
      ListHeaderComponent={<View className="pb-3">{header}</View>}
      ListEmptyComponent={
        <ContentColumn className="grow">
          {items ? emptyState : <QueryFallback query={query} />}
        </ContentColumn>
      }
      ListFooterComponent={<ContentColumn>{renderFooter()}</ContentColumn>}
      onEndReached={handleEndReached}
      refreshControl={useRefreshControl(query.refetch)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default keeps the scroll offset on the old first row, which hides a new one above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        flexGrow: 1,
        paddingBottom: Math.max(insets.bottom, keyboardHeight) + FAB_CLEARANCE,
      }}
    />
  );
}

/** Drops a layout event that arrives after the list has shrunk, on which FlashList throws. */
function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const list = useFlashListContext();
  return (
    <View {...props} onLayout={(event) => list?.getRef()?.getLayout(index) && onLayout?.(event)} />
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, which a virtualized list cannot draw as one view. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  return (
    <View
      className={cn(
        'border-x border-border bg-surface',
        isFirst && 'rounded-t-xl border-t',
        isLast && 'rounded-b-xl border-b',
      )}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
