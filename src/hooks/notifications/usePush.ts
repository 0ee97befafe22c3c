import { useEffect, useState } from 'react';
import { logInToPush, logOutOfPush, startPush } from '../../contexts/push/oneSignal';
import { usePushMemory } from '../../contexts/push/pushState';
import { useSession } from '../../contexts/session/session';
import { useMeQuery } from '../account/useMe';
import { useAppConfig } from '../api/useAppConfig';

/** The server's OneSignal app, as it was last seen by someone who was signed in. */
function useAppId(isSignedIn: boolean) {
  const served = useAppConfig()?.oneSignalAppId;
  const [isRestored, setRestored] = useState(usePushMemory.persist.hasHydrated);
  useEffect(() => {
    if (!isRestored) void Promise.resolve(usePushMemory.persist.rehydrate()).then(() => setRestored(true));
    else if (isSignedIn && served !== undefined) usePushMemory.setState({ appId: served });
  }, [isRestored, isSignedIn, served]);
  return usePushMemory(({ appId }) => appId);
}

/**
 * Keeps OneSignal's user the same as the app's. It follows the session and not the Sign out button, so a
 * deletion, a refused session and a logout that a kill cut short all end the same way.
 */
export function usePush(onTap: (data: unknown) => void) {
  const isSignedIn = useSession(({ authId }) => authId !== null);
  const appId = useAppId(isSignedIn);
  const pushId = useMeQuery().data?.pushId;
  useEffect(() => {
    if (appId) startPush(appId, onTap);
    if (!appId || !isSignedIn) logOutOfPush();
    else if (pushId) logInToPush(pushId);
  }, [appId, isSignedIn, pushId, onTap]);
}
