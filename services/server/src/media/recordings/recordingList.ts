import type { Page } from '@tiltwatch/contracts';
import { max } from 'date-fns/max';
import { runWithDeadline } from '../../cameras/deadline';
import { listAssignments } from '../../devices/assignmentQueries';
import type { Camera } from '../../devices/camera';
import { buildPage, type PageKey } from '../../http/pageCursor';
import type { ServerContext } from '../../serverContext';
import type { TimeRange } from '../localDay';
import { formatClipId, type Clip, type ClipSource, type ClipSources } from './clip';

const SOURCE_TIMEOUT_MS = 5000;

interface ClipFilter {
  userId: string;
  day: TimeRange;
  after: PageKey | null;
  limit: number;
}

interface ClipPage extends Page<Clip> {
  unavailableDeviceIds: string[];
}

function getPageKey(clip: Clip): PageKey {
  return { at: new Date(clip.startMs), id: formatClipId(clip) };
}

function comparePageKeys(first: PageKey, second: PageKey): number {
  return first.at.getTime() - second.at.getTime() || first.id.localeCompare(second.id, 'en');
}

/** Asks every source of every device at once. One that fails or is slow is reported, not awaited. */
export async function listVisibleClips(
  { cameras, clock, database }: ServerContext,
  sources: ClipSources,
  { userId, day, after, limit }: ClipFilter,
): Promise<ClipPage> {
  const assignments = await listAssignments(database, userId);
  const historyStarts = new Map(assignments.map((row) => [row.deviceId, row.historyFrom]));
  const unavailableDeviceIds = new Set<string>();

  async function listSourceClips(camera: Camera, source: ClipSource): Promise<Clip[]> {
    const from = max([day.from, after?.at ?? day.from, historyStarts.get(camera.id) ?? day.to]);
    if (from >= day.to) return [];
    try {
      const deadline = { host: camera.record.name, timeoutMs: SOURCE_TIMEOUT_MS };
      // One extra clip shows that another page follows, and one may be the cursor's own.
      return await runWithDeadline(clock, deadline, () =>
        source.listClips(camera, { from, to: day.to }, limit + 2),
      );
    } catch (error) {
      if (camera.isOnline) camera.logger.warn({ err: error }, 'Listing clips failed');
      unavailableDeviceIds.add(camera.id);
      return [];
    }
  }

  const assignedCameras = await cameras.loadAssignedCameras([...historyStarts.keys()]);
  const clipLists = await Promise.all(
    assignedCameras.flatMap((camera) =>
      Object.values(sources).map((source) => listSourceClips(camera, source)),
    ),
  );
  const clips = clipLists
    .flat()
    .map((clip) => ({ ...clip, pageKey: getPageKey(clip) }))
    .filter(({ pageKey }) => !after || comparePageKeys(pageKey, after) > 0)
    .sort((first, second) => comparePageKeys(first.pageKey, second.pageKey));
  return {
    ...buildPage(clips, limit, getPageKey),
    unavailableDeviceIds: [...unavailableDeviceIds],
  };
}
