import type { PendingWrite } from '../../contexts/session/session';
import { nameOf } from '../../contexts/writes/outcomes';
import { useUnknownWrite } from '../../contexts/writes/pendingWrites';
import { Notice } from './Notice';

export const findingOutMessage = (write: PendingWrite) =>
  `${nameOf(write)} may have gone through. You will be told as soon as the server can say.`;

/** For a dialog, which covers the screen's own banner. */
export function FindingOutNotice() {
  const unknown = useUnknownWrite();
  return unknown && <Notice tone="warning" icon="info" message={findingOutMessage(unknown)} />;
}
