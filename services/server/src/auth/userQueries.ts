import type { Permission } from '@tiltwatch/contracts';
import type { Queryable } from '../database/database';

export interface User {
  id: string;
  username: string;
  passwordHash: string;
  canManage: boolean;
  disabled: boolean;
}

const USER_COLUMNS =
  'id, username, password_hash AS "passwordHash", can_manage AS "canManage", disabled';

/** Upper-casing first also folds letters such as ß and the final sigma. */
export function foldUsername(username: string): string {
  return username.toUpperCase().toLowerCase().normalize('NFKC');
}

export function listPermissions({ canManage }: Pick<User, 'canManage'>): Permission[] {
  return canManage ? ['view', 'manage'] : ['view'];
}

/** Returns null if the username is taken, in any letter case. */
export function insertUser(
  database: Queryable,
  user: Pick<User, 'username' | 'passwordHash' | 'canManage'>,
): Promise<User | null> {
  return database.queryRow<User>(
    `INSERT INTO users (username, username_key, password_hash, can_manage) VALUES ($1, $2, $3, $4)
     ON CONFLICT (username_key) DO NOTHING RETURNING ${USER_COLUMNS}`,
    [user.username, foldUsername(user.username), user.passwordHash, user.canManage],
  );
}

export function findUserByName(database: Queryable, username: string): Promise<User | null> {
  return database.queryRow<User>(`SELECT ${USER_COLUMNS} FROM users WHERE username_key = $1`, [
    foldUsername(username),
  ]);
}

export function listUsers(database: Queryable): Promise<User[]> {
  return database.queryRows<User>(`SELECT ${USER_COLUMNS} FROM users ORDER BY username_key`);
}

/** The database ends the user's sessions when the password changes or the user is disabled. */
export async function updateUser(
  database: Queryable,
  userId: string,
  change: Partial<Pick<User, 'passwordHash' | 'canManage' | 'disabled'>>,
): Promise<void> {
  await database.queryRows(
    `UPDATE users
     SET password_hash = COALESCE($2, password_hash),
         can_manage = COALESCE($3, can_manage),
         disabled = COALESCE($4, disabled)
     WHERE id = $1`,
    [userId, change.passwordHash, change.canManage, change.disabled],
  );
}
