import { ADMIN } from '../roles';

export const ROUTES = {
  'DELETE /messages/{messageId}': { allowed: ADMIN, usesUpScene: true },
};
