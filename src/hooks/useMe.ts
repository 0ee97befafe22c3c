import { useQuery } from '@tanstack/react-query';
import { showToast } from '../contexts/display/toast';
import { signOut } from '../contexts/session/firebase';
import { useSession } from '../contexts/session/session';
import type { Me, ProfileChanges } from '../types/api/users';
import { api } from './api';
import { useWrite } from './useServer';

const meKey = ['me'];

export function useMeQuery() {
  const isSignedIn = useSession(({ authId }) => authId !== null);
  return useQuery({
    queryKey: meKey,
    queryFn: () => api.get<Me>('/me'),
    enabled: isSignedIn,
    staleTime: 30_000,
  });
}

/** For the screens behind sign-in, which open only once the user is known. */
export function useMe(): Me {
  const { data } = useMeQuery();
  if (!data) throw new Error('useMe needs a loaded user');
  return data;
}

export function useSaveProfile() {
  const write = useWrite();
  return (changes: ProfileChanges) =>
    write(api.patch<Me>('/me', changes), (client, me) => client.setQueryData(meKey, me));
}

export async function deleteAccount() {
  await api.delete('/me');
  await signOut();
  showToast('Your account and data were deleted.');
}
