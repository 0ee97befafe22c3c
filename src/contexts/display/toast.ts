import { create } from 'zustand';
import { toFailure } from '../../types/app/failure';
import { useSession } from '../session/session';

export const useToast = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

export const showToast = (message: string) => useToast.setState({ toast: { message } });
export const hideToast = () => useToast.setState({ toast: null });

/** Shows why a write failed and fails in turn. One that was abandoned has told its own outcome. */
export function toastFailure(error: unknown): never {
  const { code, message } = toFailure(error);
  if (code !== 'abandoned') showToast(message);
  throw error;
}

useSession.subscribe((session, before) => {
  if (session.authId !== before.authId) hideToast();
});
