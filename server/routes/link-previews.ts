import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { ShareCodeParams } from '../../src/types/api/matches';
import { MatchPreview } from '../../src/types/api/preview';
import { REFUSAL_STATUS } from '../../src/types/protocol/refusals';
import { readShareCode } from '../../src/types/rules/readers';
import { forAnyone, replyWith, type Api } from '../http/api';
import { previewLink } from '../matches/links';
import { withPreview } from '../matches/preview-page';
import { Refusal } from '../refusal';
import type { Services } from '../services';

export function previewRoutes(api: Api, services: Services) {
  api.get(
    '/match-links/:shareCode/preview',
    forAnyone('What a share link shows before sign-in', {
      params: ShareCodeParams,
      response: replyWith(MatchPreview),
    }),
    ({ ip, params }) => previewLink(services, ip, params.shareCode),
  );
}

/** Whatever becomes of the preview, the reply holds the app, which says why a link does not open. */
export function serveLinkPages(site: FastifyInstance, services: Services, webRoot: string) {
  site.get<{ Params: { '*': string } }>('/m/*', async ({ ip, params, log }, reply) => {
    const page = await readFile(join(webRoot, 'index.html'), 'utf8');
    reply
      .type('text/html; charset=utf-8')
      .headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
    const code = readShareCode(params['*']);
    if (!('value' in code)) return reply.code(REFUSAL_STATUS.not_found).send(page);
    try {
      const preview = await previewLink(services, ip, code.value);
      return withPreview(page, preview, services.settings.publicUrl, code.value);
    } catch (error) {
      if (!(error instanceof Refusal)) log.error({ err: error }, 'Preview failed');
      return reply
        .code(REFUSAL_STATUS[error instanceof Refusal ? error.body.code : 'unavailable'])
        .send(page);
    }
  });
}
