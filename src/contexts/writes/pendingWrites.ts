import { useSession, type PendingWrite } from '../session/session';

/** The oldest first. */
const all = () => useSession.getState().pendingWrites;

function mark(marks: Partial<PendingWrite>, isMeant: (write: PendingWrite, index: number) => boolean) {
  if (all().some(isMeant))
    useSession.setState({
      pendingWrites: all().map((write, index) => (isMeant(write, index) ? { ...write, ...marks } : write)),
    });
}

export const notePending = (write: PendingWrite) => useSession.setState({ pendingWrites: [...all(), write] });

export const noteUnknown = ({ key }: PendingWrite) => mark({ isUnknown: true }, (write) => write.key === key);

export function overtakeEarlier({ key }: PendingWrite, isSame: (earlier: PendingWrite) => boolean) {
  const place = all().findIndex((write) => write.key === key);
  mark({ isOvertaken: true }, (write, index) => index < place && isSame(write));
}

export const isOvertaken = ({ key }: PendingWrite) =>
  all().some((write) => write.key === key && write.isOvertaken);

export const forgetPending = ({ key }: PendingWrite) =>
  useSession.setState({ pendingWrites: all().filter((write) => write.key !== key) });

/** The oldest write whose reply was lost and whose outcome is not known yet. */
export const useUnknownWrite = () =>
  useSession(({ pendingWrites }) => pendingWrites.find(({ isUnknown }) => isUnknown));
