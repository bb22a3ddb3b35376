import { json as readJson } from 'node:stream/consumers';
import { idSchema } from '@tiltwatch/contracts';
import * as z from 'zod';
import { ApiError } from '../http/apiError';
import { getTransport, sendHttpRequest } from '../runtime/httpRequest';
import type { MediaMtxSettings } from '../runtime/settings';

const PATH_PREFIX = 'camera-';
const DEFAULT_TIMEOUT_MS = 5000;
const MAX_LIST_SIZE = 100_000;

type HttpMethod = 'GET' | 'POST' | 'PATCH' | 'DELETE';
type MediaMtxService = 'api' | 'hls' | 'webRtc' | 'playback';

interface MediaMtxRequest {
  method?: HttpMethod;
  headers?: Record<string, string>;
  body?: string;
  /** Applies to the reply's headers, and to each gap in its body. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

export function getPathName(deviceId: string): string {
  return PATH_PREFIX + deviceId;
}

/** Returns null for a path that Tiltwatch did not create. */
export function getPathDeviceId(pathName: string): string | null {
  const deviceId = pathName.slice(PATH_PREFIX.length);
  return pathName.startsWith(PATH_PREFIX) && idSchema.safeParse(deviceId).success ? deviceId : null;
}

function createTimeoutError(timeoutMs: number): NodeJS.ErrnoException {
  return Object.assign(new Error(`MediaMTX sent nothing for ${timeoutMs} ms`), {
    code: 'ETIMEDOUT',
  });
}

/** A failed call throws `video_unavailable`. No error quotes a reply, which may hold a camera's login. */
export function createMediaMtxClient(settings: MediaMtxSettings) {
  const auth = `${settings.username}:${settings.password}`;

  /** Returns the reply whatever its status. The caller must read its body, or `resume` it. */
  async function sendRequest(
    service: MediaMtxService,
    path: string,
    { body, timeoutMs = DEFAULT_TIMEOUT_MS, ...options }: MediaMtxRequest = {},
  ) {
    const url = new URL(settings[`${service}Url`] + path);
    const request = getTransport(url).request(url, { ...options, auth, timeout: timeoutMs });
    request.on('timeout', () => request.destroy(createTimeoutError(timeoutMs)));
    return sendHttpRequest(request, body).catch((error: NodeJS.ErrnoException) => {
      throw new ApiError('video_unavailable', `MediaMTX did not answer (${error.code}).`);
    });
  }

  /** Like `sendRequest`, but throws unless the status is 2xx. */
  async function requireReply(service: MediaMtxService, path: string, options?: MediaMtxRequest) {
    const reply = await sendRequest(service, path, options);
    if (reply.statusCode < 300) return reply;
    reply.body.resume();
    const reason =
      reply.statusCode === 401
        ? 'refused MEDIAMTX_USERNAME and MEDIAMTX_PASSWORD'
        : `answered with HTTP ${reply.statusCode}`;
    throw new ApiError('video_unavailable', `MediaMTX ${reason}.`);
  }

  async function callApi(method: HttpMethod, path: string, body?: object) {
    const reply = await requireReply('api', path, { method, body: JSON.stringify(body) });
    return readJson(reply.body);
  }

  /** Returns every item of one of the API's paged lists. */
  async function listItems<Item>(path: string, itemSchema: z.ZodType<Item>): Promise<Item[]> {
    const page = await callApi('GET', `${path}?itemsPerPage=${MAX_LIST_SIZE}`);
    return z.object({ items: z.array(itemSchema) }).parse(page).items;
  }

  async function deletePath(deviceId: string): Promise<void> {
    await callApi('DELETE', `/v3/config/paths/delete/${getPathName(deviceId)}`);
  }

  return { sendRequest, requireReply, callApi, listItems, deletePath };
}

export type MediaMtxClient = ReturnType<typeof createMediaMtxClient>;
