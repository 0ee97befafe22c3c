export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

export const PITCH_FORMATS = ['5v5', '6v6'] as const;
export type PitchFormat = (typeof PITCH_FORMATS)[number];
export const PLACES_BY_FORMAT: Record<PitchFormat, number> = { '5v5': 10, '6v6': 12 };

export const BOOKING_STATUSES = ['confirmed', 'cancelled_by_user', 'cancelled_by_centre'] as const;

export const NOTIFICATION_TYPES = [
  'player_joined',
  'player_left',
  'player_removed',
  'booking_cancelled',
  'match_cancelled',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const DISPLAY_NAME_LENGTH = { min: 2, max: 30 };
export const CENTRE_NAME_LENGTH = { min: 2, max: 60 };
export const ADDRESS_LENGTH = { min: 2, max: 200 };
export const PITCH_NAME_LENGTH = { min: 1, max: 30 };
export const REASON_LENGTH = { min: 1, max: 200 };
export const MAX_EMAIL_LENGTH = 254;

export const CODE_DIGITS = 6;
export const CODE_LIFETIME_MINUTES = 10;

export const SLOT_MINUTES = { min: 15, max: 240, usual: 60 };
export const MAX_PRICE_CENTS = 100_000_000;
export const BOOKABLE_DAYS = 14;
export const MAX_FUTURE_BOOKINGS = 3;
export const CANCEL_NOTICE_HOURS = 24;
export const MAX_GUESTS = 4;
export const MAX_UNREAD_COUNT = 99;
