import { create } from 'zustand';
import { useSession } from '../session/session';

export const useToast = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

export const showToast = (message: string) => useToast.setState({ toast: { message } });
export const hideToast = () => useToast.setState({ toast: null });

useSession.subscribe((session, before) => {
  if (session.authId !== before.authId) hideToast();
});
