import { endpoints, LIMITS } from '@tiltwatch/contracts';
import { ApiError } from '../http/apiError';
import { createFailureLimiter, getUserKey } from '../http/rateLimits';
import { sendFile } from '../http/sendFile';
import type { ServerContext } from '../serverContext';
import { deleteDeviceAssignments, getUserAccess } from './assignmentQueries';
import { registerDevice, requirePairableDevice } from './pairing';
import { getDeviceThumbnailKey } from './thumbnails';

export function addDeviceRoutes(context: ServerContext): void {
  const { routes, database, cameras, images } = context;
  const limitGuesses = createFailureLimiter(LIMITS.maxFailedPairingsPerUser, 404, getUserKey);

  routes.addRoute(endpoints.listDevices, async ({ session }) => {
    const { deviceIds } = await getUserAccess(database, session.userId);
    const assignedCameras = await cameras.loadAssignedCameras(deviceIds);
    return { items: assignedCameras.map((camera) => camera.toDevice()), nextCursor: null };
  });

  routes.addRoute(
    endpoints.lookUpPairingCode,
    async ({ body }) => {
      const record = await requirePairableDevice(database, body.code);
      return { model: record.description.model, suggestedName: record.name };
    },
    [limitGuesses],
  );

  routes.addRoute(
    endpoints.registerDevice,
    async ({ session, body }) => {
      const deviceId = await registerDevice(context, session.userId, body);
      await cameras.reloadCameras();
      return cameras.getCamera(deviceId).toDevice();
    },
    [limitGuesses],
  );

  routes.addRoute(endpoints.getDevice, ({ device }) => device);

  routes.addRoute(endpoints.renameDevice, async ({ device, body }) => {
    await cameras.updateRecord(device.id, { name: body.name });
    return cameras.getCamera(device.id).toDevice();
  });

  routes.addRoute(endpoints.deleteDevice, async ({ device }) => {
    await deleteDeviceAssignments(database, device.id);
    await cameras.reloadCameras();
  });

  routes.addRoute(endpoints.getDeviceThumbnail, ({ device, response }) => {
    if (!device.thumbnailUrl) throw new ApiError('not_found', 'The device has no thumbnail yet.');
    sendFile(response, images.getImagePath(getDeviceThumbnailKey(device.id)));
  });
}
