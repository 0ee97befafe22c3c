import type { IconName } from '../../components/primitives/Icon';
import { Notice } from '../../components/primitives/Notice';
import type { Times } from '../../types/api/common';
import { formatKickOff } from '../../types/wording/phrases';

/** A regular may hold a year of bookings. */
const MOST_LISTED = 8;

export const nameGame = (game: Times & { centreName: string }) =>
  `${formatKickOff(game)} at ${game.centreName}`;

interface Props {
  icon: IconName;
  messages: string[];
  describeRest(count: number): string;
}

/** The first few in full, and a count of the rest. */
export function Warnings({ icon, messages, describeRest }: Props) {
  const unlisted = messages.length - MOST_LISTED;
  const shown = unlisted > 0 ? [...messages.slice(0, MOST_LISTED), describeRest(unlisted)] : messages;
  return shown.map((message, index) => <Notice key={index} tone="warning" icon={icon} message={message} />);
}
