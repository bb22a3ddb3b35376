import { endpoints, type Endpoint, type ResponseBody } from '@tiltwatch/contracts';
import { logError } from './appLog';
import { connectivityStore, probeServer, setOffline } from './connectivity';
import { sendRequest, type RequestInput } from './httpTransport';
import { hasErrorCode, hasErrorStatus, RequestError } from './requestError';
import { createAccountGuard, refreshSession, requireSession, sessionStore } from './session';

/** A stop is sent even while offline, because the server may be reachable again. */
function isBlockedOffline(endpoint: Endpoint): boolean {
  return (
    connectivityStore.getState().isOffline &&
    endpoint.method !== 'GET' &&
    endpoint !== endpoints.stopCamera
  );
}

async function refreshOrGoOffline(rejectedToken: string): Promise<void> {
  try {
    await refreshSession(rejectedToken);
  } catch (error) {
    if (!hasErrorStatus(error, 401, 403) && !hasErrorCode(error, 'cancelled')) setOffline(true);
    throw error;
  }
}

async function sendWithRefresh<E extends Endpoint>(
  endpoint: E,
  input: RequestInput<E>,
): Promise<ResponseBody<E>> {
  const checkAccount = createAccountGuard();
  const session = requireSession();
  try {
    return await sendRequest(session, endpoint, input).finally(checkAccount);
  } catch (error) {
    if (!hasErrorStatus(error, 401)) throw error;
  }
  await refreshOrGoOffline(session.vmsToken);
  return sendRequest(requireSession(), endpoint, input).finally(checkAccount);
}

/** Calls the server as the signed-in user. A write fails at once while offline, and is never queued. */
export async function callApi<E extends Endpoint>(
  endpoint: E,
  input: RequestInput<E>,
): Promise<ResponseBody<E>> {
  if (isBlockedOffline(endpoint)) throw new RequestError('offline');
  try {
    return await sendWithRefresh(endpoint, input);
  } catch (error) {
    if (
      hasErrorCode(
        error,
        'unreachable',
        'timeout',
        'untrusted_certificate',
        'not_tiltwatch',
        'service_unavailable',
      )
    ) {
      const probe = probeServer();
      // A read waits for the result, so that its screen does not show an error before "Offline".
      if (endpoint.method === 'GET') await probe;
    }
    throw error;
  }
}

let pendingVerification: Promise<void> | null = null;

/**
 * For sockets and images, which cannot see why they failed: refreshes an expired token, signs out
 * an ended session, or detects that the app is offline. It never rejects.
 */
export function verifySession(): Promise<void> {
  pendingVerification ??= callApi(endpoints.getSession, {})
    .then(
      () => undefined,
      (error: unknown) => logError('Verifying the session', error),
    )
    .finally(() => {
      pendingVerification = null;
    });
  return pendingVerification;
}

/** Makes a URL from a reply absolute, keeping the server address's path prefix. */
export function resolveUrl(relativeUrl: string): string {
  return sessionStore.getState().rememberedServerUrl + relativeUrl;
}
