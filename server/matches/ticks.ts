import { and, eq } from 'drizzle-orm';
import type { Tick } from '../../src/types/api/matches';
import type { Me } from '../../src/types/api/users';
import { requirePayable } from '../centres/pitches';
import { matchPlayers } from '../db/schema';
import { toUser } from '../live/hints';
import { invalidField, notFound } from '../refusal';
import type { Write } from '../writes/write';
import { asOrganiser } from './organise';
import { accountsOf, type Account } from './shares';
import { readMatch } from './view';

function tickedAfter(account: Account, { isPaid, tickedCents }: Tick, currency: string) {
  if (!isPaid) return 0;
  if (tickedCents === undefined) return account.tickedCents + Math.max(0, account.dueCents);
  requirePayable(tickedCents, currency, 'tickedCents');
  if (tickedCents < -account.paidAtCentreCents - account.frontedCents)
    throw invalidField('tickedCents', `That gives ${account.displayName} back more than they paid.`);
  return tickedCents;
}

/** The organiser's own note of money between players. It never enters the centre's takings. */
export const tickPlayer = (w: Write, user: Me, id: string, playerId: string, tick: Tick) =>
  asOrganiser(w, user, id, async (match) => {
    const account = accountsOf(match).find(({ userId }) => userId === playerId);
    if (!account) throw notFound('player');
    await w.tx
      .update(matchPlayers)
      .set({ tickedCents: tickedAfter(account, tick, match.currency) })
      .where(and(eq(matchPlayers.matchId, id), eq(matchPlayers.userId, playerId)));
    w.hint([toUser(user.id), toUser(playerId)], { topic: 'match', id }, { topic: 'my-matches' });
    return readMatch(w.tx, id);
  });
