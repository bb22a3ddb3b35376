import { deleteDevice } from '../devices/deviceQueries';
import { createMediaMtxClient } from '../live/mediaMtxClient';
import { countDeviceMedia, eraseDeviceMedia } from '../media/deviceMedia';
import type { AdminContext, CommandResult } from './adminContext';
import { AdminError } from './adminError';
import { requireDevice } from './arguments';
import { askForConfirmation } from './terminal';

async function countDeviceData(context: AdminContext, deviceId: string) {
  const rowCounts = await context.database.queryRow<{ presetCount: number; alarmCount: number }>(
    `SELECT (SELECT count(*)::integer FROM presets WHERE device_id = $1) AS "presetCount",
            (SELECT count(*)::integer FROM alarms WHERE device_id = $1) AS "alarmCount"`,
    [deviceId],
  );
  return { ...rowCounts, ...(await countDeviceMedia(context, deviceId)) };
}

/** While the server is stopped, MediaMTX would keep the camera's login and go on recording it. */
async function deleteMediaMtxPath({ settings }: AdminContext, deviceId: string): Promise<void> {
  if (!settings.mediaMtx) return;
  await createMediaMtxClient(settings.mediaMtx)
    .deletePath(deviceId)
    // It fails if there is no such path or MediaMTX is stopped, and then nothing is recording.
    .catch(() => undefined);
}

export async function removeDevice(
  context: AdminContext,
  reference: string,
  { yes = false },
): Promise<CommandResult> {
  const { id, name } = await requireDevice(context, reference);
  const counts = await countDeviceData(context, id);
  const summary = [
    `"${name}" (${id}) with:`,
    `  Presets:            ${counts.presetCount}`,
    `  Alarms:             ${counts.alarmCount}`,
    `  Photos:             ${counts.photoCount}`,
    `  Time-lapse frames:  ${counts.timelapseFrameCount}`,
    `  Recordings:         ${counts.recordingCount}`,
  ].join('\n');

  const isConfirmed =
    yes ||
    (await askForConfirmation(
      context.terminal,
      `This erases ${summary}\nIt cannot be undone. Erase it?`,
    ));
  if (!isConfirmed) throw new AdminError('failed', 'Nothing was erased.');

  // The rows go first, so that an interruption leaves no row that points at a missing file.
  await deleteDevice(context.database, id);
  await deleteMediaMtxPath(context, id);
  await eraseDeviceMedia(context, id);
  return { json: { id, ...counts }, text: yes ? `Erased ${summary}` : `Erased "${name}".` };
}
