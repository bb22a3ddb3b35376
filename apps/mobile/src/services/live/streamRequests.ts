import { endpoints, type Device, type Stream } from '@tiltwatch/contracts';
import axios from 'axios';
import { callApi, resolveUrl } from '../api';

const PREFETCH_TIMEOUT_MS = 3000;
const CLOSE_TIMEOUT_MS = 5000;

interface StreamRequest {
  /** Resolves to the sources, best first, with absolute URLs. */
  sources: Promise<Stream['sources']>;
  /** Ends the stream on the server, also if it has not opened yet. */
  close(): void;
}

const prefetches = new Map<
  string,
  { request: StreamRequest; expiryTimer: ReturnType<typeof setTimeout> }
>();

function sendStreamRequest(deviceId: string): StreamRequest {
  const stream = callApi(endpoints.openStream, { params: { deviceId } }).then((reply) => ({
    sources: reply.sources.map(({ kind, url }) => ({ kind, url: resolveUrl(url) })),
    closeUrl: resolveUrl(reply.closeUrl),
  }));
  return {
    sources: stream.then(({ sources }) => sources),
    close() {
      stream
        .then(({ closeUrl }) => axios.delete(closeUrl, { timeout: CLOSE_TIMEOUT_MS }))
        // The server closes a stream that is not played, so a failure needs no handling.
        .catch(() => undefined);
    },
  };
}

/** Call it just before navigating, so that the camera takes its snapshot while Live View mounts. */
export function prefetchStream({ id, online }: Pick<Device, 'id' | 'online'>): void {
  if (!online || prefetches.has(id)) return;
  const request = sendStreamRequest(id);
  // Live View reports the failure when it takes the request.
  request.sources.catch(() => undefined);
  const expiryTimer = setTimeout(() => {
    prefetches.delete(id);
    request.close();
  }, PREFETCH_TIMEOUT_MS);
  prefetches.set(id, { request, expiryTimer });
}

export function requestStream(deviceId: string): StreamRequest {
  const prefetch = prefetches.get(deviceId);
  if (!prefetch) return sendStreamRequest(deviceId);
  prefetches.delete(deviceId);
  clearTimeout(prefetch.expiryTimer);
  return prefetch.request;
}
