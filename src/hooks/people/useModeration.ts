import type { QueryRules } from '../../contexts/cache/queryRules';
import type { Page } from '../../types/api/common';
import type { Account, Complaint, Suspension } from '../../types/api/moderation';
import type { Hint } from '../../types/protocol/live';
import { api, path, type Change } from '../api/client';
import { usePages, useRead } from '../api/useServer';
import { useWrite } from '../api/useWrite';

const follows: Hint[] = [{ topic: 'moderation' }];
const meta: QueryRules = { follows, needs: 'admin', stored: 'recent' };

export const useComplaints = () =>
  usePages<Page<Complaint>>({ queryKey: ['reports'], url: '/reports', meta });

export function useComplain() {
  const write = useWrite();
  return (userId: string, reason: string) =>
    write({ what: 'Your report', request: ['POST', '/reports', { userId, reason }], hints: [] });
}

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
    dismiss: (complaintId: string) =>
      change('Dismissing the report', 'POST', path`/reports/${complaintId}/dismiss`),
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
