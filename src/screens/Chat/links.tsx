import { find } from 'linkifyjs';
import { Fragment } from 'react';
import { TextLink } from './TextLink';

/** Any other scheme could start an app or a call, so it stays text. */
const linksIn = (text: string) =>
  find(text, 'url', { defaultProtocol: 'https' }).filter(({ href }) => /^https?:\/\//i.test(href));

export const hasLinks = (text: string) => linksIn(text).length > 0;

/** The text as it was typed, in which each web address can be tapped. */
export function withLinks(text: string) {
  const links = linksIn(text);
  if (links.length === 0) return text;
  return (
    <>
      {links.map(({ start, value, href }, index) => (
        <Fragment key={start}>
          {text.slice(links[index - 1]?.end, start)}
          <TextLink href={href}>{value}</TextLink>
        </Fragment>
      ))}
      {text.slice(links.at(-1)?.end)}
    </>
  );
}
