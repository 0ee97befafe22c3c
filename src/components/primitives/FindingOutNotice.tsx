import type { PendingWrite } from '../../contexts/session/session';
import { useUnknownWrite } from '../../contexts/writes/pendingWrites';
import { Notice } from './Notice';

export const findingOutMessage = ({ what }: PendingWrite) =>
  `No reply yet. ${what} may have gone through. You will be told as soon as the server answers.`;

/** For a dialog, which covers the screen's own banner. */
export function FindingOutNotice() {
  const unknown = useUnknownWrite();
  return unknown && <Notice tone="warning" icon="info" message={findingOutMessage(unknown)} />;
}
