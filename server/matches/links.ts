import { eq } from 'drizzle-orm';
import { MatchPreview } from '../../src/types/api/preview';
import type { Me } from '../../src/types/api/users';
import { checkAllowances, networkOf, spendAllowances } from '../auth/allowances';
import { placeholder, statement, type Db } from '../db/database';
import { matches } from '../db/schema';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { showMatch } from './access';
import { selectMatches } from './row';
import { toMatch } from './view';

const WRONG_LINKS_AN_HOUR = { bystander: 3, user: 20, network: 200, signedOut: 20 };
const message = 'Too many match links that do not exist were tried. Try again in an hour.';

const NOBODY = { id: '', email: '', role: 'player' } as Me;

const noSuchLink = () =>
  new Refusal('not_found', 'No match has this link. Check that you have all of it, or ask for the newest.');

const hasShareCode = eq(matches.shareCode, placeholder('shareCode'));
const selectByShareCode = statement<{ shareCode: string }>('select_match_by_code')((db) =>
  selectMatches(db).where(hasShareCode),
);
const selectIdByShareCode = statement<{ shareCode: string }>('select_match_id_by_code')((db) =>
  db.select({ id: matches.id }).from(matches).where(hasShareCode),
);

/**
 * Wrong codes are counted. Past the limit a right one is refused too, or guessing would still pay.
 * A network's limit binds only the users on it who have guessed, so it never stops a bystander.
 */
const lookUpWith =
  <Row>(select: (db: Db, values: { shareCode: string }) => Promise<Row[]>) =>
  async (services: Services, user: Me, ip: string, shareCode: string) => {
    const { db } = services.database;
    const byUser = { subject: `link by ${user.id}`, limit: WRONG_LINKS_AN_HOUR.user, message };
    const byNetwork = {
      subject: `link from ${networkOf(ip)}`,
      limit: WRONG_LINKS_AN_HOUR.network,
      message,
    };
    await checkAllowances(db, [{ ...byUser, limit: WRONG_LINKS_AN_HOUR.bystander }], services.now()).catch(
      () => checkAllowances(db, [byUser, byNetwork], services.now()),
    );
    const [match] = await select(db, { shareCode });
    if (!match) await spendAllowances(services, [byUser, { ...byNetwork, limit: Infinity }]);
    return match;
  };

export const countWrongLink = lookUpWith(selectIdByShareCode);
const findByShareCode = lookUpWith(selectByShareCode);

export async function openLink(services: Services, user: Me, ip: string, shareCode: string) {
  const match = await findByShareCode(services, user, ip, shareCode);
  if (!match) throw noSuchLink();
  return showMatch(services, user, match, shareCode);
}

/** For someone who is not signed in. A network that has guessed too often loses only the preview. */
export async function previewLink(services: Services, ip: string, shareCode: string) {
  const { db } = services.database;
  const guesses = [
    { subject: `preview from ${networkOf(ip)}`, limit: WRONG_LINKS_AN_HOUR.signedOut, message },
  ];
  await checkAllowances(db, guesses, services.now());
  const [match] = await selectByShareCode(db, { shareCode });
  if (!match) {
    await spendAllowances(services, guesses);
    throw noSuchLink();
  }
  // The schema keeps only what it names.
  return MatchPreview.parse(toMatch(services, NOBODY, match));
}
