/** @jest-environment node */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { endpoints } from '@tiltwatch/contracts';
import {
  createDeviceFixture,
  IN_MEMORY_PASSWORD,
  startInMemoryServer,
} from '../../../../../test/support/inMemoryServer';
import { installPlatform } from '../../platform';
import { callApi } from '../api';
import { connectivityStore, setOffline } from '../connectivity';
import { describeError } from '../requestError';
import { restoreSession, sessionStore, signIn, signOut } from '../session';

let server: Awaited<ReturnType<typeof startInMemoryServer>>;
let keychainToken: string | null;

installPlatform({
  tokenStorage: {
    readToken: async () => keychainToken,
    writeToken: async (token) => void (keychainToken = token),
    deleteToken: async () => void (keychainToken = null),
  },
});

const signInAs = (username = 'alice', password = IN_MEMORY_PASSWORD) =>
  signIn(server.url, { username, password });
const listDevices = () => callApi(endpoints.listDevices, {});
const getSession = () => sessionStore.getState().session;

beforeEach(async () => {
  server = await startInMemoryServer();
  keychainToken = null;
  await AsyncStorage.clear();
  await restoreSession();
});

afterEach(async () => {
  setOffline(false);
  await server.close();
});

describe('signing in', () => {
  test('keeps the token in the keychain and out of AsyncStorage', async () => {
    await signInAs();
    const storedValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(keychainToken).toBe(getSession().vmsToken);
    expect(JSON.stringify(storedValues)).not.toContain(keychainToken);
  });

  test('reports a wrong password', async () => {
    expect(await signInAs('alice', 'wrong').catch(describeError)).toBe(
      'Username or password incorrect',
    );
  });

  test.each([
    [403, 'Not permitted.'],
    ['drop', "Can't reach the server"],
  ])('reports the fault %s', async (fault, expectedMessage) => {
    server.faults.set('/auth/vms-session', fault);
    expect(await signInAs().catch(describeError)).toContain(expectedMessage);
  });

  test('sends no password to an address that answers with a web page', async () => {
    server.faults.set('/health', 'webPage');
    expect(await signInAs().catch(describeError)).toContain('answers with a web page');
    expect(server.countRequests('/auth/login')).toBe(0);
  });
});

describe('an expired token', () => {
  beforeEach(async () => {
    await signInAs();
    server.expireTokens();
  });

  test('in six concurrent calls causes one refresh and six retries', async () => {
    await Promise.all(Array.from({ length: 6 }, listDevices));
    expect(server.countRequests('/auth/refresh')).toBe(1);
    expect(server.countRequests('/devices')).toBe(12);
  });

  test.each([401, 403])(
    'whose refresh gets a %i signs out, and keeps the server address',
    async (status) => {
      server.faults.set('/auth/refresh', status);
      await expect(listDevices()).rejects.toThrow();
      await restoreSession();
      expect(sessionStore.getState()).toMatchObject({
        session: null,
        rememberedServerUrl: server.url,
      });
    },
  );

  test.each(['drop', 500])(
    'whose refresh fails with %s leaves the user signed in and offline',
    async (fault) => {
      server.faults.set('/auth/refresh', fault).set('/health', fault);
      await expect(listDevices()).rejects.toThrow();
      expect(getSession()).not.toBeNull();
      expect(connectivityStore.getState().isOffline).toBe(true);
    },
  );
});

test('a reply that arrives after another account has signed in is dropped', async () => {
  server.devicesByUsername.set('alice', [createDeviceFixture()]);
  await signInAs('alice');
  let releaseReply;
  server.faults.set('/devices', new Promise((resolve) => (releaseReply = resolve)));
  const lateReply = listDevices();

  await signOut();
  await signInAs('bob');
  releaseReply();

  await expect(lateReply).rejects.toMatchObject({ code: 'cancelled' });
});

test('a write is blocked while offline, and never sent', async () => {
  await signInAs();
  setOffline(true);
  await expect(callApi(endpoints.unregisterPush, {})).rejects.toMatchObject({ code: 'offline' });
  expect(server.countRequests('/push/registration')).toBe(0);
});
