// Whom a block or a removal keeps out of a match, as SQL over `matches`. Searches, invites and notifications all ask.
import { sql, type SQLWrapper } from 'drizzle-orm';
import { apartFrom } from './blocked-players';

/** For a user who has no place in it. A removal holds for their whole mailbox, unless they are its booker. */
export const isRemoved = (userId: SQLWrapper) => sql`(matches.removed_mailboxes <> '{}'
  and (select mailbox_hash from users account where account.id = ${userId}) = any(matches.removed_mailboxes)
  and ${userId} is distinct from (select user_id from bookings own where own.id = matches.booking_id))`;

/** It is on and has a free place, which the user would be allowed to take. */
export const hasPlaceFor = (
  userId: SQLWrapper,
) => sql`(matches.cancelled_at is null and matches.occupied < matches.capacity
  and matches.organiser_id not in ${apartFrom(userId)} and not ${isRemoved(userId)})`;
