// The one screen that the app owes its user: it waits through sign-in, setup, a sign-out and a restart.
import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { useSession } from '../contexts/session/session';
import { DESTINATIONS, type Destination, type RootParams } from '../types/app/routes';
import { stateOfAddress } from './addresses';

export const openWhenPossible = (pendingDestination: Destination) =>
  useSession.setState({ pendingDestination });

// https://host/path and indoorfootball://path.
const ORIGIN = /^(https?:\/\/[^/]*|[a-z]+:\/\/)/i;

function destinationOfLink(url: string) {
  const route = stateOfAddress(url.replace(ORIGIN, ''))?.routes.at(-1);
  const name = DESTINATIONS.find((screen) => screen === route?.name);
  return name && ({ name, params: route?.params } as Destination);
}

function remember(url: string | null) {
  const destination = url && destinationOfLink(url);
  if (destination) openWhenPossible(destination);
}

export function useIncomingLinks(isSessionRestored: boolean) {
  useEffect(() => {
    if (!isSessionRestored) return;
    void getInitialURL().then(remember);
    const subscription = addEventListener('url', ({ url }) => remember(url));
    return () => subscription.remove();
  }, [isSessionRestored]);
}

export function useOpenPendingDestination(navigation: NavigationContainerRef<RootParams>, canOpen: boolean) {
  const destination = useSession((session) => session.pendingDestination);
  useEffect(() => {
    if (!canOpen || !destination) return;
    navigation.dispatch(CommonActions.navigate(destination.name, destination.params));
    useSession.setState({ pendingDestination: null });
  }, [navigation, canOpen, destination]);
}
