import { endpoints, type Credentials, type Permission } from '@tiltwatch/contracts';
import { createStore } from 'zustand/vanilla';
import { logError, runInBackground } from './appLog';
import { sendRequest } from './httpTransport';
import { hasErrorStatus, RequestError } from './requestError';
import {
  deleteSession,
  readServerUrl,
  readSession,
  writeSession,
  type Session,
} from './sessionStorage';

export type { Session };

interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** Incremented at each sign-in and sign-out, so that a reply to an earlier account is detected. */
  generation: number;
  rememberedServerUrl: string;
  /** The server ended the last session: the user did not ask to sign out. */
  wasEndedByServer: boolean;
}

export const sessionStore = createStore<SessionState>(() => ({
  isRestored: false,
  session: null,
  generation: 0,
  rememberedServerUrl: '',
  wasEndedByServer: false,
}));

let pendingRefresh: Promise<void> | null = null;

function switchAccount(session: Session | null, wasEndedByServer = false): void {
  pendingRefresh = null;
  sessionStore.setState((state) => ({
    session,
    wasEndedByServer,
    generation: state.generation + 1,
    rememberedServerUrl: session?.serverUrl ?? state.rememberedServerUrl,
  }));
}

async function endSession(wasEndedByServer: boolean): Promise<void> {
  switchAccount(null, wasEndedByServer);
  await deleteSession().catch((error: unknown) => logError('Deleting the session', error));
}

export function requireSession(): Session {
  const { session } = sessionStore.getState();
  if (!session) throw new RequestError('cancelled');
  return session;
}

/** Returns a function that throws `cancelled` once the current account has signed out. */
export function createAccountGuard(): () => void {
  const { generation } = sessionStore.getState();
  return () => {
    if (sessionStore.getState().generation !== generation) throw new RequestError('cancelled');
  };
}

export async function restoreSession(): Promise<void> {
  try {
    sessionStore.setState({ rememberedServerUrl: await readServerUrl() });
    switchAccount(await readSession());
  } finally {
    sessionStore.setState({ isRestored: true });
  }
}

export async function signIn(serverUrl: string, credentials: Credentials): Promise<void> {
  // The password goes only to an address that answers as a Tiltwatch server.
  await sendRequest({ serverUrl }, endpoints.getHealth, {});
  const login = await sendRequest({ serverUrl }, endpoints.logIn, { body: credentials });
  const vmsSession = await sendRequest({ serverUrl }, endpoints.createVmsSession, { body: login });
  const session = { ...vmsSession, serverUrl };
  await writeSession(session);
  switchAccount(session);
}

/** Works offline too. The server's copy of the session then expires by itself. */
export async function signOut(): Promise<void> {
  runInBackground('Logging out', sendRequest(requireSession(), endpoints.logOut, {}));
  await endSession(false);
}

async function replaceToken(session: Session): Promise<void> {
  const checkAccount = createAccountGuard();
  try {
    const vmsSession = await sendRequest(session, endpoints.refreshSession, {}).finally(
      checkAccount,
    );
    // The old token is revoked once the new one is used, so the new one is stored first.
    await writeSession({ ...session, ...vmsSession }).finally(checkAccount);
    sessionStore.setState({ session: { ...session, ...vmsSession } });
  } catch (error) {
    if (hasErrorStatus(error, 401, 403)) await endSession(true);
    throw error;
  }
}

/** All calls that sent `rejectedToken` share one refresh. Only a 401 or 403 signs the user out. */
export async function refreshSession(rejectedToken: string): Promise<void> {
  const session = requireSession();
  if (session.vmsToken !== rejectedToken) return;
  pendingRefresh ??= replaceToken(session).finally(() => {
    pendingRefresh = null;
  });
  await pendingRefresh;
}

export function updatePermissions(permissions: Permission[]): void {
  const session = requireSession();
  if (session.permissions.join() === permissions.join()) return;
  sessionStore.setState({ session: { ...session, permissions } });
  // A refresh stores the permissions itself, with a newer token than this one.
  if (!pendingRefresh)
    runInBackground('Storing permissions', writeSession({ ...session, permissions }));
}
