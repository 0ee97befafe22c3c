import type { Centre } from '../../types/api/centres';
import { Notice } from '../primitives/Notice';

/** Tells staff why players cannot find their centre. */
export function UnlistedNotice({ centre }: { centre: Centre | undefined }) {
  if (!centre || centre.isListed) return null;
  const message = centre.hidden
    ? 'This centre is hidden: players cannot find or book it. Show it again in Hours and details.'
    : 'Players will see this centre once it has an open pitch.';
  return <Notice tone="warning" message={message} />;
}
