import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { Failure, noConnection } from '../../types/app/failure';
import { serverUrl } from './serverUrl';
import { SERVER_PROBLEM } from './strayReply';

const PROBE_TIMEOUT_MS = 5000;
const PROBE_AGAIN_MS = 3000;

// Offline means that our server does not answer, whatever the reason, so the probe below decides.
// NetInfo's own check, which polls Google, and TanStack's browser events are both turned off.
NetInfo.configure({ reachabilityShouldRun: () => false });
onlineManager.setEventListener(() => undefined);

/** While offline: the probe is answered, but with an error, so the user's signal is not at fault. */
export const useIsServerFailing = create(() => false);

/** For what is not even tried while offline. */
export const whyOffline = () =>
  useIsServerFailing.getState()
    ? new Failure({ code: 'unreachable', message: SERVER_PROBLEM })
    : noConnection();

let isWatching = false;
let isProbing = false;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

/** Asks whether the server answers, and keeps asking until it does. */
export async function probeServer() {
  if (isProbing || !isWatching) return;
  isProbing = true;
  clearTimeout(nextProbe);
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  const response = await fetch(`${serverUrl}/api/health`, {
    method: 'HEAD',
    signal: controller.signal,
  }).catch(() => undefined);
  clearTimeout(timeout);
  isProbing = false;
  const isUp = response?.ok ?? false;
  useIsServerFailing.setState(response?.ok === false);
  onlineManager.setOnline(isUp);
  if (!isUp && isWatching) nextProbe = setTimeout(probeServer, PROBE_AGAIN_MS);
}

/** Wi-Fi, cellular and so on. */
export const useNetworkKind = create<string | undefined>(() => undefined);

export function watchConnectivity() {
  isWatching = true;
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, type }) => {
    useNetworkKind.setState(type);
    if (isConnected === false) onlineManager.setOnline(false);
    void probeServer();
  });
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => {
    isWatching = false;
    stopNetInfo();
    appState.remove();
    clearTimeout(nextProbe);
  };
}

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);

export const useIsOffline = () => useSyncExternalStore(subscribe, () => !onlineManager.isOnline());

const subscribeToFocus = (onChange: () => void) => focusManager.subscribe(onChange);

export const useIsInForeground = () => useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
