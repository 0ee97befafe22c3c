import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type QueryClient, type UseQueryOptions } from '@tanstack/react-query';
import type { List } from '../types/api/common';
import type { Failure } from '../types/failure';
import { api } from './api';

/** How often what others can change is fetched again while it is in view. */
export const LIVE = { refetchInterval: 10_000 };

/** A query that refreshes when its screen comes into view, and rests while it is out of view. */
export function useRead<Reply, Data = Reply>(options: UseQueryOptions<Reply, Failure, Data>) {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

/**
 * Writes bypass TanStack's mutations, so none is ever held back and sent later.
 * `store` puts the reply where screens will see it at once. Everything is then refreshed, also after a refusal.
 */
export function useWrite() {
  const client = useQueryClient();
  return async <Reply>(request: Promise<Reply>, store?: (client: QueryClient, reply: Reply) => void) => {
    try {
      const reply = await request;
      await client.cancelQueries();
      store?.(client, reply);
      return reply;
    } finally {
      void client.invalidateQueries();
    }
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

const itemsOf = <Item>({ items }: List<Item>) => items;

export const useList = <Item>(queryKey: unknown[], url: string) =>
  useRead({ queryKey, queryFn: () => api.get<List<Item>>(url), select: itemsOf<Item> });

export const PAGED = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ nextCursor }: { nextCursor: string | null }) => nextCursor,
};
