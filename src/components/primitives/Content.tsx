import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, RefreshControl, StyleSheet, type ScrollViewProps } from 'react-native';
import { useIsOffline } from '../../contexts/network/connectivity';
import { itemsOf, useRefresh } from '../../hooks/api/useServer';
import { column, space, useColors } from '../theme';
import { Button } from './Button';
import { useBottomInset } from './Screen';
import { Scroller } from './Scroller';
import { Loaded, type Readable } from './states';

export function usePullToRefresh() {
  const colors = useColors();
  const refresh = useRefresh();
  const isOffline = useIsOffline();
  const [isRefreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing && !isOffline}
      onRefresh={onRefresh}
      tintColor={colors.muted}
      colors={[colors.turf]}
    />
  );
}

function useScrolling(): ScrollViewProps {
  return {
    style: styles.scroller,
    contentContainerStyle: [column, styles.content, { paddingBottom: space.xl + useBottomInset() }],
    keyboardShouldPersistTaps: 'handled',
    // So that a keyboard can scroll it in a browser, even when it holds no button.
    tabIndex: 0,
  };
}

/** The scrolling body of a screen. A form has nothing to refresh. */
export function Content({ isForm = false, children }: { isForm?: boolean; children: ReactNode }) {
  const refreshControl = usePullToRefresh();
  return (
    <Scroller {...useScrolling()} refreshControl={isForm ? undefined : refreshControl}>
      {children}
    </Scroller>
  );
}

export interface Pages {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): unknown;
}

/** A list reports its end only once, so a page asked for during a refresh is fetched after it. */
function useLoadMore(pages: Pages | undefined) {
  const isWaiting = useRef(false);
  const loadMore = () => {
    if (!pages?.hasNextPage || pages.isFetchingNextPage) return;
    isWaiting.current = pages.isFetching;
    if (!pages.isFetching) pages.fetchNextPage();
  };
  useEffect(() => {
    if (isWaiting.current) loadMore();
  });
  return loadMore;
}

/** What a list needs to load more as its end comes near. */
export function usePaging(pages: Pages | undefined) {
  const colors = useColors();
  const isOffline = useIsOffline();
  const loadMore = useLoadMore(pages);
  const more = pages?.isFetchNextPageError ? (
    <Button preset="quiet" label="Load more" onPress={loadMore} />
  ) : (
    <ActivityIndicator aria-label="Loading more" color={colors.accent} />
  );
  return {
    ListFooterComponent: pages?.hasNextPage && !isOffline ? more : undefined,
    onEndReached: pages?.isFetchNextPageError ? undefined : loadMore,
  };
}

interface ListProps<Item> {
  items: Item[];
  renderItem(item: Item): ReactElement;
  header?: ReactElement;
  empty: ReactElement;
  /** How many items fill the screen. The rest are drawn after it has opened. */
  firstItems?: number;
  pages?: Pages;
}

/** Waits for the first of a query's pages, and lists them all. */
export function PagedList<Item extends { id: string }>({
  query,
  ...list
}: Omit<ListProps<Item>, 'items' | 'pages'> & { query: Pages & Readable<{ pages: { items: Item[] }[] }> }) {
  return (
    <Loaded query={query}>
      {({ pages }) => <List items={pages.flatMap(itemsOf)} pages={query} {...list} />}
    </Loaded>
  );
}

/** The body of a screen whose list can be long. With `pages`, it loads more as the end comes near. */
export function List<Item extends { id: string }>({
  items,
  renderItem,
  header,
  empty,
  firstItems = 6,
  pages,
}: ListProps<Item>) {
  return (
    <FlatList
      {...useScrolling()}
      refreshControl={usePullToRefresh()}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      initialNumToRender={firstItems}
      // A tap has to wait for the batch that is being drawn.
      maxToRenderPerBatch={Math.min(firstItems, 4)}
      windowSize={7}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      {...usePaging(pages)}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.l, paddingTop: space.s, gap: space.m },
});
