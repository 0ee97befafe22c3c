import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Services } from '../services';
import { PUBLIC, replyWith, type Api } from './api';

export function systemRoutes(api: Api, { database }: Services) {
  api.get(
    '/health',
    {
      config: PUBLIC,
      schema: {
        summary: 'Whether the API and its database answer',
        response: replyWith(z.object({ status: z.string() })),
      },
    },
    async () => {
      await database.db.execute(sql`select 1`);
      return { status: 'ok' };
    },
  );

  api.get('/openapi.json', { config: PUBLIC, schema: { summary: 'This document' } }, async () =>
    api.swagger(),
  );
}
