import { createContext, useContext } from 'react';
import type { Session } from '../services/session';

/** The signed-in screens read the session from here, so that it is never null while they render. */
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession() was called outside SessionContext');
  return session;
}

export function useCanManage(): boolean {
  return useSession().permissions.includes('manage');
}
