// The only part of the chat that differs between its transports: how a message leaves, and word of new ones.
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refresh } from '../../contexts/cache/refresh';
import {
  logInToTencent,
  sendToGroup,
  useTencentState,
  watchGroup,
  type TencentState,
} from '../../contexts/chat/tencent';
import { logError } from '../../contexts/errors/logError';
import { useIsOffline } from '../../contexts/network/connectivity';
import type { ChatSig, NewMessage, Thread } from '../../types/api/chat';
import { api, path, withTimeout } from '../api/client';

export interface Transport {
  state: TencentState;
  reconnect(): void;
  send(message: Required<NewMessage>): Promise<void>;
}

const logIn = () => void logInToTencent(() => api.get<ChatSig>('/chat/sig'));

const showNewMessages = (client: QueryClient, matchId: string) =>
  refresh(client, [{ topic: 'chat', id: matchId }]);

/** Has our server fetch from Tencent what a lost webhook did not bring. */
const sync = (client: QueryClient, matchId: string) =>
  void api
    .send(['POST', path`/matches/${matchId}/chat/sync`])
    .catch(logError)
    .finally(() => showNewMessages(client, matchId));

export function useChatTransport(matchId: string, { provider, channelId, isOpen }: Thread): Transport {
  const client = useQueryClient();
  const state = useTencentState();
  const isOffline = useIsOffline();
  const needsTencent = provider === 'tencent' && isOpen && !isOffline;

  useEffect(() => {
    if (needsTencent && ['loggedOut', 'failed'].includes(useTencentState.getState())) logIn();
  }, [needsTencent]);

  const isListening = needsTencent && state === 'ready';
  useEffect(() => {
    if (!isListening) return;
    sync(client, matchId);
    return watchGroup(channelId, () => sync(client, matchId));
  }, [client, matchId, channelId, isListening]);

  // Not through `useWrite`: with its `clientId` a message is safe to send again, by either way.
  async function sendToServer(message: NewMessage) {
    await api.send(['POST', path`/matches/${matchId}/messages`, message]);
    showNewMessages(client, matchId);
  }

  if (provider !== 'tencent') return { state: 'ready', reconnect: logIn, send: sendToServer };
  return {
    state,
    reconnect: logIn,
    send: (message) =>
      withTimeout(() => sendToGroup(channelId, message)).then(
        () => sync(client, matchId),
        // A group follows its roster a moment late, so only our server can tell a new player from a removed one.
        () => sendToServer(message),
      ),
  };
}
