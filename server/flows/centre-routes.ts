import { Centre, CentreChangesBody } from '../../src/types/api/centres';
import { IdParams } from '../../src/types/api/inputs';
import { replyWith, STAFF, type Api } from '../http/api';
import { updateCentre } from './update-centre';

export function centreFlowRoutes(api: Api) {
  api.patch(
    '/centres/:id',
    {
      config: STAFF,
      schema: {
        summary: 'Change a centre',
        params: IdParams,
        body: CentreChangesBody,
        response: replyWith(Centre),
      },
    },
    ({ write, user, params, body }) => write((w) => updateCentre(w, user, params.id, body)),
  );
}
