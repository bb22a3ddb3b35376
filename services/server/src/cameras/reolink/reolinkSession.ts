import * as z from 'zod';
import { type Clock, getBackoffMs } from '../../runtime/clock';
import { type CameraError, isCameraError } from '../cameraError';
import type { CameraHttpClient } from '../cameraHttp';
import type { Credentials } from '../challengeAuth';
import { acknowledgementSchema, postCommand } from './reolinkRequest';

const RENEWAL_LEASE_FRACTION = 0.9;
const LOGOUT_TIMEOUT_MS = 1000;
/** Allows four refused logins in 30 minutes. More can lock the account. */
const INITIAL_BACKOFF_MS = 3 * 60_000;
const MAX_BACKOFF_MS = 30 * 60_000;

const loginSchema = z.object({
  Token: z.object({ name: z.string().min(1), leaseTime: z.int().positive() }),
});

/** Holds at most one token, because a device allows only a few sessions. */
interface ReolinkSession {
  getToken(): Promise<string>;
  /** Forgets `token` after the device has rejected it, unless it has already been replaced. */
  invalidateToken(token: string): void;
  /** Never rejects. */
  logOut(): Promise<void>;
}

export function createReolinkSession(
  http: CameraHttpClient,
  { username, password }: Credentials,
  clock: Clock,
): ReolinkSession {
  let lease: { token: string; renewAtMs: number } | null = null;
  let pendingLogin: Promise<string> | null = null;
  let refusal: { error: CameraError; count: number; retryAtMs: number } | null = null;

  async function logOut() {
    // On some firmware, a Logout without a token breaks every later login.
    if (!lease) return;
    const { token } = lease;
    lease = null;
    const command = {
      name: 'Logout',
      valueSchema: acknowledgementSchema,
      timeoutMs: LOGOUT_TIMEOUT_MS,
    };
    // If this fails, the session ends when its lease expires.
    await postCommand(http, command, token).catch(() => undefined);
  }

  async function logIn() {
    if (refusal && clock.now() < refusal.retryAtMs) throw refusal.error;
    await logOut();
    try {
      const { Token: token } = await postCommand(http, {
        name: 'Login',
        param: { User: { Version: '0', userName: username, password } },
        valueSchema: loginSchema,
      });
      const renewAtMs = clock.now() + token.leaseTime * 1000 * RENEWAL_LEASE_FRACTION;
      lease = { token: token.name, renewAtMs };
      refusal = null;
      return token.name;
    } catch (error) {
      if (isCameraError(error, 'login_refused')) {
        const count = (refusal?.count ?? 0) + 1;
        const backoffMs = getBackoffMs(count, INITIAL_BACKOFF_MS, MAX_BACKOFF_MS);
        refusal = { error, count, retryAtMs: clock.now() + backoffMs };
      }
      throw error;
    }
  }

  return {
    async getToken() {
      if (lease && clock.now() < lease.renewAtMs) return lease.token;
      pendingLogin ??= logIn().finally(() => {
        pendingLogin = null;
      });
      return pendingLogin;
    },
    invalidateToken(token) {
      if (lease?.token === token) lease = null;
    },
    logOut,
  };
}
