import NetInfo from '@react-native-community/netinfo';
import { endpoints } from '@tiltwatch/contracts';
import { createStore } from 'zustand/vanilla';
import { sendRequest } from './httpTransport';
import { sessionStore } from './session';

const PROBE_TIMEOUT_MS = 4000;
const PROBE_INTERVAL_MS = 2000;

// By default NetInfo polls a third party's address. A site network needs no internet anyway.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Offline means that the user's own server does not answer. */
export const connectivityStore = createStore(() => ({ isOffline: false }));

let pendingProbe: Promise<void> | null = null;
let probeTimer: ReturnType<typeof setTimeout> | undefined;

export function setOffline(isOffline: boolean): void {
  clearTimeout(probeTimer);
  if (isOffline) probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
  if (isOffline !== connectivityStore.getState().isOffline)
    connectivityStore.setState({ isOffline });
}

async function runProbe(): Promise<void> {
  const { session, generation } = sessionStore.getState();
  if (!session) return;
  const isReachable = await sendRequest({ serverUrl: session.serverUrl }, endpoints.getHealth, {
    timeoutMs: PROBE_TIMEOUT_MS,
  }).then(
    () => true,
    () => false,
  );
  if (sessionStore.getState().generation === generation) setOffline(!isReachable);
}

/** Decides whether the app is offline. It never rejects. */
export function probeServer(): Promise<void> {
  pendingProbe ??= runProbe().finally(() => {
    pendingProbe = null;
  });
  return pendingProbe;
}

export function subscribeToReconnect(listener: () => void): () => void {
  return connectivityStore.subscribe(({ isOffline }) => {
    if (!isOffline) listener();
  });
}

export function startConnectivityMonitor(): () => void {
  const unsubscribe = NetInfo.addEventListener(() => void probeServer());
  return () => {
    unsubscribe();
    setOffline(false);
  };
}
