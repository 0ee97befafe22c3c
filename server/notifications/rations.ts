// One mailbox can cause a player only a few notifications an hour, and so only a few pushes and emails.
// The rest are held, the latest of each matter alone, until `held.ts` releases those that are still true.
import type { NotificationType } from '../../src/types/api/notifications';
import { LATE_DROP_OUT_HOURS } from '../../src/types/rules/alerts';
import { mailboxOf } from '../auth/address';
import { fingerprintOf } from '../auth/allowances';
import { HOUR_MS } from '../time';
import type { Write } from '../writes/write';
import { changesPlans } from './relevance';

interface About {
  userId: string;
  type: NotificationType;
  bookingId?: string | null;
  playerId?: string | null;
  startAt?: Date;
}

/**
 * The reader sets the pace of the others. A change of plans is the centre's doing or follows their own join,
 * and a thread tells them once until they have read it.
 */
const isRationed = (type: NotificationType) => !changesPlans(type) && type !== 'chat_message';

/** Held for an hour, it could come too late to fill the place, or never. */
const isLateDropOut = ({ type, startAt }: About, now: Date) =>
  type === 'player_left' && startAt && startAt.getTime() - now.getTime() <= LATE_DROP_OUT_HOURS * HOUR_MS;

/** What a notification is counted against, if anything. It names neither of the two. */
export function rationOf({ actor, now }: Write, about: About) {
  const { userId, type, bookingId } = about;
  if (!actor || actor.id === userId || !isRationed(type)) return null;
  const mailbox = mailboxOf(actor.email);
  const kind = isLateDropOut(about, now()) ? `drop-outs of ${bookingId}` : 'notices';
  return fingerprintOf(`${kind} from ${mailbox} to ${userId}`);
}

const OF_A_PLACE: NotificationType[] = ['player_joined', 'player_left', 'guests_changed'];

/** Of two with one matter, the later says all. It goes by the booking, which outlasts a match that is made again. */
export function matterOf({ type, bookingId, playerId }: About) {
  if (OF_A_PLACE.includes(type)) return `place ${bookingId} ${playerId}`;
  return `${type === 'invite_cancelled' ? 'invite' : type} ${bookingId ?? playerId}`;
}

/** For what a centre does: nothing that follows from it is held. */
export const asCentre = (w: Write): Write => ({ ...w, actor: undefined });
