import { STAFF } from '../roles';

export const ROUTES = {
  'GET /bookings/{id}/move-preview': {
    allowed: STAFF,
    query: ['pitchId', 'localDate', 'localStart', 'minutes', 'priceCents', 'scalesPrices'],
    search: ({ centre }) => `?pitchId=${centre.pitchId}&localDate=2027-01-12&localStart=19:00&minutes=90`,
  },
};
