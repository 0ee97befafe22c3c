import type { Prices } from '../../types/api/centres';
import { Failure } from '../../types/app/failure';
import { isSameBand, type Band } from '../../types/rules/hours';
import { api, path } from '../api/client';
import { useRead } from '../api/useServer';
import { useWrite } from '../api/useWrite';

const bandsKey = (centreId: string) => ['bands', centreId];

export const useBands = (centreId: string) =>
  useRead({
    queryKey: bandsKey(centreId),
    queryFn: () => api.get<Prices>(path`/centres/${centreId}/prices`),
    meta: { follows: [{ topic: 'centres' }], stored: 'recent', needs: { staffAt: centreId } },
  });

/** The server takes the whole list, so each change is made to the list as it is now, a colleague's bands included. */
export function useBandWrites(centreId: string) {
  const write = useWrite();
  const url = path`/centres/${centreId}/prices`;

  async function change(removed: Band | undefined, added: Band[]) {
    const { bands: shown } = await api.get<Prices>(url);
    const kept = shown.filter((band) => !removed || !isSameBand(band, removed));
    if (removed && kept.length === shown.length) {
      throw new Failure({
        code: 'price_changed',
        message: 'A colleague has changed or removed this band. Close this to see the bands as they are now.',
      });
    }
    return write<Prices>({
      what: 'Your change to the prices',
      request: ['PUT', url, { bands: [...kept, ...added], shown }],
      hints: [{ topic: 'centres' }],
      store: (client, prices) => client.setQueryData(bandsKey(centreId), prices),
    });
  }

  return {
    saveBand: (band: Band, replaced?: Band) => change(replaced, [band]),
    removeBand: (band: Band) => change(band, []),
  };
}
