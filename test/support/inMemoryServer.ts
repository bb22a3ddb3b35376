import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Device } from '@tiltwatch/contracts';
import express from 'express';

export const IN_MEMORY_PASSWORD = 'in-memory password';

/** A promise delays the reply until it resolves. */
type Fault = 401 | 403 | 500 | 'drop' | 'webPage' | Promise<unknown>;

const ERROR_CODES = { 401: 'unauthenticated', 403: 'not_permitted', 500: 'internal_error' };

export function createDeviceFixture(fields: Partial<Device> = {}): Device {
  return {
    id: randomUUID(),
    name: 'Gate',
    model: 'Dome',
    online: true,
    asleep: false,
    touring: false,
    batteryPct: null,
    charging: false,
    signalBars: 4,
    firmwareVersion: '1.0',
    capabilities: [],
    thumbnailUrl: null,
    thumbnailAt: null,
    sdStatus: 'none',
    lastSeenAt: new Date().toISOString(),
    ...fields,
  };
}

/** A stand-in for the server's sign-in and lists, for faults that the real server cannot be made to show. */
export async function startInMemoryServer() {
  const faults = new Map<string, Fault>();
  const devicesByUsername = new Map<string, Device[]>();
  const requestedPaths: string[] = [];
  const tokens = new Map<string, { username: string; userId: string; isExpired: boolean }>();
  const findToken = (request) => tokens.get(request.headers.authorization?.replace('Bearer ', ''));
  const sendError = (response, status, code = ERROR_CODES[status]) =>
    response.status(status).json({ code, message: code });

  function createSession({ username, userId = randomUUID() }) {
    const vmsToken = randomUUID();
    tokens.set(vmsToken, { username, userId, isExpired: false });
    return {
      userId,
      username,
      vmsToken,
      expiresAt: new Date(Date.now() + 3_600_000).toISOString(),
      permissions: ['view'],
    };
  }

  const app = express().use(express.json());
  app.use(async (request, response, next) => {
    requestedPaths.push(request.path);
    const fault = faults.get(request.path);
    if (fault === 'drop') return request.socket.destroy();
    if (fault === 'webPage') return response.send('<html><body>Welcome</body></html>');
    if (typeof fault === 'number') return sendError(response, fault);
    await fault;
    next();
  });
  app.get('/health', (_request, response) => response.json({ status: 'ok' }));
  app.post('/auth/login', ({ body }, response) =>
    body.password === IN_MEMORY_PASSWORD
      ? response.json({ sessionToken: body.username })
      : sendError(response, 401, 'invalid_credentials'),
  );
  app.post('/auth/vms-session', ({ body }, response) =>
    response.json(createSession({ username: body.sessionToken })),
  );
  app.use((request, response, next) => (findToken(request) ? next() : sendError(response, 401)));
  app.post('/auth/refresh', (request, response) =>
    response.json(createSession(findToken(request))),
  );
  app.post('/auth/logout', (_request, response) => response.sendStatus(204));
  app.use((request, response, next) =>
    findToken(request).isExpired ? sendError(response, 401, 'token_expired') : next(),
  );
  app.get('/devices', (request, response) =>
    response.json({
      items: devicesByUsername.get(findToken(request).username) ?? [],
      nextCursor: null,
    }),
  );
  app.get(['/alarms', '/photos', '/recordings'], (_request, response) =>
    response.json({ items: [], nextCursor: null }),
  );

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Keyed by path. */
    faults,
    devicesByUsername,
    countRequests: (path: string) => requestedPaths.filter((other) => other === path).length,
    expireTokens: () => tokens.forEach((token) => (token.isExpired = true)),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
