export const REMINDER_HOURS = 3;
/** How long before free cancellation ends an organiser hears that places are still free. */
export const SHORT_NOTICE_HOURS = 2;

export const MAX_AVAILABILITIES = 20;
export const MAX_AVAILABILITY_CENTRES = 10;

/** How long a game stays in the calendar feed after its end. */
export const CALENDAR_PAST_DAYS = 90;

/** How many notifications, each with its push and email, one mailbox can cause to another player. */
export const NOTICES_PER_HOUR = 6;
/** From this long before kick-off, leaving a match has a ration of its own, which nothing else uses up. */
export const LATE_DROP_OUT_HOURS = 3;
/** After so many of its own cancellations, a mailbox cannot book. */
export const CANCELS_PER_HOUR = 10;
