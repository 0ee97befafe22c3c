import type { CalendarFeed } from '../../types/api/calendar';
import type { Hint } from '../../types/protocol/live';
import { api } from '../api/client';
import { useRead } from '../api/useServer';
import { useWrite } from '../api/useWrite';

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
