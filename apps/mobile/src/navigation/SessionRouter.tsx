import { useStore } from 'zustand';
import { SessionContext } from '../hooks/useSession';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { accountStore } from '../services/accountLifecycle';
import { sessionStore } from '../services/session';
import { MainStack } from './MainStack';

/** Shows nothing until storage has been read, so that no screen flashes before the right one. */
export function SessionRouter() {
  const { isRestored, session } = useStore(sessionStore);
  const isAccountReady = useStore(accountStore, (state) => state.isReady);

  if (!session) return isRestored ? <SignInScreen /> : null;
  return <SessionContext value={session}>{isAccountReady && <MainStack />}</SessionContext>;
}
