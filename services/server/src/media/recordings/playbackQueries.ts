import type { Queryable } from '../../database/database';
import type { ClipKey } from './clip';

interface SessionClipAccess {
  userId: string;
  isClipVisible: boolean;
}

/** Returns null if the session has ended. */
export function findSessionClipAccess(
  database: Queryable,
  sessionId: string,
  { deviceId, startMs }: ClipKey,
): Promise<SessionClipAccess | null> {
  return database.queryRow<SessionClipAccess>(
    `SELECT user_id AS "userId", EXISTS (
       SELECT FROM device_assignments
       WHERE user_id = sessions.user_id AND device_id = $2 AND history_from <= $3
     ) AS "isClipVisible"
     FROM sessions WHERE id = $1`,
    [sessionId, deviceId, new Date(startMs)],
  );
}
