import type { CalendarFeed } from '../types/api/calendar';
import type { Hint } from '../types/live';
import { api } from './api';
import { useRead } from './useServer';
import { useWrite } from './useWrite';

const queryKey = ['calendar'];
const follows: Hint[] = [{ topic: 'calendar' }];

/** The address is a secret, so it is not stored. */
export const useCalendarFeed = () =>
  useRead({ queryKey, queryFn: () => api.get<CalendarFeed>('/me/calendar'), meta: { follows } });

export function useReplaceCalendarFeed() {
  const write = useWrite();
  return () =>
    write<CalendarFeed>({
      what: 'Replacing the address',
      request: ['POST', '/me/calendar'],
      hints: follows,
      store: (client, feed) => client.setQueryData(queryKey, feed),
    });
}
