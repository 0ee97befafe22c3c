import { showToast } from '../../contexts/display/toast';
import { signOut } from '../../contexts/session/firebase';
import { noteSuspension, useSession } from '../../contexts/session/session';
import type { Me, NotifySwitches, ProfileChanges } from '../../types/api/users';
import type { Hint } from '../../types/protocol/live';
import { api, type Change } from '../api/client';
import { useAmbientRead } from '../api/useServer';
import { useWrite } from '../api/useWrite';

const meKey = ['me'];

export const isSetUp = ({ displayName, level }: Me) => Boolean(displayName && level);

export const mustAcceptTerms = ({ terms }: Me) => terms?.acceptedAt === null;

/** A role that this version does not know counts as a player's. */
export const worksAtDesk = ({ role }: Me) => role === 'staff' || role === 'admin';

/** Differs whenever what the user may manage does. */
export const postOf = ({ role, staffCentreId }: Me) =>
  role === 'staff' ? `staff at ${staffCentreId}` : role;

export function useMeQuery() {
  const isSignedIn = useSession(({ authId }) => authId !== null);
  return useAmbientRead({
    queryKey: meKey,
    async queryFn() {
      const me = await api.get<Me>('/me');
      noteSuspension(null);
      return me;
    },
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

function useMeWrite() {
  const write = useWrite();
  return (what: string, request: Change, hints: Hint[]) =>
    write<Me>({
      what,
      request,
      hints: [{ topic: 'me' }, ...hints],
      store: (client, me) => client.setQueryData(meKey, me),
    });
}

const SHOWING_THE_PROFILE: Hint[] = [{ topic: 'match' }, { topic: 'my-matches' }, { topic: 'player' }];

export function useSaveProfile() {
  const change = useMeWrite();
  return (changes: ProfileChanges) =>
    change('Your change to your profile', ['PATCH', '/me', changes], SHOWING_THE_PROFILE);
}

/** Takes the address of a JPEG on this device, or null to remove the photo. */
export function useSavePhoto() {
  const change = useMeWrite();
  return async (uri: string | null) => {
    if (uri === null) return change('Removing your photo', ['DELETE', '/me/photo'], SHOWING_THE_PROFILE);
    const bytes = await (await fetch(uri)).arrayBuffer();
    return change('Your photo', ['PUT', '/me/photo', bytes, 'image/jpeg'], SHOWING_THE_PROFILE);
  };
}

export function useSaveNotify() {
  const change = useMeWrite();
  return (notify: Partial<NotifySwitches>) =>
    change('Your change to your notifications', ['PATCH', '/me', { notify }], []);
}

export function useAcceptTerms() {
  const change = useMeWrite();
  return (url: string) => change('Accepting the terms', ['PUT', '/me/terms', { url }], []);
}

export function useDeleteAccount() {
  const write = useWrite();
  return async () => {
    await write({ what: 'Deleting your account', request: ['DELETE', '/me'], hints: [], endsAccount: true });
    await signOut();
    showToast('Your account and data were deleted.');
  };
}
