import { ApiError } from '../../http/apiError';
import { createMediaMtxClient, getPathName } from '../../live/mediaMtxClient';
import type { Settings } from '../../runtime/settings';
import type { ClipSource } from './clip';
import { listSegments } from './segmentFiles';

const PLAYBACK_TIMEOUT_MS = 30_000;

/** The clips that MediaMTX recorded. They are listed from disk, so the list works while it is down. */
export function createServerSource(settings: Settings): ClipSource {
  const client = settings.mediaMtx && createMediaMtxClient(settings.mediaMtx);

  return {
    async listClips(camera, range, limit) {
      const segments = await listSegments(settings, camera.id, range, limit);
      return segments.map(({ exactStartAt, startMs, durationMs }) => ({
        deviceId: camera.id,
        sourceName: 'server',
        startMs,
        durationSec: Math.ceil(durationMs / 1000),
        sourceKey: exactStartAt,
      }));
    },

    // A segment is fragmented MP4, in which players cannot seek. MediaMTX repackages it.
    async openClip(camera, { sourceKey, durationSec }, signal) {
      if (!client)
        throw new ApiError('video_unavailable', 'Playback needs the MEDIAMTX_ settings.');
      const query = new URLSearchParams({
        path: getPathName(camera.id),
        start: sourceKey,
        duration: String(durationSec),
        format: 'mp4',
      });
      const options = { signal, timeoutMs: PLAYBACK_TIMEOUT_MS };
      return (await client.requireReply('playback', `/get?${query}`, options)).body;
    },
  };
}
