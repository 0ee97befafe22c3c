import type { CentreOffer } from '../../types/api/centres';
import type { List } from '../../types/api/common';
import { MAX_OFFERS } from '../../types/rules/hours';
import { api } from '../api/client';
import { useRead } from '../api/useServer';

/** Gives each centre of a list the ids that are read together with its own, so that a page of cards costs one request. */
export const inBatches = <Item extends { id: string }>(items: Item[]) =>
  Array.from({ length: Math.ceil(items.length / MAX_OFFERS) }, (_, page) => {
    const members = items.slice(page * MAX_OFFERS, (page + 1) * MAX_OFFERS);
    const batch = members
      .map(({ id }) => id)
      .sort()
      .join(',');
    return members.map((item) => ({ ...item, batch }));
  }).flat();

export const useCentreOffer = (centreId: string, batch: string) =>
  useRead({
    queryKey: ['centre-offers', batch],
    queryFn: () => api.get<List<CentreOffer>>('/centre-offers', { ids: batch }),
    meta: {
      follows: [...batch.split(',').map((id) => ({ topic: 'schedule' as const, id })), { topic: 'centres' }],
      stored: 'recent',
    },
    changesAt: ({ items }) =>
      items.flatMap(({ nextFree }) => (nextFree ? [Date.parse(nextFree.startAt)] : [])),
  }).data?.items.find((offer) => offer.centreId === centreId);
