import type { PitchChanges } from '../../src/types/api/centres';
import type { Me } from '../../src/types/api/users';
import { updatePitch } from '../centres/pitches';
import { fitMatchesTo } from '../matches/follow-booking';
import type { Write } from '../writes/write';

export async function changePitch(w: Write, user: Me, id: string, changes: PitchChanges) {
  const pitch = await updatePitch(w, user, id, changes);
  if (changes.format) await fitMatchesTo(w, id);
  return pitch;
}
