import type { PitchChanges } from '../../src/types/api/centres';
import type { Me } from '../../src/types/api/users';
import { updatePitch } from '../centres/pitches';
import { lockFutureMatchesOn } from '../matches/locks';
import { fitToPitch } from '../matches/places';
import { readMatch } from '../matches/view';
import type { Write } from '../writes/write';

/** The coming matches on a pitch have as many places as its format. */
export async function changePitch(w: Write, user: Me, id: string, changes: PitchChanges) {
  const pitch = await updatePitch(w, user, id, changes);
  if (changes.format)
    for (const match of await lockFutureMatchesOn(w.tx, id, w.now()))
      await fitToPitch(w, await readMatch(w.tx, match.id));
  return pitch;
}
