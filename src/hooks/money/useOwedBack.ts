import type { OwedBack } from '../../types/api/owed';
import { useList } from '../api/useServer';

/** Money that the user is to get back, or as an organiser to give back. */
export const useOwedBack = () =>
  useList<OwedBack>({
    queryKey: ['owed-back'],
    url: '/me/owed-back',
    meta: {
      follows: [{ topic: 'booking' }, { topic: 'my-matches' }, { topic: 'centres' }],
      stored: 'always',
    },
  });
