import { ROLES } from '../roles';

export const ROUTES = { 'GET /match-links/{shareCode}/preview': { allowed: ROLES } };
