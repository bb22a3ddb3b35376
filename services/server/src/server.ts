import { startAlarms } from './alarms';
import { startAuth } from './auth';
import { createSessionService } from './auth/sessionService';
import { startControls } from './controls';
import { createDatabase } from './database/database';
import { prepareDatabase } from './database/prepareDatabase';
import { startDevices } from './devices';
import { createAccessMonitor } from './devices/accessMonitor';
import { createCameraRegistry } from './devices/cameraRegistry';
import { openControlConnection } from './events/controlConnection';
import { createEventBus } from './events/eventBus';
import { startFeed } from './feed';
import type { Guards } from './http/guards';
import { startHttpServer } from './http/httpServer';
import { createRouteTable } from './http/routeTable';
import { startLive } from './live';
import { startMaintenance } from './maintenance';
import { startMedia } from './media';
import type { Clock } from './runtime/clock';
import { openImageStore } from './runtime/imageStore';
import type { Logger } from './runtime/logger';
import { createSecrets } from './runtime/secrets';
import type { Settings } from './runtime/settings';
import { createTaskGroup } from './runtime/taskGroup';
import type { CoreServices, ServerContext } from './serverContext';
import { startSteering } from './steering';

const FEATURES: ((context: ServerContext) => Promise<void> | void)[] = [
  startAuth,
  startDevices,
  startFeed,
  startLive,
  // Before steering, so that the motion detectors see a resumed tour's first move.
  startAlarms,
  startSteering,
  startControls,
  startMaintenance,
  startMedia,
];

export interface ServerOptions {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  /** Another server took over the database. The caller must close this one. */
  onLockLost(error: Error): void;
}

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Stops every camera that is moving, then ends all connections and background work. */
  close(): Promise<void>;
}

async function createContext({ settings, clock, logger }: ServerOptions): Promise<ServerContext> {
  const services: CoreServices = {
    settings,
    clock,
    logger,
    secrets: createSecrets(settings.secret),
    images: await openImageStore(settings.dataDirectory),
    database: createDatabase(settings.databaseUrl),
    events: createEventBus(),
    tasks: createTaskGroup(clock, logger),
  };
  const cameras = createCameraRegistry(services);
  return {
    ...services,
    cameras,
    routes: createRouteTable(),
    sessions: createSessionService(services.database, services.secrets, clock),
    access: createAccessMonitor(services, cameras),
  };
}

function createGuards({ sessions, cameras }: ServerContext): Guards {
  return {
    authenticateToken: sessions.authenticateToken,
    requireDevice: async (userId, deviceId) =>
      (await cameras.requireCamera(userId, deviceId)).toDevice(),
  };
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, logger } = options;
  const { databaseUrl } = settings;
  const context = await createContext(options);
  // The lock comes first, so that a second server changes nothing under the one that is running.
  const controlConnection = await openControlConnection({
    ...options,
    databaseUrl,
    events: context.events,
  });

  async function closeServices(): Promise<void> {
    await Promise.all([context.tasks.close(), context.cameras.close()]);
    await context.database.close();
    await controlConnection.close();
  }

  try {
    await prepareDatabase(databaseUrl, context.secrets);
    // Hundreds of starting cameras keep the event loop too busy to open a connection in time.
    await context.database.fillPool();
    await context.cameras.reloadCameras();
    for (const startFeature of FEATURES) await startFeature(context);
    const httpServer = await startHttpServer(
      settings,
      context.routes,
      createGuards(context),
      logger,
    );
    return { url: httpServer.url, context, close: () => httpServer.close().then(closeServices) };
  } catch (error) {
    await closeServices();
    throw error;
  }
}
