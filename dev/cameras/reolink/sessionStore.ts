import { randomBytes } from 'node:crypto';
import * as z from 'zod';
import type { Clock } from '@tiltwatch/server/runtime/clock';
import type { SimulatedCamera } from '../types';
import { ApiError } from './apiError';

const LEASE_SEC = 3600;
const MAX_SESSION_COUNT = 20;

const loginSchema = z.object({ User: z.object({ userName: z.string(), password: z.string() }) });

export type SessionStore = ReturnType<typeof createSessionStore>;

export function createSessionStore(camera: SimulatedCamera, clock: Clock) {
  const expiryMsByToken = new Map<string, number>();
  let loginAttemptCount = 0;
  camera.onReboot(() => expiryMsByToken.clear());

  function isTokenValid(token: string) {
    return (expiryMsByToken.get(token) ?? 0) > clock.now();
  }

  function getSessionCount() {
    return [...expiryMsByToken.keys()].filter(isTokenValid).length;
  }

  function logIn(param: unknown) {
    loginAttemptCount += 1;
    const { userName, password } = loginSchema.parse(param).User;
    if (userName !== camera.username || password !== camera.password) {
      throw new ApiError('login failed');
    }
    if (getSessionCount() >= MAX_SESSION_COUNT) throw new ApiError('max session');

    const token = randomBytes(8).toString('hex');
    expiryMsByToken.set(token, clock.now() + LEASE_SEC * 1000);
    return { Token: { leaseTime: LEASE_SEC, name: token } };
  }

  return {
    logIn,
    isTokenValid,
    revokeToken: (token: string) => expiryMsByToken.delete(token),
    getSessionCount,
    getLoginAttemptCount: () => loginAttemptCount,
  };
}
