import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { mayRead } from '../../contexts/cache/queryRules';
import { refreshAll } from '../../contexts/cache/refresh';
import { tell, type News } from '../../contexts/session/news';
import type { Me } from '../../types/api/users';
import { postOf, worksAtDesk } from './useMe';

function newsOfChange(before: Me, now: Me): Omit<News, 'subject'> | undefined {
  if (now.role === 'admin') return { tone: 'good', message: 'You are now an admin. See the Centre tab.' };
  if (before.role === 'admin') return { tone: 'warning', message: 'You are no longer an admin.' };
  if (worksAtDesk(before) && worksAtDesk(now))
    return { tone: 'warning', message: 'You now work at another centre. The Centre tab shows it.' };
  if (worksAtDesk(now))
    return { tone: 'good', message: 'You are now on a centre’s staff. See the Centre tab.' };
  if (worksAtDesk(before)) return { tone: 'warning', message: 'You are no longer on a centre’s staff.' };
  return undefined;
}

/** When the user's role changes, forgets what they may no longer read, and says so. */
export function useRoleChanges(me: Me | undefined) {
  const client = useQueryClient();
  const known = useRef(me);
  useEffect(() => {
    if (!me) return;
    client.removeQueries({ predicate: ({ meta }) => !mayRead(me, meta?.needs) });
    const before = known.current;
    known.current = me;
    if (!before || postOf(before) === postOf(me)) return;
    // Staff see more of ordinary things too, such as private matches.
    client.removeQueries({ type: 'inactive', predicate: ({ meta }) => meta?.stored === 'recent' });
    refreshAll(client);
    const news = newsOfChange(before, me);
    if (news) tell({ ...news, subject: 'role' });
  }, [client, me]);
}
