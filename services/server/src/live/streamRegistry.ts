import { randomBytes } from 'node:crypto';
import { EventEmitter, setMaxListeners } from 'node:events';
import { MAX_STREAMS_PER_SESSION, STREAM_IDLE_TIMEOUT_MS } from '@tiltwatch/contracts';
import type { Camera } from '../devices/camera';
import { ApiError } from '../http/apiError';
import type { Session } from '../http/routeTable';
import type { Timer } from '../runtime/clock';
import type { ServerContext } from '../serverContext';

const GRANT_BYTES = 24;

/** One session's permission to watch one camera. */
export interface OpenStream {
  /** The secret in the stream's URLs. */
  readonly grant: string;
  readonly sessionId: string;
  readonly camera: Camera;
  /** Aborts when the stream closes. */
  readonly signal: AbortSignal;
  renewedAtMs: number;
  /** The sequence number of the last still that the stream returned. */
  stillSequence: number;
  /** Restarts the idle timeouts of the stream and of a battery camera. */
  renew(): void;
  close(): void;
}

export const createStreamEndedError = () =>
  new ApiError('not_found', 'No such stream. It may have ended.');

export function createStreamRegistry({ access, clock }: ServerContext) {
  const streamsByGrant = new Map<string, OpenStream>();
  const events = new EventEmitter<{ lastViewerLeft: [camera: Camera] }>();

  const listStreams = () => [...streamsByGrant.values()];
  const listCameraStreams = (camera: Camera) =>
    listStreams().filter((stream) => stream.camera === camera);
  const hasViewers = (camera: Camera) => listCameraStreams(camera).length > 0;

  function closeExcessStreams(sessionId: string): void {
    listStreams()
      .filter((stream) => stream.sessionId === sessionId)
      .sort((a, b) => a.renewedAtMs - b.renewedAtMs)
      .slice(0, -MAX_STREAMS_PER_SESSION)
      .forEach((stream) => stream.close());
  }

  function openStream(session: Session, camera: Camera): OpenStream {
    const controller = new AbortController();
    setMaxListeners(0, controller.signal);
    const stopWatchingAccess = access.watchDeviceAccess(session, camera.id, () => stream.close());
    let idleTimer: Timer | undefined;

    const stream: OpenStream = {
      grant: randomBytes(GRANT_BYTES).toString('base64url'),
      sessionId: session.id,
      camera,
      signal: controller.signal,
      renewedAtMs: clock.now(),
      stillSequence: 0,
      renew() {
        stream.renewedAtMs = clock.now();
        camera.markUsed();
        idleTimer?.cancel();
        idleTimer = clock.setTimeout(stream.close, STREAM_IDLE_TIMEOUT_MS);
      },
      close() {
        if (!streamsByGrant.delete(stream.grant)) return;
        idleTimer?.cancel();
        stopWatchingAccess();
        controller.abort();
        if (!hasViewers(camera)) events.emit('lastViewerLeft', camera);
      },
    };
    streamsByGrant.set(stream.grant, stream);
    stream.renew();
    closeExcessStreams(session.id);
    return stream;
  }

  return {
    events,
    hasViewers,
    openStream,

    /** The access check of every `:grant` route. It counts as playing the stream. */
    requireStream(grant: string): OpenStream {
      const stream = streamsByGrant.get(grant);
      if (!stream) throw createStreamEndedError();
      stream.renew();
      return stream;
    },

    closeCameraStreams(camera: Camera): void {
      for (const stream of listCameraStreams(camera)) stream.close();
    },
  };
}

export type StreamRegistry = ReturnType<typeof createStreamRegistry>;
