import { useSession, type PendingWrite } from '../session/session';

const others = (key: string) => useSession.getState().pendingWrites.filter((write) => write.key !== key);

export const notePending = (write: PendingWrite) =>
  useSession.setState({ pendingWrites: [...others(write.key), write] });

export const forgetPending = ({ key }: PendingWrite) => useSession.setState({ pendingWrites: others(key) });

/** The oldest write whose reply was lost and whose outcome is not known yet. */
export const useUnknownWrite = () =>
  useSession(({ pendingWrites }) => pendingWrites.find(({ isUnknown }) => isUnknown));
