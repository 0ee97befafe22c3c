import type { NavigationContainerRef } from '@react-navigation/native';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { useSession } from '../contexts/session/session';
import type { RootParams } from '../types/routes';

// https://host/m/code and indoorfootball://m/code, whatever a chat app has added after the code.
const SHARE_LINK = /^[a-z]+:\/\/(?:[^/]*\/)?m\/([\w-]+)/i;

export const cleanShareCode = (text: string) => (/^[\w-]+/.exec(text)?.[0] ?? text).toLowerCase();

function remember(url: string | null) {
  const code = SHARE_LINK.exec(url ?? '')?.[1];
  if (code) useSession.setState({ pendingShareCode: cleanShareCode(code) });
}

/** Stores each link until it can be opened, which may be after sign-in, setup and a restart. */
export function useIncomingShareLinks(isSessionRestored: boolean) {
  useEffect(() => {
    if (!isSessionRestored) return;
    void getInitialURL().then(remember);
    const subscription = addEventListener('url', ({ url }) => remember(url));
    return () => subscription.remove();
  }, [isSessionRestored]);
}

export function useOpenPendingShareLink(navigation: NavigationContainerRef<RootParams>, canOpen: boolean) {
  const shareCode = useSession((session) => session.pendingShareCode);
  useEffect(() => {
    if (!canOpen || !shareCode) return;
    navigation.navigate('MatchLink', { shareCode });
    useSession.setState({ pendingShareCode: null });
  }, [navigation, canOpen, shareCode]);
}
