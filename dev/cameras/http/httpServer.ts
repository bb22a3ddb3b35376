import { createServer, type IncomingMessage, type Server } from 'node:http';
import { text as readBodyText } from 'node:stream/consumers';
import { getWallClockMs, type CameraState } from '../cameraState';
import { handleOnvifRequest } from '../onvif/dispatch';
import type { PullPoints } from '../onvif/pullPoints';
import type { PictureSource } from '../picture';
import type { HttpRequest } from '../types';
import { createStatusReply, sendReply } from './reply';
import { handleSnapshotRequest, SNAPSHOT_PATH } from './snapshot';

const VENDOR_API_PATHS = ['/cgi-bin/api.cgi', '/api.cgi'];
const KEEP_ALIVE_TIMEOUT_MS = 60_000;

async function readRequest(message: IncomingMessage): Promise<HttpRequest> {
  return {
    receivedAtMs: getWallClockMs(),
    method: message.method ?? 'GET',
    url: new URL(message.url ?? '/', 'http://127.0.0.1'),
    headers: message.headers,
    body: await readBodyText(message),
  };
}

export function createHttpServer(
  camera: CameraState,
  picture: PictureSource,
  pullPoints: PullPoints,
): Server {
  const { features, handleVendorRequest } = camera.config;

  function routeRequest(request: HttpRequest, signal: AbortSignal) {
    const path = request.url.pathname;
    if (path.startsWith('/onvif/')) return handleOnvifRequest(camera, pullPoints, request, signal);
    if (path === SNAPSHOT_PATH && features.snapshots) {
      return handleSnapshotRequest(camera, picture, request, signal);
    }
    if (VENDOR_API_PATHS.includes(path) && handleVendorRequest) return handleVendorRequest(request);
    return createStatusReply(404);
  }

  return createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, async (message, response) => {
    const disconnection = new AbortController();
    response.on('close', () => {
      if (!response.writableFinished) disconnection.abort();
    });
    try {
      const reply = await routeRequest(await readRequest(message), disconnection.signal);
      if (reply) await sendReply(response, reply, camera.misbehaviour);
      else response.destroy();
    } catch (error) {
      if (!message.socket.destroyed) console.error('Simulated camera request failed:', error);
      response.destroy();
    }
  });
}
