import { once } from 'node:events';
import { WebSocket } from 'ws';
import { waitFor } from './process';

/** A live socket as the app opens it. `heard` holds each hint as "topic" or "topic id". */
export async function openSocket(url, token) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/live`);
  const messages = [];
  const heard = [];
  socket.on('message', (text) => {
    const message = JSON.parse(text);
    messages.push(message);
    heard.push(...(message.hints ?? []).map(({ topic, id }) => (id ? `${topic} ${id}` : topic)));
  });
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  const send = (message) => socket.send(JSON.stringify(message));
  if (token !== undefined) send({ token });
  return {
    messages,
    heard,
    closed,
    send,
    sendRaw: (text) => socket.send(text),
    hears: (hint) => waitFor(() => heard.includes(hint), 20_000),
    close: () => socket.terminate(),
  };
}

export async function listenAs(url, { token }) {
  const socket = await openSocket(url, token);
  await waitFor(() => socket.messages[0]?.type === 'ready', 20_000);
  return socket;
}
