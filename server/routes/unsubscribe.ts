// One-click unsubscribing (RFC 8058). Scanners open every link of an email, so only a POST changes anything.
import type { FastifyInstance, FastifyReply } from 'fastify';
import { PUBLIC } from '../http/api';
import { findSubscriber, unsubscribe } from '../notifications/unsubscribe';
import type { Services } from '../services';
import { runWrite } from '../writes/write';

const STYLE = `
body { margin: 0; font: 17px/1.5 system-ui, sans-serif; background: #F2F4F1; color: #111D17 }
main { max-width: 26rem; margin: 15vh auto 0; padding: 24px }
h1 { font-size: 28px; line-height: 1.2 }
button { width: 100%; min-height: 52px; border: 0; border-radius: 12px; font: inherit; font-weight: 600; background: #0A7239; color: #FFF }
button:active { opacity: 0.8 }
@media (prefers-color-scheme: dark) {
  body { background: #0D1310; color: #EEF3EF }
  button { background: #5BD68D; color: #0D1310 }
}`;

const pageOf = (heading: string, content: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${heading} · Indoor Football</title>
<style>${STYLE}</style>
<main><h1>${heading}</h1>${content}</main>
</html>`;

const QUESTION = pageOf(
  'Turn off emails?',
  `<p>Indoor Football will no longer email you about bookings and matches, even when one is moved or cancelled. Sign-in codes will still come.</p>
<form method="post"><button name="List-Unsubscribe" value="One-Click">Turn off emails</button></form>`,
);
const DONE = pageOf('Emails are off', '<p>You can turn them on again in the app’s Settings.</p>');
const UNKNOWN = pageOf(
  'This link does not work',
  '<p>It is incomplete, or its account has been deleted. You can also turn emails off in the app’s Settings.</p>',
);

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'",
  'referrer-policy': 'no-referrer',
};

const show = (reply: FastifyReply, page: string) =>
  reply
    .code(page === UNKNOWN ? 404 : 200)
    .headers(PAGE_HEADERS)
    .send(page);

export function unsubscribeRoutes(pages: FastifyInstance, services: Services) {
  // A mail program posts one of two kinds of form, and neither says more than the address does.
  pages.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));
  type WithSecret = { Params: { secret: string } };
  const options = { config: PUBLIC, schema: { hide: true } };

  pages.get<WithSecret>('/unsubscribe/:secret', options, async ({ params }, reply) =>
    show(reply, (await findSubscriber(services.database.db, params.secret)) ? QUESTION : UNKNOWN),
  );

  pages.post<WithSecret>('/unsubscribe/:secret', options, async ({ params }, reply) =>
    show(reply, (await runWrite(services, (w) => unsubscribe(w, params.secret))) ? DONE : UNKNOWN),
  );
}
