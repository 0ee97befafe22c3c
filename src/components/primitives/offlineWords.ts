import { useIsServerFailing } from '../../contexts/network/connectivity';

const NO_SIGNAL = {
  banner: 'You are offline. Booking, joining and changes are off until you reconnect.',
  disabled: 'Not available while you are offline.',
  unread: 'This will load by itself once you are back online.',
};

const SERVER_FAILING = {
  banner: 'The server has a problem. Booking, joining and changes are off until it is back.',
  disabled: 'Not available until the server is back.',
  unread: 'This will load by itself once the server is back.',
};

/** What screens say while the server cannot be used, by whose fault that is. */
export const useOfflineWords = () => (useIsServerFailing() ? SERVER_FAILING : NO_SIGNAL);
