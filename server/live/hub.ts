import type { Audience, Announcement } from './hints';

// Hints that come together leave together, so a busy minute cannot flood every socket.
const GATHER_MS = 25;

export interface Subscriber {
  send(message: string): void;
  /** The user's own account has changed, so what they may read has to be read again. */
  onAccountChanged(): void;
}

const hintsMessage = (hints: Iterable<string>) => `{"type":"hints","hints":[${[...hints].join()}]}`;
export const HEARTBEAT = hintsMessage([]);

/** Hands each announcement to this process's subscribers in its audience. */
export function createHub() {
  const members = new Map<Audience, Set<Subscriber>>();
  const audiencesOf = new Map<Subscriber, Audience[]>();
  const pending = new Map<Subscriber, Set<string>>();
  let timer: NodeJS.Timeout | undefined;

  function flush() {
    timer = undefined;
    for (const [subscriber, hints] of pending) subscriber.send(hintsMessage(hints));
    pending.clear();
  }

  function deliver({ to, hints }: Announcement) {
    const texts = hints.map((hint) => JSON.stringify(hint));
    const isAboutAccount = hints.some(({ topic }) => topic === 'me');
    for (const audience of to) {
      for (const subscriber of members.get(audience) ?? []) {
        let waiting = pending.get(subscriber);
        if (!waiting) pending.set(subscriber, (waiting = new Set()));
        for (const text of texts) waiting.add(text);
        if (isAboutAccount) subscriber.onAccountChanged();
      }
    }
    if (pending.size > 0) timer ??= setTimeout(flush, GATHER_MS).unref();
  }

  return {
    onPayload(payload: string) {
      if (audiencesOf.size > 0) (JSON.parse(payload) as Announcement[]).forEach(deliver);
    },

    countOf: (audience: Audience) => members.get(audience)?.size ?? 0,

    /** Replaces the subscriber's audiences. With none it is forgotten. */
    subscribe(subscriber: Subscriber, audiences: Audience[]) {
      for (const audience of audiencesOf.get(subscriber) ?? []) {
        const others = members.get(audience);
        if (others?.delete(subscriber) && others.size === 0) members.delete(audience);
      }
      for (const audience of audiences)
        members.set(audience, (members.get(audience) ?? new Set()).add(subscriber));
      if (audiences.length > 0) audiencesOf.set(subscriber, audiences);
      else audiencesOf.delete(subscriber);
    },
  };
}

export type Hub = ReturnType<typeof createHub>;
