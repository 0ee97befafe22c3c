import { create } from 'zustand';
import { useSession } from './session';

/** Something that the user must not miss. It stays above every screen until it is dismissed or overtaken. */
export interface News {
  /** Later news of a subject replaces the earlier. */
  subject: string;
  tone: 'good' | 'warning';
  message: string;
  /** It tells what became of a write. */
  isOutcome?: boolean;
}

export const useNews = create(() => ({ news: [] as News[] }));

const without = ({ subject }: News) => useNews.getState().news.filter((other) => other.subject !== subject);

export const tell = (item: News) => useNews.setState({ news: [...without(item), item] });
export const dismiss = (item: News) => useNews.setState({ news: without(item) });

export function dismissAll(isOver: (item: News) => boolean | undefined) {
  for (const item of useNews.getState().news.filter(isOver)) dismiss(item);
}

useSession.subscribe((session, before) => {
  if (session.authId !== before.authId) useNews.setState({ news: [] });
});
