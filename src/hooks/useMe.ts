import { showToast } from '../contexts/display/toast';
import { signOut } from '../contexts/session/firebase';
import { useSession } from '../contexts/session/session';
import type { Me, ProfileChanges } from '../types/api/users';
import { api } from './api';
import { useAmbientRead } from './useServer';
import { useWrite } from './useWrite';

const meKey = ['me'];

/** A role that this version does not know counts as a player's. */
export const worksAtDesk = ({ role }: Me) => role === 'staff' || role === 'admin';

/** Differs whenever what the user may manage does. */
export const postOf = ({ role, staffCentreId }: Me) =>
  role === 'staff' ? `staff at ${staffCentreId}` : role;

export function useMeQuery() {
  const isSignedIn = useSession(({ authId }) => authId !== null);
  return useAmbientRead({
    queryKey: meKey,
    queryFn: () => api.get<Me>('/me'),
    meta: { follows: [{ topic: 'me' }], stored: 'always', isAmbient: true },
    enabled: isSignedIn,
    // Nearly every screen reads it, and opening one is no reason to ask again.
    staleTime: 30_000,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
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
    write<Me>({
      what: 'Your change to your profile',
      request: ['PATCH', '/me', changes],
      // Rosters show the name and the level.
      hints: [{ topic: 'me' }, { topic: 'match' }, { topic: 'my-matches' }],
      store: (client, me) => client.setQueryData(meKey, me),
    });
}

export function useDeleteAccount() {
  const write = useWrite();
  return async () => {
    await write({ what: 'Deleting your account', request: ['DELETE', '/me'], hints: [], endsAccount: true });
    await signOut();
    showToast('Your account and data were deleted.');
  };
}
