import { endpoints } from '@tiltwatch/contracts';
import { findAssignment } from '../devices/assignmentQueries';
import { ApiError } from '../http/apiError';
import { sendFile } from '../http/sendFile';
import type { ServerContext } from '../serverContext';
import { getPresetThumbnailKey } from './positionCapture';
import type { GetSteeringWorker } from './steeringWorker';

export function addPresetRoutes(
  { routes, database, images }: ServerContext,
  getWorker: GetSteeringWorker,
): void {
  const getEditor = (device: { id: string }) => getWorker(device.id).presets;

  routes.addRoute(endpoints.listPresets, ({ device }) => ({
    items: getEditor(device).listPresets(),
    nextCursor: null,
  }));

  routes.addRoute(endpoints.createPreset, ({ device, body }) =>
    getEditor(device).createPreset(body),
  );

  routes.addRoute(endpoints.reorderPresets, async ({ device, body }) => ({
    items: await getEditor(device).reorderPresets(body.presetIds),
    nextCursor: null,
  }));

  routes.addRoute(endpoints.updatePreset, ({ device, params, body }) =>
    getEditor(device).updatePreset(params.presetId, body),
  );

  routes.addRoute(endpoints.savePresetPosition, ({ device, params }) =>
    getEditor(device).savePosition(params.presetId),
  );

  routes.addRoute(endpoints.deletePreset, ({ device, params }) =>
    getEditor(device).deletePreset(params.presetId),
  );

  routes.addRoute(endpoints.goToPreset, async ({ session, device, params }) => {
    const { controller, presets, flushTour } = getWorker(device.id);
    await controller.goToPreset(session, presets.requirePreset(params.presetId));
    await flushTour();
  });

  routes.addRoute(endpoints.getPresetThumbnail, async ({ session, device, params, response }) => {
    const preset = getEditor(device).requirePreset(params.presetId);
    const assignment = await findAssignment(database, session.userId, device.id);
    // A thumbnail is a picture from the time of saving, so it counts as history.
    const isVisible = preset.hasThumbnail && assignment && preset.savedAt >= assignment.historyFrom;
    if (!isVisible) throw new ApiError('not_found', 'The preset has no thumbnail.');
    sendFile(response, images.getImagePath(getPresetThumbnailKey(preset)));
  });
}
