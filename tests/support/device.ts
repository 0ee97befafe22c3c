/** What outlives the app on a phone: its storage, its network and how it was opened. */
export const device = (globalThis.testDevice ??= {
  storage: new Map(),
  kills: 0,
  hasNetwork: true,
  /** Requests to addresses that match fail, as with a server that is down. */
  unreachable: undefined,
  launchUrl: null,
  position: null,
  networkListeners: new Set(),
  linkListeners: new Set(),
  appStateListeners: new Set(),
  /** The app's open WebSockets. */
  sockets: new Set(),
  /** Stands between the app and the server: `(request, send) => response`. */
  intercept: undefined,
});

export function setNetwork(hasNetwork) {
  device.hasNetwork = hasNetwork;
  for (const listener of device.networkListeners) listener({ isConnected: hasNetwork });
}

export const storedText = () => [...device.storage].flat().join('\n');

export function setAppState(state) {
  for (const listener of device.appStateListeners) listener(state);
}
