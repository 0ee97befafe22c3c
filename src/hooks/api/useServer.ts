// How every resource is read. Its hook file declares a `Read`, and the rest follows from that.
import {
  focusManager,
  hashKey,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryState,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useState } from 'react';
import type { QueryRules } from '../../contexts/cache/queryRules';
import { useIsInView } from '../../contexts/display/InView';
import type { List, Page } from '../../types/api/common';
import type { Failure } from '../../types/app/failure';
import { api } from './client';

const RETRY_MS = 10_000;
/** How soon to ask again when the phone's clock says that a moment has come and the server's does not. */
const AHEAD_OF_SERVER_MS = 20_000;
const LONGEST_WAIT_MS = 3_600_000;
const SHORTEST_WAIT_MS = 300;

interface Timed<Reply> {
  /** The moments, still ahead when it was read, at which the clock alone changes a reply. */
  changesAt?(reply: Reply, readAt: number): number[];
}

export type Read<Reply, Data = Reply> = UseQueryOptions<Reply, Failure, Data> & Timed<Reply>;

/** No hint comes for the passing of time, nor a second one for a refresh that failed. */
function waitBeforeRefetch<Reply>(state: QueryState<Reply, Failure>, changesAt: Timed<Reply>['changesAt']) {
  const { data, error, dataUpdatedAt, fetchStatus } = state;
  if (fetchStatus !== 'idle' || !focusManager.isFocused()) return false;
  if (error) return !error.isFinal && RETRY_MS;
  if (data === undefined || !changesAt) return false;
  const next = Math.min(...changesAt(data, dataUpdatedAt), dataUpdatedAt + LONGEST_WAIT_MS);
  const dueAt = next > dataUpdatedAt ? next + SHORTEST_WAIT_MS : dataUpdatedAt + AHEAD_OF_SERVER_MS;
  return Math.max(dueAt - Date.now(), SHORTEST_WAIT_MS);
}

/** For a query that belongs to no one screen. */
export const useAmbientRead = <Reply, Data = Reply>({ changesAt, ...options }: Read<Reply, Data>) =>
  useQuery({ ...options, refetchInterval: ({ state }) => waitBeforeRefetch(state, changesAt) });

/** A query without data drops its error while it asks again, but a refusal stands until a read succeeds. */
function useLastingRefusal(key: string, { data, error }: { data: unknown; error: Failure | null }) {
  const [last, setLast] = useState<{ key: string; refusal: Failure }>();
  const standing = last?.key === key && data === undefined ? last.refusal : undefined;
  const refusal = error?.isFinal ? error : standing;
  if (refusal !== last?.refusal) setLast(refusal && { key, refusal });
  return refusal;
}

/** A query that refreshes when its screen comes into view, and rests while it is out of view. */
export function useRead<Reply, Data = Reply>(read: Read<Reply, Data>) {
  const query = useAmbientRead({ meta: { follows: [] }, ...read, subscribed: useIsInView() });
  const refusal = useLastingRefusal(hashKey(read.queryKey), query);
  return refusal ? { ...query, error: refusal } : query;
}

interface ListRead<Item> extends Timed<List<Item>> {
  queryKey: unknown[];
  url: string;
  meta: QueryRules;
}

export const itemsOf = <Item>({ items }: List<Item>) => items;

export const useList = <Item>({ url, ...read }: ListRead<Item>) =>
  useRead({ ...read, queryFn: () => api.get<List<Item>>(url), select: itemsOf<Item> });

interface PagedRead<Reply> extends Timed<Reply> {
  queryKey: unknown[];
  url: string;
  params?: object;
  meta: QueryRules;
  staleTime?: number;
}

export function usePages<Reply extends Page<unknown>>({ url, params, changesAt, ...read }: PagedRead<Reply>) {
  const anyPageChangesAt =
    changesAt &&
    (({ pages }: InfiniteData<Reply, unknown>, readAt: number) =>
      pages.flatMap((page) => changesAt(page, readAt)));
  return useInfiniteQuery({
    ...read,
    queryFn: ({ pageParam }) => api.get<Reply>(url, { ...params, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    refetchInterval: ({ state }) => waitBeforeRefetch(state, anyPageChangesAt),
    subscribed: useIsInView(),
  });
}

/** Opens an item with its copy from a list, if one is cached and the server has not refused the item since. */
export function seedFromLists<Item extends { id: string }>(
  client: QueryClient,
  { queryKey, listKeys, id }: { queryKey: unknown[]; listKeys: unknown[][]; id: string },
) {
  function find() {
    if (client.getQueryState(queryKey)?.errorUpdateCount) return undefined;
    for (const listKey of listKeys) {
      for (const { state } of client.getQueryCache().findAll({ queryKey: listKey })) {
        const data = state.data as List<Item> | InfiniteData<List<Item>> | undefined;
        const lists = data && 'pages' in data ? data.pages : [data];
        const item = lists.flatMap((list) => list?.items ?? []).find((listed) => listed.id === id);
        if (item) return { item, readAt: state.dataUpdatedAt };
      }
    }
    return undefined;
  }
  return {
    initialData: () => find()?.item,
    initialDataUpdatedAt: () => find()?.readAt,
    refetchOnMount: 'always' as const,
  };
}

export function useRefresh() {
  const client = useQueryClient();
  return () => client.refetchQueries({ type: 'active' });
}

/** Replaces or adds `item` in a cached list, or takes it out if it no longer belongs there. */
export function storeInList<Item extends { id: string }>(
  client: QueryClient,
  key: unknown[],
  item: Item,
  belongs = true,
) {
  client.setQueryData<{ items: Item[] }>(key, (list) => {
    if (!list) return list;
    const isListed = list.items.some(({ id }) => id === item.id);
    const items = isListed
      ? list.items.map((other) => (other.id === item.id ? item : other))
      : [...list.items, item];
    return { ...list, items: belongs ? items : items.filter((other) => other !== item) };
  });
}

export const dropFromList = (client: QueryClient, key: unknown[], id: string) =>
  storeInList(client, key, { id }, false);
