import { finished } from 'node:stream';
import { buildPath, endpoints, type Recording } from '@tiltwatch/contracts';
import * as z from 'zod';
import { ApiError } from '../../http/apiError';
import { decodeCursor } from '../../http/pageCursor';
import { sendFile } from '../../http/sendFile';
import type { ServerContext } from '../../serverContext';
import { getLocalDayRange } from '../localDay';
import {
  createClipNotFoundError,
  formatClipId,
  formatClipName,
  parseClipId,
  parseClipName,
  type Clip,
  type ClipKey,
  type ClipSources,
} from './clip';
import type { ClipCache } from './clipCache';
import { createPlaybackGrants } from './playbackGrants';
import { findSessionClipAccess } from './playbackQueries';
import { listVisibleClips } from './recordingList';

const clipIdSchema = z.string().refine((clipId) => parseClipId(clipId) !== null);

/** Returns the clip's camera and the session's user. Throws a 401 or 404 if the session may not play it. */
async function requireClipAccess(
  { cameras, database }: ServerContext,
  sessionId: string,
  key: ClipKey,
) {
  const clipAccess = await findSessionClipAccess(database, sessionId, key);
  if (!clipAccess) throw new ApiError('unauthenticated', 'The session has ended.');
  if (!clipAccess.isClipVisible) throw createClipNotFoundError();
  const { userId } = clipAccess;
  return { userId, camera: await cameras.requireCamera(userId, key.deviceId) };
}

export function addRecordingRoutes(
  context: ServerContext,
  sources: ClipSources,
  cache: ClipCache,
): void {
  const { routes, access } = context;
  const grants = createPlaybackGrants(context);

  function convertToRecording(clip: Clip, sessionId: string): Recording {
    const clipName = formatClipName(clip);
    const grant = grants.issueGrant(sessionId, clipName);
    return {
      id: formatClipId(clip),
      deviceId: clip.deviceId,
      startAt: new Date(clip.startMs).toISOString(),
      durationSec: clip.durationSec,
      playbackUrl: buildPath(endpoints.getRecordingFile, { grant, clipName }),
    };
  }

  routes.addRoute(endpoints.listRecordings, async ({ session, query }) => {
    const { items, nextCursor, unavailableDeviceIds } = await listVisibleClips(context, sources, {
      userId: session.userId,
      day: getLocalDayRange(query.date, query.tz),
      after: decodeCursor(query.cursor, clipIdSchema),
      limit: query.limit,
    });
    return {
      items: items.map((clip) => convertToRecording(clip, session.id)),
      nextCursor,
      ...(unavailableDeviceIds.length > 0 && { unavailableDeviceIds }),
    };
  });

  routes.addRoute(endpoints.preparePlayback, async ({ session, params }) => {
    const key = parseClipId(params.recordingKey);
    if (!key) throw createClipNotFoundError();
    const { camera } = await requireClipAccess(context, session.id, key);
    return convertToRecording(await cache.prepareClip(camera, key), session.id);
  });

  routes.addRoute(endpoints.getRecordingFile, async ({ params: { grant, clipName }, response }) => {
    const sessionId = grants.verifyGrant(grant, clipName);
    const clip = parseClipName(clipName);
    if (!clip) throw createClipNotFoundError();
    const { userId, camera } = await requireClipAccess(context, sessionId, clip);

    grants.extendGrant(grant);
    const stopWatching = access.watchDeviceAccess({ id: sessionId, userId }, camera.id, () =>
      response.destroy(),
    );
    finished(response, () => {
      stopWatching();
      grants.extendGrant(grant);
    });
    sendFile(response, await cache.getClipPath(camera, clip));
  });
}
