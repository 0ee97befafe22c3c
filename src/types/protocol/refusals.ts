/** Every way the API says no, with its HTTP status. */
export const REFUSAL_STATUS = {
  invalid_input: 400,
  unauthenticated: 401,
  code_invalid: 401,
  forbidden: 403,
  not_member: 403,
  suspended: 403,
  not_friends: 403,
  not_found: 404,
  slot_taken: 409,
  price_changed: 409,
  already_member: 409,
  withdrawn: 409,
  day_closed: 409,
  money_changed: 409,
  booking_changed: 409,
  too_large: 413,
  booking_limit: 422,
  place_limit: 422,
  slot_unavailable: 422,
  too_early: 422,
  too_late: 422,
  too_much: 422,
  not_cancelled: 422,
  match_full: 422,
  match_closed: 422,
  pitch_limit: 422,
  key_reused: 422,
  app_too_old: 426,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export interface RefusalBody {
  code: RefusalCode;
  message: string;
  /** For `invalid_input`: what is wrong, by field name. */
  fields?: Record<string, string>;
  /** For `price_changed`: the slot as it is now. */
  priceCents?: number;
  currency?: string;
  endAt?: string;
  /** For the desk's `slot_taken`: what is not free. */
  clashes?: { pitchId: string; localDate: string }[];
  /** For `booking_changed` on extending: the end and the pitches of the series as they are now. */
  until?: string;
  pitchIds?: string[];
}
