import { Failure } from '../types/failure';
import type { Centre, Contact, List, Pitch } from '../types/replies';
import type { CentreChanges, NewCentre, NewPitch, PitchChanges } from '../types/requests';
import { api, path } from './api';
import { itemsOf, storeInList, useRead, useWrite } from './useServer';

const centresKey = ['centres'];
const pitchesKey = (centreId: string) => ['pitches', centreId];

export const useCentres = () =>
  useRead({ queryKey: centresKey, queryFn: () => api.get<List<Centre>>('/centres'), select: itemsOf });

export function useCentreQuery(centreId: string | null) {
  const { data: centres, error, isFetching, refetch } = useCentres();
  const data = centres?.find(({ id }) => id === centreId);
  const isUnknown = centres && !data && !isFetching;
  return {
    data,
    refetch,
    error: isUnknown ? new Failure({ code: 'not_found', message: 'This centre does not exist.' }) : error,
  };
}

export const useCentre = (centreId: string | null) => useCentres().data?.find(({ id }) => id === centreId);

export const usePitches = (centreId: string) =>
  useRead({
    queryKey: pitchesKey(centreId),
    queryFn: () => api.get<List<Pitch>>(path`/centres/${centreId}/pitches`),
    select: itemsOf,
  });

export const useStaff = (centreId: string) =>
  useRead({
    queryKey: ['staff', centreId],
    queryFn: () => api.get<List<Contact>>(path`/centres/${centreId}/staff`),
    select: itemsOf,
  });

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
