import path from 'node:path';
import type { Camera } from '../../devices/camera';
import type { ServerContext } from '../../serverContext';
import {
  createClipNotFoundError,
  formatClipId,
  formatClipName,
  type Clip,
  type ClipKey,
  type ClipSources,
  type SourceClip,
} from './clip';
import { openFileCache } from './fileCache';

const MAX_CACHE_BYTES = 1024 ** 3;

/** Neither MediaMTX nor a camera answers Range requests, so a clip is played from a local copy. */
export async function openClipCache(context: ServerContext, sources: ClipSources) {
  const directory = path.join(context.settings.dataDirectory, 'playback-cache');
  const files = await openFileCache(context, { directory, maxBytes: MAX_CACHE_BYTES });

  context.cameras.startWorkers((camera) => ({
    handleChange() {
      if (camera.toDevice().sdStatus !== 'ok') files.evictByPrefix(`${camera.id}_sd_`);
    },
    close: () => files.evictByPrefix(camera.id),
  }));

  /** Throws a 404 if the clip was deleted or formatted away. */
  async function requireSourceClip(camera: Camera, key: ClipKey): Promise<SourceClip> {
    const range = { from: new Date(key.startMs), to: new Date(key.startMs + 1) };
    const [clip] = await sources[key.sourceName].listClips(camera, range, 1);
    if (clip) return clip;
    files.evictByPrefix(`${formatClipId(key)}_`);
    throw createClipNotFoundError();
  }

  return {
    /** Checks that the source still has the clip, and resolves once its copy is whole. */
    async prepareClip(camera: Camera, key: ClipKey): Promise<Clip> {
      const clip = await requireSourceClip(camera, key);
      await files.getFilePath(formatClipName(clip), (signal) =>
        sources[clip.sourceName].openClip(camera, clip, signal),
      );
      return clip;
    },

    /** Asks the source only if there is no copy, so that seeking never waits for a camera. */
    getClipPath(camera: Camera, clip: Clip): Promise<string> {
      return files.getFilePath(formatClipName(clip), async (signal) => {
        const { sourceKey } = await requireSourceClip(camera, clip);
        return sources[clip.sourceName].openClip(camera, { ...clip, sourceKey }, signal);
      });
    },
  };
}

export type ClipCache = Awaited<ReturnType<typeof openClipCache>>;
