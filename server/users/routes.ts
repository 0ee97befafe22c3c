import { Me } from '../../src/types/api/users';
import { replyWith, type Api } from '../http/api';

export function userRoutes(api: Api) {
  api.get(
    '/me',
    { schema: { summary: 'The signed-in user', response: replyWith(Me) } },
    async ({ user }) => user,
  );
}
