import { idSchema } from '@tiltwatch/contracts';
import { request, type Dispatcher } from 'undici';
import * as z from 'zod';
import { ApiError } from '../http/apiError';
import type { MediaMtxSettings } from '../runtime/settings';

const PATH_PREFIX = 'camera-';
const DEFAULT_TIMEOUT_MS = 5000;
const MAX_LIST_SIZE = 100_000;

type MediaMtxService = 'api' | 'hls' | 'webRtc' | 'playback';

interface MediaMtxRequest {
  method?: Dispatcher.HttpMethod;
  contentType?: string;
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

/** A failed call throws `video_unavailable`. No error quotes a reply, which may hold a camera's login. */
export function createMediaMtxClient(settings: MediaMtxSettings) {
  const credentials = Buffer.from(`${settings.username}:${settings.password}`).toString('base64');

  /** Returns the reply whatever its status. The caller must consume or dump its body. */
  async function sendRequest(
    service: MediaMtxService,
    path: string,
    { contentType, timeoutMs = DEFAULT_TIMEOUT_MS, ...options }: MediaMtxRequest = {},
  ): Promise<Dispatcher.ResponseData> {
    return request(settings[`${service}Url`] + path, {
      ...options,
      headers: { authorization: `Basic ${credentials}`, 'content-type': contentType },
      headersTimeout: timeoutMs,
      bodyTimeout: timeoutMs,
    }).catch((error: NodeJS.ErrnoException) => {
      throw new ApiError('video_unavailable', `MediaMTX did not answer (${error.code}).`);
    });
  }

  /** Like `sendRequest`, but throws unless the status is 2xx. */
  async function requireReply(service: MediaMtxService, path: string, options?: MediaMtxRequest) {
    const reply = await sendRequest(service, path, options);
    if (reply.statusCode < 300) return reply;
    await reply.body.dump();
    const reason =
      reply.statusCode === 401
        ? 'refused MEDIAMTX_USERNAME and MEDIAMTX_PASSWORD'
        : `answered with HTTP ${reply.statusCode}`;
    throw new ApiError('video_unavailable', `MediaMTX ${reason}.`);
  }

  async function callApi(method: Dispatcher.HttpMethod, path: string, body?: object) {
    const reply = await requireReply('api', path, { method, body: JSON.stringify(body) });
    return reply.body.json();
  }

  /** Returns every item of one of the API's paged lists. */
  async function listItems<Item>(path: string, itemSchema: z.ZodType<Item>): Promise<Item[]> {
    const page = await callApi('GET', `${path}?itemsPerPage=${MAX_LIST_SIZE}`);
    return z.object({ items: z.array(itemSchema) }).parse(page).items;
  }

  return { sendRequest, requireReply, callApi, listItems };
}

export type MediaMtxClient = ReturnType<typeof createMediaMtxClient>;
