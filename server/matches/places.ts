// The steps of place-steps.ts for one locked match, saved at once. Each returns the match as it is afterwards.
import { Refusal } from '../refusal';
import type { Write } from '../writes/write';
import { inDraft, type Draft } from './draft';
import type { RosterEntry } from './people';
import * as steps from './place-steps';
import { readMatch, type MatchRow } from './view';

export function requireNotStarted(match: MatchRow, now: Date) {
  if (match.cancelledBy) throw new Refusal('match_closed', 'This match was cancelled.');
  if (match.endAt <= now) throw new Refusal('match_closed', 'This match has been played.');
  if (match.startAt <= now) throw new Refusal('match_closed', 'This match has already kicked off.');
}

const saved =
  <Rest extends unknown[]>(step: (draft: Draft, match: MatchRow, ...rest: Rest) => MatchRow) =>
  async (w: Write, match: MatchRow, ...rest: Rest) => {
    const { after, hasAdmittedWaiters } = await inDraft(w, (draft) => ({
      after: step(draft, match, ...rest),
      hasAdmittedWaiters: draft.notices.some(({ type }) => type === 'waitlist_joined'),
    }));
    return hasAdmittedWaiters ? readMatch(w.tx, match.id) : after;
  };

export const admit = saved(steps.admit);
export const admitWaiters = saved(steps.admitWaiters);
export const dropWaiters = saved(steps.dropWaiters);
export const changePlace = saved(steps.changePlace);

export async function giveUpPlace(w: Write, match: MatchRow, entry: RosterEntry) {
  await inDraft(w, (draft) => steps.giveUpPlace(draft, match, entry));
}

/** Takes these accounts off the waiting lists of any number of locked matches. */
export async function endWaits(w: Write, held: MatchRow[], userIds: string[]) {
  await inDraft(w, (draft) => held.map((match) => steps.dropWaiters(draft, match, userIds)));
}
