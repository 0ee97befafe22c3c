// A match with its booking and its people, in one query however many matches and players there are.
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Match } from '../../src/types/api/matches';
import { sessionColumns } from '../bookings/view';
import { statement, type Db } from '../db/database';
import { epochMs, packedRow } from '../db/packed';
import { bookings, centres, matches, pitches } from '../db/schema';
import { openInvites, roster, waiters } from './people';

const isRepeated = sql`matches.run_id is not null and exists (
  select from matches later
  where later.run_id = matches.run_id and later.end_at > matches.end_at and later.cancelled_at is null)`;

function packedMatch(searchedInvites?: SQL) {
  const invites = openInvites(searchedInvites ?? sql`true`);
  return packedRow(
    {
      id: matches.id,
      bookingId: matches.bookingId,
      organiserId: matches.organiserId,
      level: matches.level,
      listed: matches.listed,
      capacity: matches.capacity,
      occupied: matches.occupied,
      shareCode: matches.shareCode,
      cancelledBy: matches.cancelledBy,
      cancelReason: bookings.cancelReason,
      bookerId: bookings.userId,
      runId: matches.runId,
      isRepeated: searchedInvites ? sql`false` : isRepeated,
      kickOffPriceCents: matches.kickOffPriceCents,
      ...sessionColumns,
      startAt: epochMs(bookings.startAt),
      endAt: epochMs(bookings.endAt),
      roster,
      waiters,
      invites,
    },
    (row) => ({
      id: row.id,
      bookingId: row.bookingId,
      organiserId: row.organiserId,
      level: row.level as Match['level'],
      listed: row.listed === 'true',
      capacity: Number(row.capacity),
      occupied: Number(row.occupied),
      shareCode: row.shareCode,
      cancelledBy: (row.cancelledBy || null) as NonNullable<Match['cancelledBy']> | null,
      cancelReason: row.cancelReason || null,
      bookerId: row.bookerId || null,
      runId: row.runId || null,
      isRepeated: row.isRepeated === 'true',
      kickOffPriceCents: row.kickOffPriceCents ? Number(row.kickOffPriceCents) : null,
      centreId: row.centreId,
      centreName: row.centreName,
      addressText: row.addressText,
      timezone: row.timezone,
      pitchId: row.pitchId,
      pitchName: row.pitchName,
      startAt: new Date(Number(row.startAt)),
      endAt: new Date(Number(row.endAt)),
      priceCents: Number(row.priceCents),
      currency: row.currency,
      roster: roster.unpack(row.roster),
      waiters: waiters.unpack(row.waiters),
      invites: invites.unpack(row.invites),
    }),
  );
}

/** A search reads only some invites, and looks for no later match. */
export const selectMatches = (db: Db, searchedInvites?: SQL) =>
  db
    .select({ match: packedMatch(searchedInvites) })
    .from(matches)
    .innerJoin(bookings, eq(bookings.id, matches.bookingId))
    .innerJoin(centres, eq(centres.id, bookings.centreId))
    .innerJoin(pitches, eq(pitches.id, bookings.pitchId));

export type MatchRow = Awaited<ReturnType<typeof selectMatches>>[number]['match'];

/** A `statement` that is built on `selectMatches`. */
export function matchStatement(...definition: Parameters<typeof statement<{ match: MatchRow }[]>>) {
  const select = statement(...definition);
  return async (db: Db, values: Record<string, unknown>) =>
    (await select(db, values)).map(({ match }) => match);
}
