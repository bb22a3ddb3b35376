import type { Page } from '@tiltwatch/contracts';
import { max } from 'date-fns/max';
import pLimit from 'p-limit';
import { runWithDeadline } from '../../cameras/deadline';
import { listAssignments } from '../../devices/assignmentQueries';
import type { Camera } from '../../devices/camera';
import { buildPage, type PageKey } from '../../http/pageCursor';
import type { ServerContext } from '../../serverContext';
import type { TimeRange } from '../localDay';
import { formatClipId, type Clip, type ClipSource, type ClipSources } from './clip';

const SOURCE_TIMEOUT_MS = 5000;
const MAX_CONCURRENT_DISK_READS = 8;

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

/** Merges every source of every device. One that fails or is slow is reported, not awaited. */
export async function listVisibleClips(
  { cameras, clock, database }: ServerContext,
  sources: ClipSources,
  { userId, day, after, limit }: ClipFilter,
): Promise<ClipPage> {
  const assignments = await listAssignments(database, userId);
  const historyStarts = new Map(assignments.map((row) => [row.deviceId, row.historyFrom]));
  const unavailableDeviceIds = new Set<string>();

  /** The oldest clips found so far. One more than a page shows that another page follows. */
  let clips: Clip[] = [];

  async function collectClips(camera: Camera, source: ClipSource): Promise<void> {
    const from = max([day.from, after?.at ?? day.from, historyStarts.get(camera.id) ?? day.to]);
    // Once the page is full, a later clip cannot be on it, and is not worth reading.
    const lastClip = clips[limit];
    const to = lastClip ? new Date(lastClip.startMs + 1) : day.to;
    if (from >= to) return;
    try {
      const deadline = { host: camera.record.name, timeoutMs: SOURCE_TIMEOUT_MS };
      // One of them may be the cursor's own clip.
      const sourceClips = await runWithDeadline(clock, deadline, () =>
        source.listClips(camera, { from, to }, limit + 2),
      );
      clips = [
        ...clips,
        ...sourceClips.filter((clip) => !after || comparePageKeys(getPageKey(clip), after) > 0),
      ]
        .sort(
          (first, second) =>
            first.startMs - second.startMs ||
            comparePageKeys(getPageKey(first), getPageKey(second)),
        )
        .slice(0, limit + 1);
    } catch (error) {
      if (camera.isOnline) camera.logger.warn({ err: error }, 'Listing clips failed');
      unavailableDeviceIds.add(camera.id);
    }
  }

  const assignedCameras = await cameras.loadAssignedCameras([...historyStarts.keys()]);
  await Promise.all([
    ...assignedCameras
      .filter((camera) => camera.hasCapability('sd'))
      .map((camera) => collectClips(camera, sources.sd)),
    pLimit(MAX_CONCURRENT_DISK_READS).map(assignedCameras, (camera) =>
      collectClips(camera, sources.server),
    ),
  ]);
  return {
    ...buildPage(clips, limit, getPageKey),
    unavailableDeviceIds: [...unavailableDeviceIds],
  };
}
