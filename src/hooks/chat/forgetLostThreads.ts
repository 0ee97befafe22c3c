import type { QueryClient } from '@tanstack/react-query';
import { forgetThread, storedMatchIds } from '../../contexts/chat/storedThreads';
import { logError } from '../../contexts/errors/logError';
import type { OwnThreads } from '../../types/api/chat';
import { api } from '../api/client';

/** A thread goes when the user's place does. A played or cancelled match is not upcoming either, so the server is asked. */
export function forgetLostThreads(client: QueryClient, upcoming: { id: string }[]) {
  const inDoubt = storedMatchIds(client).filter((matchId) => !upcoming.some(({ id }) => id === matchId));
  if (inDoubt.length === 0) return;
  api
    .get<OwnThreads>('/me/chats')
    .then(({ openMatchIds }) => {
      const stillOwn = new Set<unknown>(openMatchIds);
      // The user may have opened one meanwhile.
      for (const matchId of storedMatchIds(client))
        if (inDoubt.includes(matchId) && !stillOwn.has(matchId)) forgetThread(client, matchId);
    })
    .catch(logError);
}
