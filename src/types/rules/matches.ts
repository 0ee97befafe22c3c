import { optional, textReader } from './readers';

/** Until this long before kick-off, a freed place goes to the waiting list unasked. */
export const WAITING_CUTOFF_HOURS = 3;
export const MAX_WAITING_PARTIES = 30;
/** The coming places and waits that one mailbox can hold on other people's bookings. */
export const MAX_COMING_PLACES = 12;
const GUEST_NAME_LENGTH = { min: 1, max: 30 };

export const readGuestName = optional(textReader('the guest’s name', GUEST_NAME_LENGTH));
