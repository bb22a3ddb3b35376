import { LIMITS, SESSION_IDLE_LIFETIME_MS, TOKEN_LIFETIME_MS } from '@tiltwatch/contracts';
import { afterAll, describe, expect, test } from 'vitest';
import { createApiClient } from '../../../../../test/support/apiClient';
import { startTestServer, TEST_PASSWORD } from '../../../../../test/support/testServer';
import { systemClock } from '../../runtime/clock';
import { UNMATCHABLE_HASH } from '../passwords';
import { updateUser } from '../userQueries';

// Expiry needs no timers, so this clock jumps instead of firing a month of heartbeats.
let clockOffsetMs = 0;
const server = await startTestServer({
  clock: { ...systemClock, now: () => Date.now() + clockOffsetMs },
});
afterAll(() => server.close());

const createClient = (token?: string) => createApiClient(server.url, token);
const logIn = (username: string, password = TEST_PASSWORD, address = '192.0.2.1') =>
  createApiClient(server.url, undefined, { 'x-forwarded-for': address }).post('/auth/login', {
    username,
    password,
  });

describe('signing in', () => {
  test('exchanges a login for a working bearer token', async () => {
    const { userId } = await server.addUser({ username: 'manager1', canManage: true });
    const { body: session } = await createClient().post(
      '/auth/vms-session',
      (await logIn('manager1')).body,
    );

    expect(session).toMatchObject({
      userId,
      username: 'manager1',
      permissions: ['view', 'manage'],
    });
    expect((await createClient(session.vmsToken).get('/devices')).body).toEqual({
      items: [],
      nextCursor: null,
    });
  });

  test.each([
    ['operator1', ' Operator1 '],
    ['Straße', 'ＳＴＲＡＳＳＥ'],
  ])('finds the account %j when typed as %j', async (username, typedUsername) => {
    await server.addUser({ username });
    expect((await logIn(typedUsername)).status).toBe(200);
  });

  test('never trims a password', async () => {
    const { username } = await server.addUser();
    expect((await logIn(username, `${TEST_PASSWORD} `)).status).toBe(401);
  });

  test('gives one reply for a wrong password, an unknown user and a disabled user', async () => {
    const [activeUser, disabledUser] = [await server.addUser(), await server.addUser()];
    await updateUser(server.context.database, disabledUser.userId, { disabled: true });

    const replies = await Promise.all([
      logIn(activeUser.username, 'wrong'),
      logIn('nobody'),
      logIn(disabledUser.username),
    ]);

    for (const { status, body } of replies) {
      expect({ status, body }).toEqual({
        status: 401,
        body: { code: 'invalid_credentials', message: 'Username or password incorrect' },
      });
    }
  });

  test('accepts a session token only once', async () => {
    const { body } = await logIn((await server.addUser()).username);
    const replies = await Promise.all(
      [1, 2].map(() => createClient().post('/auth/vms-session', body)),
    );
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 401]);
  });

  test('throttles the guessing address and lets the user in from another', async () => {
    const { username } = await server.addUser();
    const guessPassword = () => logIn(username, 'wrong', '192.0.2.66');
    await Promise.all(Array.from({ length: LIMITS.maxFailedSignInsPerUsername }, guessPassword));

    expect((await logIn(username.toUpperCase(), TEST_PASSWORD, '192.0.2.66')).status).toBe(429);
    expect((await logIn(username, TEST_PASSWORD, '192.0.2.7')).status).toBe(200);
  });
});

describe('tokens', () => {
  test('expire after an hour', async () => {
    const { api } = await server.addUser();
    clockOffsetMs += TOKEN_LIFETIME_MS;
    expect(await api.get('/devices')).toMatchObject({
      status: 401,
      body: { code: 'token_expired' },
    });
  });

  test('can be refreshed after they expire', async () => {
    const { api } = await server.addUser();
    clockOffsetMs += TOKEN_LIFETIME_MS;
    const { body } = await api.post('/auth/refresh');
    expect((await createClient(body.vmsToken).get('/devices')).status).toBe(200);
  });

  test('survive a repeated refresh, whichever reply the app received', async () => {
    const { api } = await server.addUser();
    const replies = [await api.post('/auth/refresh'), await api.post('/auth/refresh')];
    for (const { body } of replies)
      expect((await createClient(body.vmsToken).get('/devices')).status).toBe(200);
  });

  test('cannot refresh once their successor has been used', async () => {
    const { api } = await server.addUser();
    const { body } = await api.post('/auth/refresh');
    await createClient(body.vmsToken).get('/devices');
    expect((await api.post('/auth/refresh')).status).toBe(401);
  });

  test('cannot refresh 30 days after their last use', async () => {
    const { api } = await server.addUser();
    clockOffsetMs += SESSION_IDLE_LIFETIME_MS;
    expect((await api.post('/auth/refresh')).status).toBe(401);
  });

  test("end at logout, while the user's other session goes on", async () => {
    const { api, username } = await server.addUser();
    const otherSession = await server.openSession(username);
    await api.post('/auth/logout');

    expect((await api.post('/auth/refresh')).status).toBe(401);
    expect((await otherSession.api.get('/devices')).status).toBe(200);
  });

  test.each([
    ['a new password', { passwordHash: UNMATCHABLE_HASH }],
    ['disabling the user', { disabled: true }],
  ])('end with %s', async (_name, change) => {
    const { api, userId } = await server.addUser();
    await updateUser(server.context.database, userId, change);
    expect((await api.post('/auth/refresh')).status).toBe(401);
  });
});
