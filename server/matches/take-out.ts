import { inArray } from 'drizzle-orm';
import { matchWaiters } from '../db/schema';
import type { Write } from '../writes/write';
import { inDraft } from './draft';
import { changeOrganiser, readShutOut } from './hand-over';
import { abandonMatches } from './organise';
import { dropWaiters, giveUpPlace } from './place-steps';
import { memberIdsOf, readMatches, type MatchRow } from './view';

/** A match returns to its booker, or if they have left, goes to whoever has been in it longest. */
function heirOf(match: MatchRow, going: Set<string>) {
  const staying = memberIdsOf(match).filter((userId) => !going.has(userId));
  return staying.find((userId) => userId === match.bookerId) ?? staying[0];
}

/**
 * Takes locked accounts out of their locked, coming matches and off every waiting list.
 * A match that one of them organises passes on, and with nobody else in it, is called off.
 */
export async function takeOutOfMatches(w: Write, userIds: string[], matchIds: string[]) {
  const going = new Set(userIds);
  const live = (await readMatches(w.tx, matchIds)).filter(({ cancelledBy }) => !cancelledBy);
  const plans = live.map((match) => ({
    match,
    organiserId: going.has(match.organiserId) ? heirOf(match, going) : match.organiserId,
  }));
  const kept = plans.flatMap(({ match, organiserId }) => (organiserId ? { match, organiserId } : []));
  const isShutOut = await readShutOut(
    w.tx,
    kept.filter(({ match, organiserId }) => organiserId !== match.organiserId),
  );

  await inDraft(w, (draft) => {
    for (const { match, organiserId } of kept) {
      let after = dropWaiters(draft, match, userIds);
      if (organiserId !== match.organiserId) after = changeOrganiser(draft, after, organiserId, isShutOut);
      for (const entry of match.roster)
        if (going.has(entry.userId) && entry.status === 'joined') after = giveUpPlace(draft, after, entry);
    }
  });
  // What is left are lists that have closed, which nobody sees.
  await w.tx.delete(matchWaiters).where(inArray(matchWaiters.userId, userIds));
  await abandonMatches(
    w,
    plans.flatMap(({ match, organiserId }) => (organiserId ? [] : match.id)),
  );
}
