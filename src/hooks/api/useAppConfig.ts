import type { AppConfig } from '../../types/api/config';
import { publicApi } from './client';
import { useAmbientRead } from './useServer';

/** What the operator has turned on. It needs no sign-in, and is undefined until it has been read once. */
export const useAppConfig = () =>
  useAmbientRead({
    queryKey: ['config'],
    queryFn: () => publicApi.get<AppConfig>('/config'),
    meta: { follows: [], stored: 'always', isAmbient: true },
    staleTime: 3_600_000,
  }).data;
