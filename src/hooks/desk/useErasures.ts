import type { Query, QueryClient } from '@tanstack/react-query';
import type { List } from '../../types/api/common';
import type { Erasure } from '../../types/api/customers';
import type { Me } from '../../types/api/users';
import { worksAtDesk } from '../account/useMe';
import { api } from '../api/client';
import { useAmbientRead } from '../api/useServer';

const KEY = ['erasures'];

/** What is in view is read again first, so that it does not go blank. */
async function forgetDeskPages(client: QueryClient, centreIds: string[]) {
  const isOfThem = ({ meta }: Query) =>
    meta?.follows.some(({ topic, id = '' }) => topic === 'desk' && centreIds.includes(id)) ?? false;
  const since = Date.now();
  void client.resetQueries({ type: 'inactive', predicate: isOfThem });
  await client.refetchQueries({ type: 'active', predicate: isOfThem });
  void client.resetQueries({
    predicate: (query) =>
      isOfThem(query) && query.state.data !== undefined && query.state.dataUpdatedAt < since,
  });
}

async function readErasures(client: QueryClient) {
  const known = client.getQueryData<List<Erasure>>(KEY)?.items ?? [];
  const reply = await api.get<List<Erasure>>('/erasures');
  const isKnown = ({ centreId, revision }: Erasure) =>
    known.some((one) => one.centreId === centreId && one.revision === revision);
  await forgetDeskPages(
    client,
    reply.items.filter((one) => !isKnown(one)).map(({ centreId }) => centreId),
  );
  return reply;
}

/**
 * Takes a centre's stored pages off this device once a caller is erased there. The revisions are stored with
 * those pages, so a device that was closed or offline finds out when it is next online.
 */
export function useErasures(me: Me | undefined) {
  useAmbientRead({
    queryKey: KEY,
    queryFn: ({ client }) => readErasures(client),
    meta: { follows: [{ topic: 'erasures' }], stored: 'always', isAmbient: true },
    enabled: me !== undefined && worksAtDesk(me),
  });
}
