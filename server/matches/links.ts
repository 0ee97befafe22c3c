import { eq, sql } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { checkAllowances, networkOf, spendAllowances } from '../auth/allowances';
import { statement } from '../db/database';
import { matches } from '../db/schema';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { selectMatches, toMatch } from './view';

const WRONG_LINKS_PER_USER_HOUR = 20;
const WRONG_LINKS_PER_IP_HOUR = 200;

const selectByShareCode = statement('select_match_by_code', (db) =>
  selectMatches(db).where(eq(matches.shareCode, sql.placeholder('shareCode'))),
);

/** Wrong codes are counted. Past the limit a right one is refused too, or guessing would still pay. */
export async function findByShareCode(services: Services, user: Me, ip: string, shareCode: string) {
  const { db } = services.database;
  const message = 'Too many match links that do not exist were tried. Try again in an hour.';
  const allowances = [
    { subject: `link by ${user.id}`, perHour: WRONG_LINKS_PER_USER_HOUR, message },
    { subject: `link from ${networkOf(ip)}`, perHour: WRONG_LINKS_PER_IP_HOUR, message },
  ];
  await checkAllowances(db, allowances, services.now());
  const [match] = await selectByShareCode(db, { shareCode });
  if (!match) await spendAllowances(services, allowances);
  return match;
}

export async function openLink(services: Services, user: Me, ip: string, shareCode: string) {
  const match = await findByShareCode(services, user, ip, shareCode);
  if (!match) throw new Refusal('not_found', 'No match has this link. Check that you have all of it.');
  return toMatch(services, user, match);
}
