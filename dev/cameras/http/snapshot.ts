import { once } from 'node:events';
import { sleep } from '@tiltwatch/server/runtime/clock';
import {
  BASIC_CHALLENGE,
  createDigestChallenge,
  verifyBasic,
  verifyDigest,
} from '../authentication';
import type { CameraState } from '../cameraState';
import type { PictureSource } from '../picture';
import type { HttpReply, HttpRequest } from '../types';
import { createStatusReply } from './reply';

export const SNAPSHOT_PATH = '/snapshot.jpg';

export async function handleSnapshotRequest(
  camera: CameraState,
  picture: PictureSource,
  { method, url, headers: { authorization }, receivedAtMs }: HttpRequest,
  signal: AbortSignal,
): Promise<HttpReply> {
  const { quirks, clock, snapshotDelayMs } = camera.config;
  if (quirks.redirectsSnapshots && url.search !== '?redirected') {
    return createStatusReply(302, { Location: `${SNAPSHOT_PATH}?redirected` });
  }

  const usesBasic = quirks.snapshotAuthentication === 'basic';
  const isAuthenticated = usesBasic
    ? verifyBasic(camera, authorization)
    : verifyDigest(camera, { method, uri: url.pathname + url.search, authorization });
  if (!isAuthenticated) {
    const challenge = usesBasic ? BASIC_CHALLENGE : createDigestChallenge(camera, 'http');
    return createStatusReply(401, { 'WWW-Authenticate': challenge });
  }

  camera.counters.snapshots += 1;
  camera.logRequest({ protocol: 'snapshot', operation: 'Snapshot', receivedAtMs });
  if (camera.isStalled) await once(camera.events, 'stallEnd', { signal });
  const delay = snapshotDelayMs > 0 ? sleep(clock, snapshotDelayMs, signal) : null;
  const body = await picture.captureJpeg();
  await delay;
  return { contentType: 'image/jpeg', body };
}
