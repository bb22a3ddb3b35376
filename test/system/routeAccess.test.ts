import { endpoints } from '@tiltwatch/contracts';
import { UNMATCHABLE_HASH } from '@tiltwatch/server/auth/passwords';
import { updateUser } from '@tiltwatch/server/auth/userQueries';
import { afterAll, describe, expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { createManualClock } from '../support/manualClock';
import { startTestServer } from '../support/testServer';
import { callRoute, createRouteInputs, getRouteName, listEndpoints } from './routeCalls';

// These lists are written out, so that a wrong `access` in a contract fails a test.
const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/login',
  'POST /auth/vms-session',
  'POST /auth/refresh',
  'POST /auth/logout',
];
const MANAGER_ROUTES = [
  'POST /pairing/lookup',
  'POST /devices',
  'PATCH /devices/:deviceId',
  'DELETE /devices/:deviceId',
  'PATCH /devices/:deviceId/ptz/settings',
  'PATCH /devices/:deviceId/settings',
  'POST /devices/:deviceId/firmware',
  'POST /devices/:deviceId/format',
  'POST /devices/:deviceId/reboot',
];
/** A 409 is the device's state refusing a caller who has passed every access check. */
const ADMITTED_STATUSES = [101, 200, 204, 409];

// The clock stands still, so only a revocation can end a grant, a talk or a token.
const server = await startTestServer({ clock: createManualClock() });
afterAll(() => server.close());

const guardedEndpoints = listEndpoints(server).filter(
  (endpoint) => !PUBLIC_ROUTES.includes(getRouteName(endpoint)),
);
const grantEndpoints = guardedEndpoints.filter(({ path }) => path.includes(':grant'));
const tokenEndpoints = guardedEndpoints.filter((endpoint) => !grantEndpoints.includes(endpoint));

const owner = await server.addUser({ canManage: true });
const ownerInputs = await createRouteInputs(server, owner);

/** Calls each route in turn, and returns those whose reply `isExpected` rejects. */
async function listViolations(routes, api, inputs, isExpected) {
  const violations: string[] = [];
  for (const endpoint of routes) {
    const reply = await callRoute(api, endpoint, inputs.buildInput(endpoint));
    if (!isExpected(reply, endpoint))
      violations.push(`${getRouteName(endpoint)} gave ${reply.status}`);
  }
  return violations;
}

test('the server has exactly the routes of the contracts', () => {
  expect(listEndpoints(server).map(getRouteName).sort()).toEqual(
    Object.values(endpoints).map(getRouteName).sort(),
  );
});

describe('every route that takes the bearer token', () => {
  test('refuses a caller with no token', async () => {
    const api = createApiClient(server.url);
    expect(
      await listViolations(tokenEndpoints, api, ownerInputs, ({ status }) => status === 401),
    ).toEqual([]);
  });

  test("refuses the owner's expired token", async () => {
    const { api } = await server.openSession(owner.username);
    await server.context.database.queryRows(
      "UPDATE sessions SET token_expires_at = 'epoch' WHERE user_id = $1",
      [owner.userId],
    );
    expect(
      await listViolations(tokenEndpoints, api, ownerInputs, ({ status }) => status === 401),
    ).toEqual([]);
  });

  test.each([false, true])(
    "hides the owner's data from another user with canManage %s",
    async (canManage) => {
      const { api } = await server.addUser({ canManage });
      const isHidden = ({ status, body }, { path }) =>
        path.includes(':')
          ? status === 404
          : ownerInputs.deviceIds.every((deviceId) => !JSON.stringify(body).includes(deviceId));
      expect(await listViolations(tokenEndpoints, api, ownerInputs, isHidden)).toEqual([]);
    },
  );

  test('admits an operator, except to the manager routes', async () => {
    const operator = await server.addUser();
    const isExpected = ({ status }, endpoint) =>
      MANAGER_ROUTES.includes(getRouteName(endpoint))
        ? status === 403
        : ADMITTED_STATUSES.includes(status);
    expect(
      await listViolations(
        tokenEndpoints,
        operator.api,
        await createRouteInputs(server, operator),
        isExpected,
      ),
    ).toEqual([]);
  });

  test('admits a manager', async () => {
    const manager = await server.addUser({ canManage: true });
    const isAdmitted = ({ status }) => ADMITTED_STATUSES.includes(status);
    expect(
      await listViolations(
        tokenEndpoints,
        manager.api,
        await createRouteInputs(server, manager),
        isAdmitted,
      ),
    ).toEqual([]);
  });
});

describe('every stream and recording URL', () => {
  const api = createApiClient(server.url);
  const isRefused = ({ status }) => status === 401 || status === 404;
  const mediaEndpoints = grantEndpoints.filter(({ mediaType }) => mediaType);

  test('refuses an altered grant', async () => {
    const buildInput = (endpoint) => {
      const { params, ...input } = ownerInputs.buildInput(endpoint);
      return {
        ...input,
        params: {
          ...params,
          grant: params.grant.replace(/^./, (first) => (first === '1' ? '2' : '1')),
        },
      };
    };
    expect(await listViolations(mediaEndpoints, api, { buildInput }, isRefused)).toEqual([]);
  });

  test.each([
    ['signing out', (user) => user.api.post('/auth/logout')],
    [
      'a new password',
      (user) =>
        updateUser(server.context.database, user.userId, { passwordHash: UNMATCHABLE_HASH }),
    ],
    [
      'disabling the user',
      (user) => updateUser(server.context.database, user.userId, { disabled: true }),
    ],
    [
      'unassigning the device',
      (user, deviceIds) =>
        Promise.all(deviceIds.map((deviceId) => server.unassignDevice(deviceId, user))),
    ],
  ])('ends with %s', async (_name, revokeAccess) => {
    const user = await server.addUser();
    const inputs = await createRouteInputs(server, user);
    const playableEndpoints = [endpoints.getStill, endpoints.getRecordingFile];
    expect(
      await listViolations(playableEndpoints, api, inputs, ({ status }) => status === 200),
    ).toEqual([]);

    await revokeAccess(user, inputs.deviceIds);

    await expect.poll(() => listViolations(mediaEndpoints, api, inputs, isRefused)).toEqual([]);
  });
});
