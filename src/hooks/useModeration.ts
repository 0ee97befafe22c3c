import type { QueryRules } from '../contexts/cache/queryRules';
import type { Page } from '../types/api/common';
import type { Account, Report, Suspension } from '../types/api/moderation';
import type { Hint } from '../types/live';
import { api, path, type Change } from './api';
import { usePages, useRead } from './useServer';
import { useWrite } from './useWrite';

const follows: Hint[] = [{ topic: 'moderation' }];
const meta: QueryRules = { follows, needs: 'admin', stored: 'recent' };

export const useReports = () => usePages<Page<Report>>({ queryKey: ['reports'], url: '/reports', meta });

export const useSuspensions = () =>
  usePages<Page<Suspension>>({ queryKey: ['suspensions'], url: '/suspensions', meta });

export const useAccount = (email: string) =>
  useRead({
    queryKey: ['account', email],
    queryFn: () => api.get<Account>('/accounts', { email }),
    meta: { follows, needs: 'admin' },
  });

export function useModerationWrites() {
  const write = useWrite();
  const change = (what: string, ...request: Change) => write({ what, request, hints: follows });
  return {
    dismiss: (reportId: string) =>
      change('Dismissing the report', 'POST', path`/reports/${reportId}/dismiss`),
    removePhoto: (userId: string) => change('Removing the photo', 'DELETE', path`/users/${userId}/photo`),
    suspend: (userId: string, reason: string) =>
      change('The suspension', 'POST', path`/users/${userId}/suspend`, { reason }),
    lift: (suspensionId: string) =>
      change('Lifting the suspension', 'DELETE', path`/suspensions/${suspensionId}`),
  };
}

export function useRemoveMessage() {
  const write = useWrite();
  return (messageId: string) =>
    write({
      what: 'Removing the message',
      request: ['DELETE', path`/messages/${messageId}`],
      hints: [...follows, { topic: 'chat' }],
    });
}
