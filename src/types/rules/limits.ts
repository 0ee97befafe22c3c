export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

export const PITCH_FORMATS = ['5v5', '6v6'] as const;
type PitchFormat = (typeof PITCH_FORMATS)[number];
export const PLACES_BY_FORMAT: Record<PitchFormat, number> = { '5v5': 10, '6v6': 12 };

export const BOOKING_STATUSES = ['confirmed', 'cancelled_by_user', 'cancelled_by_centre'] as const;

export const DELETED_PLAYER = 'Deleted player';

export const DISPLAY_NAME_LENGTH = { min: 2, max: 30 };
export const CENTRE_NAME_LENGTH = { min: 2, max: 60 };
export const ADDRESS_LENGTH = { min: 2, max: 200 };
export const PITCH_NAME_LENGTH = { min: 1, max: 30 };
export const REASON_LENGTH = { min: 1, max: 200 };
export const CENTRE_INFO_LENGTH = { min: 1, max: 500 };
export const PHONE_DIGITS = { min: 4, max: 15 };
export const MAX_EMAIL_LENGTH = 254;

export const CODE_DIGITS = 6;
/** For an address whose codes have been guessed at. */
export const LONG_CODE_DIGITS = 12;
/** The header in which `POST /auth/code` says how long the mailed code is. */
export const CODE_DIGITS_HEADER = 'code-digits';
export const CODE_LIFETIME_MINUTES = 10;

export const SLOT_MINUTES = { min: 15, max: 240, usual: 60 };
export const MAX_BOOKING_MINUTES = 12 * 60;
export const MAX_PRICE_CENTS = 100_000_000_000;
export const MAX_PITCHES = 40;
export const MAX_CANCELLED_BY_BLACKOUT = 100;
export const BOOKABLE_DAYS = 14;
export const MAX_FUTURE_BOOKINGS = 3;
export const CANCEL_NOTICE_HOURS = 24;
export const MAX_GUESTS = 4;
export const JOINS_PER_MATCH_HOUR = 5;
export const SHARE_CODE_LENGTH = 10;
export const DAILY_LIMITS = { friendRequests: 50, invites: 100, complaints: 20 };
export const PHOTOS_PER_HOUR = 30;
export const QUIET_DAYS_AFTER_DECLINE = 30;
export const PHOTO = { maxBytes: 5 * 1024 * 1024, maxPixels: 50_000_000, side: 800, smallSide: 128 };
export const MESSAGE_LENGTH = { min: 1, max: 1000 };
export const MESSAGES_PER_MINUTE = 30;
/** The text of each message whose sender has deleted their account. */
export const ERASED_MESSAGE = 'Message removed';
export const THREAD_DAYS_AFTER_MATCH = 7;
export const MAX_UNREAD_COUNT = 99;

/** Why someone who holds that many upcoming bookings can book no more, if so. */
export const problemAtBookingLimit = (count: number) =>
  count >= MAX_FUTURE_BOOKINGS
    ? `You can hold at most ${MAX_FUTURE_BOOKINGS} upcoming bookings. Play or cancel one before you book another.`
    : undefined;
