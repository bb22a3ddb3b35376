import { createHash, randomBytes } from 'node:crypto';
import {
  SESSION_IDLE_LIFETIME_MS,
  TOKEN_LIFETIME_MS,
  type Credentials,
  type VmsSession,
} from '@tiltwatch/contracts';
import type { Database } from '../database/database';
import { ApiError } from '../http/apiError';
import type { Session } from '../http/routeTable';
import type { Clock } from '../runtime/clock';
import type { Secrets } from '../runtime/secrets';
import { UNMATCHABLE_HASH, verifyPassword } from './passwords';
import * as queries from './sessionQueries';
import { findUserByName, listPermissions, type User } from './userQueries';

const LOGIN_TOKEN_LIFETIME_MS = 60_000;
const LAST_USE_RESOLUTION_MS = 60_000;

const generateToken = () => randomBytes(32).toString('base64url');
const hashToken = (token: string) => createHash('sha256').update(token).digest();
const createCredentialsError = () =>
  new ApiError('invalid_credentials', 'Username or password incorrect');

function buildVmsSession(row: queries.SessionRow, vmsToken: string, expiresAt: Date): VmsSession {
  const { userId, username } = row;
  return {
    userId,
    username,
    vmsToken,
    expiresAt: expiresAt.toISOString(),
    permissions: listPermissions(row),
  };
}

export function createSessionService(database: Database, secrets: Secrets, clock: Clock) {
  const getNow = () => new Date(clock.now());
  const getIdleCutoff = () => new Date(clock.now() - SESSION_IDLE_LIFETIME_MS);

  function buildStoredToken(token: string, lifetimeMs: number): queries.StoredToken {
    return { hash: hashToken(token), expiresAt: new Date(clock.now() + lifetimeMs) };
  }

  async function requireSession(token: string): Promise<queries.SessionRow> {
    const row = await queries.findSession(database, hashToken(token), getIdleCutoff());
    if (!row)
      throw new ApiError('unauthenticated', 'The token is unknown, or its session has ended.');
    return row;
  }

  async function issueLoginToken(user: User): Promise<string> {
    const token = generateToken();
    const isStored = await queries.insertLoginToken(
      database,
      user,
      buildStoredToken(token, LOGIN_TOKEN_LIFETIME_MS),
    );
    if (!isStored) throw createCredentialsError();
    return token;
  }

  return {
    issueLoginToken,

    async logIn({ username, password }: Credentials): Promise<string> {
      const user = await findUserByName(database, username);
      // An unknown username costs the same hash, so that timing does not reveal which ones exist.
      const isMatch = await verifyPassword(password, user?.passwordHash ?? UNMATCHABLE_HASH);
      if (!user || !isMatch) throw createCredentialsError();
      return issueLoginToken(user);
    },

    async exchangeLoginToken(loginToken: string): Promise<VmsSession> {
      const token = generateToken();
      const storedToken = buildStoredToken(token, TOKEN_LIFETIME_MS);
      await queries.insertSession(database, hashToken(loginToken), storedToken, getNow());
      return buildVmsSession(await requireSession(token), token, storedToken.expiresAt);
    },

    async refreshSession(presentedToken: string): Promise<VmsSession> {
      const row = await requireSession(presentedToken);
      // The successor is derived, so a repeated or delayed refresh cannot void the token in use.
      const token = secrets.signText(`refresh:${presentedToken}`);
      const storedToken = buildStoredToken(token, TOKEN_LIFETIME_MS);
      await queries.replaceSessionToken(
        database,
        row.id,
        hashToken(presentedToken),
        storedToken,
        getNow(),
      );
      return buildVmsSession(row, token, storedToken.expiresAt);
    },

    async authenticateToken(token: string): Promise<Session> {
      const row = await requireSession(token);
      if (!row.isCurrentToken || row.tokenExpiresAt <= getNow()) {
        throw new ApiError('token_expired', 'The token has expired. Call POST /auth/refresh.');
      }
      if (
        row.hasPreviousToken ||
        clock.now() - row.lastUsedAt.getTime() >= LAST_USE_RESOLUTION_MS
      ) {
        await queries.recordTokenUse(database, hashToken(token), getNow());
      }
      return {
        id: row.id,
        userId: row.userId,
        username: row.username,
        permissions: listPermissions(row),
      };
    },

    logOut: (token: string) => queries.deleteSession(database, hashToken(token)),
    deleteExpiredSessions: () => queries.deleteExpiredSessions(database, getNow(), getIdleCutoff()),
  };
}

export type SessionService = ReturnType<typeof createSessionService>;
