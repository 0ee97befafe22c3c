import { pageOf } from '../../src/types/api/common';
import { IdParams } from '../../src/types/api/inputs';
import {
  Account,
  AccountQuery,
  ModerationQuery,
  Report,
  ReportBody,
  Suspension,
} from '../../src/types/api/moderation';
import { ADMIN, NO_REPLY, replyWith, type Api } from '../http/api';
import type { Services } from '../services';
import { findAccount, listSuspensions } from './accounts';
import { dismissReport, fileReport, listReports } from './reports';

export function moderationRoutes(api: Api, { database: { db } }: Services) {
  api.post(
    '/reports',
    { schema: { summary: 'Report a player to the admins', body: ReportBody, response: NO_REPLY } },
    ({ write, user, body }) => write((w) => fileReport(w, user, body)),
  );

  api.get(
    '/reports',
    {
      config: ADMIN,
      schema: {
        summary: 'The open reports, oldest first',
        querystring: ModerationQuery,
        response: replyWith(pageOf(Report)),
      },
    },
    ({ query }) => listReports(db, query.cursor),
  );

  api.post(
    '/reports/:id/dismiss',
    { config: ADMIN, schema: { summary: 'Close a report', params: IdParams, response: NO_REPLY } },
    ({ write, params }) => write((w) => dismissReport(w, params.id)),
  );

  api.get(
    '/accounts',
    {
      config: ADMIN,
      schema: {
        summary: 'The account of an email address',
        querystring: AccountQuery,
        response: replyWith(Account),
      },
    },
    ({ query }) => findAccount(db, query.email),
  );

  api.get(
    '/suspensions',
    {
      config: ADMIN,
      schema: {
        summary: 'The suspensions, newest first',
        querystring: ModerationQuery,
        response: replyWith(pageOf(Suspension)),
      },
    },
    ({ query }) => listSuspensions(db, query.cursor),
  );
}
