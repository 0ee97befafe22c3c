import type { Prices } from '../types/api/centres';
import type { Band } from '../types/hours-rules';
import { api, path } from './api';
import { useRead } from './useServer';
import { useWrite } from './useWrite';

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

  async function readBandsWithout(band: Band | undefined) {
    const { bands } = await api.get<Prices>(url);
    return bands.filter((other) => JSON.stringify(other) !== JSON.stringify(band));
  }

  const put = (bands: Band[]) =>
    write<Prices>({
      what: 'Your change to the prices',
      request: ['PUT', url, { bands }],
      hints: [{ topic: 'centres' }],
      store: (client, prices) => client.setQueryData(bandsKey(centreId), prices),
    });

  return {
    saveBand: async (band: Band, replaced?: Band) => put([...(await readBandsWithout(replaced)), band]),
    removeBand: async (band: Band) => put(await readBandsWithout(band)),
  };
}
