import { buildPath, endpoints } from '@tiltwatch/contracts';
import { ApiError } from '../http/apiError';
import { sendFile } from '../http/sendFile';
import type { ServerContext } from '../serverContext';
import { getLocalDayRange } from './localDay';
import { findVisibleFrame, listVisibleFrames } from './timelapseQueries';

export function addTimelapseRoutes({ routes, cameras, database, images }: ServerContext): void {
  routes.addRoute(endpoints.getTimelapseDay, async ({ session: { userId }, query }) => {
    const { deviceId, date, tz } = query;
    await cameras.requireCamera(userId, deviceId);
    const records = await listVisibleFrames(database, userId, deviceId, getLocalDayRange(date, tz));
    const frames = records.map(({ id, takenAt }) => ({
      url: buildPath(endpoints.getTimelapseFrame, { frameId: id }),
      at: takenAt.toISOString(),
    }));
    return { deviceId, date, frames };
  });

  routes.addRoute(endpoints.getTimelapseFrame, async ({ session, params, response }) => {
    const frame = await findVisibleFrame(database, session.userId, params.frameId);
    if (!frame) throw new ApiError('not_found', 'No such time-lapse frame on this account.');
    sendFile(response, images.getImagePath(frame));
  });
}
