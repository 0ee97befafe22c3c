import { optional, readEmail, textReader } from './readers';

export const SETTLEMENT_STATES = ['unpaid', 'cash', 'card', 'waived', 'no_show'] as const;
export type SettlementState = (typeof SETTLEMENT_STATES)[number];

/** What staff can set for one booking of a series alone. `time` covers its pitch and length. */
export type SeriesTerm = 'time' | 'customer' | 'price' | 'note';

/** Starts and lengths at the desk go in these steps, or else follow the centre's own slots. */
export const DESK_STEP_MINUTES = 15;
export const MAX_EVERY_WEEKS = 2;
export const MAX_BOOKINGS_AT_ONCE = 1000;
export const SERIES_WARNING_WEEKS = 4;
/** How far ahead staff are given a list of the bookings that a change of hours has left outside. */
export const CLASH_WEEKS = 8;
export const MAX_SUGGESTIONS = 8;
export const MAX_NAMESAKES = 20;
export const MAX_CUSTOMERS_SEARCHED = 50;

export const ERASED_CUSTOMER = 'Erased customer';

/** The last date that the desk can book, and that a series can run to. */
export const aYearAfter = (date: string) =>
  `${Number(date.slice(0, 4)) + 1}${date.slice(4).replace('-02-29', '-02-28')}`;

export const readCustomerName = textReader('a name', { min: 1, max: 60 });
export const readCustomerEmail = optional(readEmail);
export const readNote = optional(textReader('a note', { min: 1, max: 500 }));
export const readSearch = textReader('a name, phone or email', { min: 1, max: 254 });

export const CUSTOMER_DETAILS = ['name', 'phone', 'email'] as const;
