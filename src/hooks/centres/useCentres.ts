import type {
  Centre,
  CentreChanges,
  NewCentre,
  NewPitch,
  Pitch,
  PitchChanges,
} from '../../types/api/centres';
import type { Hint } from '../../types/protocol/live';
import type { Week } from '../../types/rules/hours';
import { api, path, type Change } from '../api/client';
import { storeInList, useList, useRead } from '../api/useServer';
import { useWrite } from '../api/useWrite';

const centresKey = ['centres'];
const pitchesKey = (centreId: string) => ['pitches', centreId];

const CENTRES: Hint[] = [{ topic: 'centres' }];

export const useCentres = () =>
  useList<Centre>({ queryKey: centresKey, url: '/centres', meta: { follows: CENTRES, stored: 'always' } });

/** A centre that is hidden or has no pitch is missing from a player's list, and is read by itself. */
export function useCentreQuery(centreId: string | null) {
  const list = useCentres();
  const listed = list.data?.find(({ id }) => id === centreId);
  const isUnlisted = centreId !== null && list.data !== undefined && !listed;
  const single = useRead({
    queryKey: ['centre', centreId],
    queryFn: () => api.get<Centre>(path`/centres/${centreId ?? ''}`),
    meta: { follows: CENTRES, stored: 'recent' },
    enabled: isUnlisted,
  });
  const { error, refetch } = isUnlisted ? single : list;
  return { data: isUnlisted ? single.data : listed, error, refetch };
}

export const useCentre = (centreId: string | null) => useCentreQuery(centreId).data;

export const usePitches = (centreId: string) =>
  useList<Pitch>({
    queryKey: pitchesKey(centreId),
    url: path`/centres/${centreId}/pitches`,
    meta: { follows: CENTRES, stored: 'recent', needs: { staffAt: centreId } },
  });

export function useCentreWrites() {
  const write = useWrite();
  const writeCentre = (what: string, ...request: Change) =>
    write<Centre>({
      what,
      request,
      hints: CENTRES,
      store: (client, centre) => storeInList(client, centresKey, centre),
    });
  const writePitch = (what: string, ...request: Change) =>
    write<Pitch>({
      what,
      request,
      hints: CENTRES,
      store: (client, pitch) => storeInList(client, pitchesKey(pitch.centreId), pitch),
    });
  return {
    createCentre: (fields: NewCentre) => writeCentre('Creating the centre', 'POST', '/centres', fields),
    updateCentre: (id: string, changes: CentreChanges) =>
      writeCentre('Your change to the centre', 'PATCH', path`/centres/${id}`, changes),
    setHours: (id: string, days: Week) =>
      writeCentre('Your change to the hours', 'PUT', path`/centres/${id}/hours`, { days }),
    createPitch: (centreId: string, fields: NewPitch) =>
      writePitch('Adding the pitch', 'POST', path`/centres/${centreId}/pitches`, fields),
    updatePitch: (id: string, changes: PitchChanges) =>
      writePitch('Your change to the pitch', 'PATCH', path`/pitches/${id}`, changes),
  };
}
