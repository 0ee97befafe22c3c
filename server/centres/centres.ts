import { and, eq, gt } from 'drizzle-orm';
import type { Centre, CentreChanges, NewCentre } from '../../src/types/api/centres';
import type { Me } from '../../src/types/api/users';
import { CURRENCY_PROBLEM, TIME_ZONE_PROBLEM } from '../../src/types/readers';
import { requireStaffOf } from '../auth/roles';
import { isConfirmed } from '../bookings/view';
import { type Db } from '../db/database';
import { newId } from '../db/ids';
import { bookings, centres, pitches } from '../db/schema';
import { found, invalidField } from '../refusal';
import type { Services } from '../services';
import { knownTimeZone } from '../time';

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

export const hasCentre = async (db: Db, id: string) => (await db.$count(centres, eq(centres.id, id))) > 0;

export async function lockCentre(tx: Db, id: string) {
  const [centre] = await tx.select().from(centres).where(eq(centres.id, id)).for('no key update');
  return found(centre, 'centre');
}

function checked(centre: Omit<Centre, 'isListed'>): Centre {
  const timezone = knownTimeZone(centre.timezone);
  if (!timezone) throw invalidField('timezone', TIME_ZONE_PROBLEM);
  if (!CURRENCIES.has(centre.currency)) throw invalidField('currency', CURRENCY_PROBLEM);
  return { ...centre, timezone, isListed: true };
}

export async function createCentre({ database, now }: Services, fields: NewCentre) {
  const centre = checked({ id: newId(now()), ...fields });
  await database.db.insert(centres).values(centre);
  return centre;
}

export function updateCentre({ database, now }: Services, user: Me, id: string, changes: CentreChanges) {
  requireStaffOf(user, id);
  return database.transaction(async (tx) => {
    const before = await lockCentre(tx, id);
    const after = checked({ ...before, ...changes });
    // Bookings lock their pitch, so none can slip in under the old hours or zone.
    await tx
      .select({ id: pitches.id })
      .from(pitches)
      .where(eq(pitches.centreId, id))
      .orderBy(pitches.id)
      .for('no key update');

    if (after.timezone !== before.timezone) {
      const upcoming = await tx.$count(
        bookings,
        and(eq(bookings.centreId, id), isConfirmed, gt(bookings.endAt, now())),
      );
      if (upcoming > 0)
        throw invalidField('timezone', 'The time zone cannot change while the centre has future bookings.');
    }
    await tx.update(centres).set(after).where(eq(centres.id, id));
    return after;
  });
}
