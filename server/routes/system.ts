import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { AppConfig } from '../../src/types/api/config';
import { forAnyone, replyWith, type Api } from '../http/api';
import { mapTilesOf } from '../providers/here';
import type { Services } from '../services';

export function systemRoutes(api: Api, { database, settings, now }: Services) {
  api.get(
    '/health',
    forAnyone('Whether the API and its database answer', {
      response: replyWith(z.object({ status: z.string() })),
    }),
    async () => {
      await database.db.execute(sql`select 1`);
      return { status: 'ok' };
    },
  );

  api.get(
    '/config',
    forAnyone('What the operator has turned on', { response: replyWith(AppConfig) }),
    async () => ({
      termsUrl: settings.termsUrl ?? null,
      privacyUrl: settings.privacyUrl ?? null,
      supportEmail: settings.supportEmail ?? null,
      oneSignalAppId: settings.oneSignal?.appId ?? null,
      mapTiles: mapTilesOf(settings.map, now()),
    }),
  );

  api.get('/openapi.json', forAnyone('This document', {}), async () => api.swagger());
}
