import { endpoints } from '@tiltwatch/contracts';
import { ApiError } from '../http/apiError';
import { buildPage, decodeCursor } from '../http/pageCursor';
import { sendFile } from '../http/sendFile';
import type { ServerContext } from '../serverContext';
import { getThumbnailKey } from './imageFiles';
import { deletePhotoRow, findVisiblePhoto, listVisiblePhotos } from './photoQueries';
import { convertToPhoto, finishPhotoDeletion, savePhoto } from './photoStore';

export function addPhotoRoutes(context: ServerContext): void {
  const { routes, cameras, clock, database, events, images } = context;

  async function requirePhoto(userId: string, photoId: string) {
    const photo = await findVisiblePhoto(database, userId, photoId);
    if (!photo) throw new ApiError('not_found', 'No such photo on this account.');
    return photo;
  }

  routes.addRoute(endpoints.takeSnapshot, async ({ device }) => {
    const camera = cameras.getCamera(device.id);
    camera.markUsed();
    const jpeg = await camera.driver.takeSnapshot(camera.tasks.signal);
    const takenAt = new Date(clock.now());
    return savePhoto(context, { deviceId: device.id, alarmId: null, takenAt, jpeg });
  });

  routes.addRoute(endpoints.listPhotos, async ({ session: { userId }, query }) => {
    const { deviceId, cursor, limit } = query;
    if (deviceId) await cameras.requireCamera(userId, deviceId);
    const filter = { userId, deviceId, before: decodeCursor(cursor), limit: limit + 1 };
    const records = await listVisiblePhotos(database, filter);
    const page = buildPage(records, limit, ({ takenAt, id }) => ({ at: takenAt, id }));
    return { ...page, items: page.items.map(convertToPhoto) };
  });

  routes.addRoute(endpoints.getPhotoImage, async ({ session, params, response }) => {
    const photo = await requirePhoto(session.userId, params.photoId);
    sendFile(response, images.getImagePath(photo));
  });

  routes.addRoute(endpoints.getPhotoThumbnail, async ({ session, params, response }) => {
    const photo = await requirePhoto(session.userId, params.photoId);
    sendFile(response, images.getImagePath(getThumbnailKey(photo)));
  });

  routes.addRoute(endpoints.deletePhoto, async ({ session, params }) => {
    const photo = await requirePhoto(session.userId, params.photoId);
    await deletePhotoRow(database, photo.id);
    finishPhotoDeletion(context, photo.deviceId);
    if (photo.alarmId) events.emit('alarm.frameDeleted', photo.alarmId);
  });
}
