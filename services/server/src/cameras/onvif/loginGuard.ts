import type { Clock } from '../../runtime/clock';
import { CameraError, isCameraError } from '../cameraError';
import { createLazyValue } from './lazyValue';

// Cameras lock an account after about five refused logins in 30 minutes. These delays allow four.
const INITIAL_BACKOFFS_MS = [30_000, 5 * 60_000];
const MAX_BACKOFF_MS = 30 * 60_000;
const LOGIN_KEY = 'login';

/**
 * Runs `sendRequest` once the login is verified. If the camera refuses it, verifies the login again
 * and retries once. A refused login fails as `login_refused`, and an operation that the account may
 * not use as `refused`. Either then fails without a request until its back-off ends.
 */
export type LoginGuard = <T>(operation: string, sendRequest: () => Promise<T>) => Promise<T>;

export class NotAuthorizedError extends CameraError {
  constructor(operation: string) {
    super('refused', `The camera account is not authorised for ${operation}.`);
  }
}

export function createLoginError(): CameraError {
  return new CameraError('login_refused', 'The camera refused the username or password.');
}

export function createLoginGuard(clock: Clock, verifyLogin: () => Promise<void>): LoginGuard {
  const backoffs = new Map<string, { failureCount: number; retryAt: number }>();
  const login = createLazyValue(() => runWithBackoff(LOGIN_KEY, verifyLogin, createLoginError));

  async function runWithBackoff<T>(
    key: string,
    sendRequest: () => Promise<T>,
    createError: () => CameraError,
  ): Promise<T> {
    const backoff = backoffs.get(key);
    if (backoff && clock.now() < backoff.retryAt) throw createError();
    try {
      const result = await sendRequest();
      backoffs.delete(key);
      return result;
    } catch (error) {
      if (!isCameraError(error, 'login_refused')) throw error;
      const failureCount = (backoff?.failureCount ?? 0) + 1;
      const delayMs = INITIAL_BACKOFFS_MS[failureCount - 1] ?? MAX_BACKOFF_MS;
      backoffs.set(key, { failureCount, retryAt: clock.now() + delayMs });
      throw createError();
    }
  }

  return async (operation, sendRequest) => {
    const verifiedLogin = login.get();
    await verifiedLogin;
    if (!backoffs.has(operation)) {
      try {
        return await sendRequest();
      } catch (error) {
        if (!isCameraError(error, 'login_refused')) throw error;
      }
      login.reset(verifiedLogin);
      await login.get();
    }
    return runWithBackoff(operation, sendRequest, () => new NotAuthorizedError(operation));
  };
}
