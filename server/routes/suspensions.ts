import { pageOf } from '../../src/types/api/common';
import { IdParams } from '../../src/types/api/inputs';
import {
  Account,
  AccountQuery,
  ModerationQuery,
  ReasonBody,
  Suspension,
} from '../../src/types/api/moderation';
import { reinstate, suspendAccount } from '../accounts/suspend';
import { forAdmins, NO_REPLY, replyWith, type Api } from '../http/api';
import { findAccount, listSuspensions } from '../moderation/accounts';
import type { Services } from '../services';

export function suspensionRoutes(api: Api, services: Services) {
  const { db } = services.database;

  api.get(
    '/accounts',
    forAdmins('The account of an email address', { querystring: AccountQuery, response: replyWith(Account) }),
    ({ query }) => findAccount(db, query.email),
  );

  api.get(
    '/suspensions',
    forAdmins('The suspensions, newest first', {
      querystring: ModerationQuery,
      response: replyWith(pageOf(Suspension)),
    }),
    ({ query }) => listSuspensions(db, query.cursor),
  );

  api.post(
    '/users/:id/suspend',
    forAdmins(
      'Suspend an account’s mailbox, a deleted one’s too while it is reported, and close the reports',
      { params: IdParams, body: ReasonBody, response: NO_REPLY },
    ),
    ({ write, user, params, body }) => write((w) => suspendAccount(w, user, params.id, body.reason)),
  );

  api.delete(
    '/suspensions/:id',
    forAdmins('Lift a suspension', { params: IdParams, response: NO_REPLY }),
    ({ write, params }) => write((w) => reinstate(w, params.id)),
  );
}
