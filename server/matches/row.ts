// A match with its booking and its people, in one query however many matches and players there are.
import { eq, sql, type SQL } from 'drizzle-orm';
import { sessionColumns } from '../bookings/view';
import type { Db } from '../db/database';
import { bookings, centres, matches, pitches } from '../db/schema';
import { openInvites, roster, waiters } from './people';

const isRepeated = sql<boolean>`matches.run_id is not null and exists (
  select from matches later
  where later.run_id = matches.run_id and later.end_at > matches.end_at and later.cancelled_at is null)`;

/** A search reads only some invites, and looks for no later match. */
export const selectMatches = (db: Db, searchedInvites?: SQL) =>
  db
    .select({
      id: matches.id,
      bookingId: matches.bookingId,
      organiserId: matches.organiserId,
      level: matches.level,
      listed: matches.listed,
      capacity: matches.capacity,
      pitchFormat: pitches.format,
      occupied: matches.occupied,
      shareCode: matches.shareCode,
      cancelledBy: matches.cancelledBy,
      cancelReason: bookings.cancelReason,
      bookerId: bookings.userId,
      bookingPaidCents: bookings.paidCents,
      bookingDueCents: bookings.dueCents,
      isBookingCancelled: sql<boolean>`${bookings.status} <> 'confirmed'`,
      runId: matches.runId,
      removedMailboxes: matches.removedMailboxes,
      isRepeated: searchedInvites ? sql<boolean>`false` : isRepeated,
      ...sessionColumns,
      roster,
      waiters,
      invites: openInvites(searchedInvites ?? sql`true`),
    })
    .from(matches)
    .innerJoin(bookings, eq(bookings.id, matches.bookingId))
    .innerJoin(centres, eq(centres.id, bookings.centreId))
    .innerJoin(pitches, eq(pitches.id, bookings.pitchId));

export type MatchRow = Awaited<ReturnType<typeof selectMatches>>[number];
