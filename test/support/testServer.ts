import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { hashPassword } from '@tiltwatch/server/auth/passwords';
import { findUserByName, insertUser } from '@tiltwatch/server/auth/userQueries';
import type { CameraConnection } from '@tiltwatch/server/cameras/cameraDriver';
import { createConnection, probeCamera } from '@tiltwatch/server/cameras/connectCamera';
import { assignDevices, unassignDevice } from '@tiltwatch/server/devices/assignmentQueries';
import { insertDevice } from '@tiltwatch/server/devices/deviceQueries';
import { systemClock, type Clock } from '@tiltwatch/server/runtime/clock';
import { createLogger } from '@tiltwatch/server/runtime/logger';
import { readSettings } from '@tiltwatch/server/runtime/settings';
import { startServer } from '@tiltwatch/server/server';
import {
  RELAY_OPTIONS,
  startSimulatedCamera,
  type SimulatedCameraOptions,
} from '../../dev/cameras';
import { createApiClient } from './apiClient';
import { createTestDatabase } from './testDatabase';

export const TEST_PASSWORD = 'correct horse battery';

// The hash is slow on purpose, so every test user shares one.
let testPasswordHash: Promise<string> | undefined;

export interface TestServerOptions {
  clock?: Clock;
  /** Further settings, such as the MEDIAMTX_ variables. */
  environment?: Record<string, string>;
}

interface DeviceOptions {
  name?: string;
  users?: { userId: string }[];
  connection?: Partial<CameraConnection>;
}

interface RunningCamera {
  url: string;
  username: string;
  password: string;
  close(): Promise<void>;
}

/** Starts the real server in this process, with its own database, data directory and port. */
export async function startTestServer({
  clock = systemClock,
  environment: overrides,
}: TestServerOptions = {}) {
  const testDatabase = await createTestDatabase();
  const environment = {
    DATABASE_URL: testDatabase.url,
    TILTWATCH_SECRET: 'a secret that only the tests ever use',
    TILTWATCH_DATA_DIR: await mkdtemp(path.join(tmpdir(), 'tiltwatch-test-')),
    // The result of a test must not depend on how full the disk is.
    TILTWATCH_MIN_FREE_MB: '0',
    ...overrides,
  };
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const startOnPort = (port: string) =>
    startServer({
      settings: readSettings({ ...environment, PORT: port }),
      clock,
      logger,
      onLockLost: (error) => logger.fatal(error.message),
    });

  let server = await startOnPort('0');
  const { url } = server;
  const runningCameras = new Map<string, RunningCamera>();
  let userCount = 0;
  let isStopped = false;

  /** Opens another session for a user, without the cost of checking the password. */
  async function openSession(username: string) {
    const { database, sessions } = server.context;
    const loginToken = await sessions.issueLoginToken((await findUserByName(database, username))!);
    const session = await sessions.exchangeLoginToken(loginToken);
    return { ...session, password: TEST_PASSWORD, api: createApiClient(url, session.vmsToken) };
  }

  async function assignDevice(deviceId: string, user: { userId: string }) {
    await assignDevices(server.context.database, user.userId, [deviceId]);
    await server.context.cameras.reloadCameras();
  }

  /** Adds a camera that is already running. The test server closes it. */
  async function addDevice(
    camera: RunningCamera,
    { name = 'Gate', users = [], connection }: DeviceOptions = {},
  ) {
    const { database, secrets, cameras } = server.context;
    const probe = await probeCamera(createConnection(camera, connection), clock);
    const { id: deviceId, pairingCode } = (await insertDevice(database, secrets, {
      name,
      ...probe,
    }))!;
    runningCameras.set(deviceId, camera);
    for (const user of users) await assignDevices(database, user.userId, [deviceId]);
    await cameras.reloadCameras();
    return { deviceId, pairingCode, name, path: `/devices/${deviceId}` };
  }

  async function closeCameras() {
    await Promise.all([...runningCameras.values()].map((camera) => camera.close()));
    runningCameras.clear();
  }

  return {
    url,
    /** The settings of this server, for a child process such as the admin command. */
    environment,
    logLines,
    testDatabase,
    get context() {
      return server.context;
    },
    openSession,
    addDevice,
    assignDevice,

    /** Adds a user, and signs them in. */
    async addUser({ username = `user${++userCount}`, canManage = false } = {}) {
      const passwordHash = await (testPasswordHash ??= hashPassword(TEST_PASSWORD));
      await insertUser(server.context.database, { username, canManage, passwordHash });
      return openSession(username);
    },

    /** Starts a simulated ONVIF camera on the server's clock, and adds it with its relays named. */
    async addCamera({
      name,
      users,
      connection,
      ...cameraOptions
    }: DeviceOptions & SimulatedCameraOptions = {}) {
      const camera = await startSimulatedCamera({ clock, ...cameraOptions });
      return {
        camera,
        ...(await addDevice(camera, {
          name,
          users,
          connection: { ...RELAY_OPTIONS, ...connection },
        })),
      };
    },

    async unassignDevice(deviceId: string, user: { userId: string }) {
      await unassignDevice(server.context.database, user.userId, deviceId);
      await server.context.cameras.reloadCameras();
    },

    /** Erases every device and closes its camera, so that one test's cameras do not load the next. */
    async removeDevices() {
      await server.context.database.queryRows('DELETE FROM devices');
      await server.context.cameras.reloadCameras();
      await closeCameras();
    },

    /** Stops the server, runs `whileStopped`, and starts it again on the same port. */
    async restart(whileStopped?: () => unknown) {
      await server.close();
      try {
        await whileStopped?.();
      } finally {
        server = await startOnPort(new URL(url).port);
      }
    },

    /** Stops the server for good but keeps its data, so that a server process can take over. */
    async stop() {
      isStopped = true;
      await server.close();
    },

    async close() {
      await closeCameras();
      if (!isStopped) await server.close();
      await testDatabase.drop();
      await rm(environment.TILTWATCH_DATA_DIR, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['addUser']>>;
