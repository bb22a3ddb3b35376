import AsyncStorage from '@react-native-async-storage/async-storage';
import { vmsSessionSchema, type VmsSession } from '@tiltwatch/contracts';
import * as z from 'zod';
import { getPlatform } from '../platform';
import { deleteAccountValues, readStoredValue, writeStoredValue } from './storage';

const SERVER_URL_KEY = 'tiltwatch.serverUrl';
const SESSION_KEY = 'tiltwatch.session';

export interface Session extends VmsSession {
  serverUrl: string;
}

const storedFieldsSchema = vmsSessionSchema
  .omit({ vmsToken: true })
  .extend({ serverUrl: z.string() });

export async function readServerUrl(): Promise<string> {
  return (await AsyncStorage.getItem(SERVER_URL_KEY)) ?? '';
}

export async function readSession(): Promise<Session | null> {
  const [fields, vmsToken] = await Promise.all([
    readStoredValue(SESSION_KEY, storedFieldsSchema),
    getPlatform().tokenStorage.readToken(),
  ]);
  return fields && vmsToken ? { ...fields, vmsToken } : null;
}

export async function writeSession({ vmsToken, ...fields }: Session): Promise<void> {
  await Promise.all([
    getPlatform().tokenStorage.writeToken(vmsToken),
    writeStoredValue(SESSION_KEY, fields),
    AsyncStorage.setItem(SERVER_URL_KEY, fields.serverUrl),
  ]);
}

/** Deletes everything of the account. The server address stays. */
export async function deleteSession(): Promise<void> {
  await Promise.all([
    getPlatform().tokenStorage.deleteToken(),
    AsyncStorage.removeItem(SESSION_KEY),
    deleteAccountValues(),
  ]);
}
