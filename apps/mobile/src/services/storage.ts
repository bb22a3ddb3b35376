import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';
import { logError } from './appLog';

const ACCOUNT_KEY_PREFIX = 'tiltwatch.account:';

/** Returns a key for one user of one server. Signing out deletes every such key. */
export function getAccountKey(
  { serverUrl, userId }: { serverUrl: string; userId: string },
  name: string,
): string {
  return `${ACCOUNT_KEY_PREFIX}${serverUrl}:${userId}:${name}`;
}

/** Returns null for a missing or damaged value. The next write replaces a damaged one. */
export async function readStoredValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const json = await AsyncStorage.getItem(key);
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch (error) {
    logError(`Reading ${key}`, error);
    return null;
  }
}

/** An undefined value deletes the key. */
export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return value === undefined
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function deleteAccountValues(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const accountKeys = keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX));
  await Promise.all(accountKeys.map((key) => AsyncStorage.removeItem(key)));
}
