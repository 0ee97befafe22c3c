import { ADMIN, STAFF } from '../roles';

const report = { query: ['from', 'to'], search: () => '?from=2027-01-11&to=2027-01-17' };
const csv = { ...report, query: [...report.query, 'separator'] };

export const ROUTES = {
  'GET /centres/{id}/report': { ...report, allowed: STAFF },
  'GET /centres/{id}/reservations.csv': { ...csv, allowed: STAFF },
  'GET /centres/{id}/payments.csv': { ...csv, allowed: STAFF },
  'GET /payments.csv': { ...csv, allowed: ADMIN },
  'GET /report': { ...report, allowed: ADMIN },
  'GET /reservations.csv': { ...csv, allowed: ADMIN },
};
