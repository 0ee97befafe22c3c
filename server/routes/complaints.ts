import { MessageParams } from '../../src/types/api/chat';
import { pageOf } from '../../src/types/api/common';
import { IdParams } from '../../src/types/api/inputs';
import { ModerationQuery, ReasonBody, Complaint, ComplaintBody } from '../../src/types/api/moderation';
import { complainOfMessage } from '../chat/messages';
import { forAdmins, forUsers, NO_REPLY, replyWith, type Api } from '../http/api';
import { dismissComplaint, fileComplaint, listComplaints } from '../moderation/complaints';
import type { Services } from '../services';

export function complaintRoutes(api: Api, services: Services) {
  const { db } = services.database;

  api.get(
    '/reports',
    forAdmins('The open reports, oldest first', {
      querystring: ModerationQuery,
      response: replyWith(pageOf(Complaint)),
    }),
    ({ query }) => listComplaints(db, query.cursor),
  );

  api.post(
    '/matches/:id/messages/:messageId/report',
    forUsers('Report a message to the admins', {
      params: MessageParams,
      body: ReasonBody,
      response: NO_REPLY,
    }),
    ({ write, user, params, body }) =>
      write((w) => complainOfMessage(w, user, params.id, params.messageId, body.reason)),
  );

  api.post(
    '/reports',
    forUsers('Report a player to the admins', { body: ComplaintBody, response: NO_REPLY }),
    ({ write, user, body }) => write((w) => fileComplaint(w, user, body)),
  );

  api.post(
    '/reports/:id/dismiss',
    forAdmins('Close a report', { params: IdParams, response: NO_REPLY }),
    ({ write, params }) => write((w) => dismissComplaint(w, params.id)),
  );
}
