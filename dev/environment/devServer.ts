import { createDatabase } from '@tiltwatch/server/database/database';
import { prepareDatabase } from '@tiltwatch/server/database/prepareDatabase';
import { listDeviceRecords } from '@tiltwatch/server/devices/deviceQueries';
import { openControlConnection } from '@tiltwatch/server/events/controlConnection';
import { createEventBus } from '@tiltwatch/server/events/eventBus';
import { createSecrets } from '@tiltwatch/server/runtime/secrets';
import type { ServerOptions } from '@tiltwatch/server/server';
import type { ServerContext } from '@tiltwatch/server/serverContext';
import type { DevCamera } from './devCameras';
import { findCameraRecord, seedDatabase } from './seedDatabase';

/**
 * Runs before the server starts, so that the server never contacts a camera's previous port. It holds
 * the server's lock, so that a second `npm run dev` cannot redirect the first one's cameras.
 */
export async function migrateAndSeed(options: ServerOptions, cameras: DevCamera[]): Promise<void> {
  const { databaseUrl, secret } = options.settings;
  const secrets = createSecrets(secret);
  const lock = await openControlConnection({ ...options, databaseUrl, events: createEventBus() });
  const database = createDatabase(databaseUrl);
  try {
    await prepareDatabase(databaseUrl, secrets);
    await database.runTransaction((transaction) => seedDatabase(transaction, secrets, cameras));
  } finally {
    await database.close();
    await lock.close();
  }
}

/** Gives each camera that starts offline a last thumbnail, and then disconnects it. */
export async function disconnectOfflineCameras(
  context: ServerContext,
  cameras: DevCamera[],
): Promise<void> {
  const records = await listDeviceRecords(context.database);
  for (const devCamera of cameras) {
    const record = findCameraRecord(records, devCamera);
    if (!record || !devCamera.startsOffline) continue;
    const camera = context.cameras.getCamera(record.id);
    await camera.saveThumbnail(await camera.driver.takeSnapshot(camera.tasks.signal));
    devCamera.simulator.setOffline(true);
    camera.updateStatus({ online: false });
  }
}
