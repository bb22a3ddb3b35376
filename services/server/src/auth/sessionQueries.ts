import type { Queryable } from '../database/database';
import type { User } from './userQueries';

export interface SessionRow {
  id: string;
  userId: string;
  username: string;
  canManage: boolean;
  tokenExpiresAt: Date;
  lastUsedAt: Date;
  /** False when the session was found by the token that it last replaced. */
  isCurrentToken: boolean;
  hasPreviousToken: boolean;
}

export interface StoredToken {
  hash: Buffer;
  expiresAt: Date;
}

/** Returns false if the user was disabled or given a new password while the old one was checked. */
export async function insertLoginToken(
  database: Queryable,
  user: User,
  token: StoredToken,
): Promise<boolean> {
  const row = await database.queryRow(
    `INSERT INTO login_tokens (token_hash, user_id, expires_at)
     SELECT $1, id, $2 FROM users WHERE id = $3 AND password_hash = $4 AND NOT disabled FOR SHARE
     RETURNING user_id`,
    [token.hash, token.expiresAt, user.id, user.passwordHash],
  );
  return row !== null;
}

/** Consumes the login token. It inserts nothing if that token is unknown, used or expired. */
export async function insertSession(
  database: Queryable,
  loginTokenHash: Buffer,
  token: StoredToken,
  now: Date,
): Promise<void> {
  await database.queryRows(
    `WITH consumed AS (DELETE FROM login_tokens WHERE token_hash = $1 RETURNING user_id, expires_at)
     INSERT INTO sessions (user_id, token_hash, token_expires_at, last_used_at)
     SELECT user_id, $2, $3, $4 FROM consumed WHERE expires_at > $4`,
    [loginTokenHash, token.hash, token.expiresAt, now],
  );
}

export function findSession(
  database: Queryable,
  tokenHash: Buffer,
  usedAfter: Date,
): Promise<SessionRow | null> {
  return database.queryRow<SessionRow>(
    `SELECT s.id, s.user_id AS "userId", u.username, u.can_manage AS "canManage",
            s.token_expires_at AS "tokenExpiresAt", s.last_used_at AS "lastUsedAt",
            s.token_hash = $1 AS "isCurrentToken",
            s.previous_token_hash IS NOT NULL AS "hasPreviousToken"
     FROM sessions s JOIN users u ON u.id = s.user_id
     WHERE (s.token_hash = $1 OR s.previous_token_hash = $1) AND s.last_used_at > $2`,
    [tokenHash, usedAfter],
  );
}

export async function recordTokenUse(
  database: Queryable,
  tokenHash: Buffer,
  now: Date,
): Promise<void> {
  await database.queryRows(
    'UPDATE sessions SET last_used_at = $2, previous_token_hash = NULL WHERE token_hash = $1',
    [tokenHash, now],
  );
}

export async function replaceSessionToken(
  database: Queryable,
  sessionId: string,
  presentedHash: Buffer,
  token: StoredToken,
  now: Date,
): Promise<void> {
  await database.queryRows(
    `UPDATE sessions
     SET previous_token_hash = $2, token_hash = $3, token_expires_at = $4, last_used_at = $5
     WHERE id = $1`,
    [sessionId, presentedHash, token.hash, token.expiresAt, now],
  );
}

export async function deleteSession(database: Queryable, tokenHash: Buffer): Promise<void> {
  await database.queryRows(
    'DELETE FROM sessions WHERE token_hash = $1 OR previous_token_hash = $1',
    [tokenHash],
  );
}

export async function deleteExpiredSessions(
  database: Queryable,
  now: Date,
  usedBefore: Date,
): Promise<void> {
  await database.queryRows('DELETE FROM login_tokens WHERE expires_at <= $1', [now]);
  await database.queryRows('DELETE FROM sessions WHERE last_used_at <= $1', [usedBefore]);
}
