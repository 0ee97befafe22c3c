import type { Centre, CentreChanges, NewCentre, NewPitch, Pitch, PitchChanges } from '../types/api/centres';
import type { Contact } from '../types/api/users';
import { api, path } from './api';
import { storeInList, useList, useRead, useWrite } from './useServer';

const centresKey = ['centres'];
const pitchesKey = (centreId: string) => ['pitches', centreId];

export const useCentres = () => useList<Centre>(centresKey, '/centres');

/** A centre that is hidden or has no pitch is missing from a player's list, and is read by itself. */
export function useCentreQuery(centreId: string | null) {
  const list = useCentres();
  const listed = list.data?.find(({ id }) => id === centreId);
  const isUnlisted = centreId !== null && list.data !== undefined && !listed;
  const single = useRead({
    queryKey: ['centre', centreId],
    queryFn: () => api.get<Centre>(path`/centres/${centreId ?? ''}`),
    enabled: isUnlisted,
  });
  const { error, refetch } = isUnlisted ? single : list;
  return { data: isUnlisted ? single.data : listed, error, refetch };
}

export const useCentre = (centreId: string | null) => useCentreQuery(centreId).data;

export const usePitches = (centreId: string) =>
  useList<Pitch>(pitchesKey(centreId), path`/centres/${centreId}/pitches`);

export const useStaff = (centreId: string) =>
  useList<Contact>(['staff', centreId], path`/centres/${centreId}/staff`);

export function useCentreWrites() {
  const write = useWrite();
  const writeCentre = (request: Promise<Centre>) =>
    write(request, (client, centre) => storeInList(client, centresKey, centre));
  const writePitch = (request: Promise<Pitch>) =>
    write(request, (client, pitch) => storeInList(client, pitchesKey(pitch.centreId), pitch));
  return {
    createCentre: (fields: NewCentre) => writeCentre(api.post('/centres', fields)),
    updateCentre: (id: string, changes: CentreChanges) =>
      writeCentre(api.patch(path`/centres/${id}`, changes)),
    createPitch: (centreId: string, fields: NewPitch) =>
      writePitch(api.post(path`/centres/${centreId}/pitches`, fields)),
    updatePitch: (id: string, changes: PitchChanges) => writePitch(api.patch(path`/pitches/${id}`, changes)),
    assignStaff: (centreId: string, email: string) =>
      write(api.post<Contact>(path`/centres/${centreId}/staff`, { email })),
    removeStaff: (centreId: string, userId: string) =>
      write(api.delete(path`/centres/${centreId}/staff/${userId}`)),
  };
}
