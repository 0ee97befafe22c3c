import { Children, isValidElement, type ReactNode } from 'react';
import { List } from './Content';

/** Like `Content`, for a body of several long lists: only the children near the view are drawn. */
export function LongContent({ firstItems, children }: { firstItems?: number; children: ReactNode }) {
  const items = Children.toArray(children)
    .filter(isValidElement)
    .map((element) => ({ id: String(element.key), element }));
  return <List items={items} firstItems={firstItems} renderItem={({ element }) => element} empty={<></>} />;
}
