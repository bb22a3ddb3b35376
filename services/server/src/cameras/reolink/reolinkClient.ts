import { posix } from 'node:path';
import { escape } from 'node:querystring';
import type { Readable } from 'node:stream';
import * as z from 'zod';
import type { Clock } from '../../runtime/clock';
import { CameraError } from '../cameraError';
import { createCameraHttpClient } from '../cameraHttp';
import type { Credentials } from '../challengeAuth';
import { API_PATH, CommandError, postCommand, type ReolinkCommand } from './reolinkRequest';
import { createReolinkSession } from './reolinkSession';

const INVALID_TOKEN_CODES = [-6, -21];
const DOWNLOAD_TIMEOUT_MS = 20_000;
const MAX_DOWNLOAD_BYTES = 1024 ** 3;
const TOKEN_CHECK_COMMAND = { name: 'GetDevInfo', valueSchema: z.unknown(), timeoutMs: 5000 };

export interface ReolinkClient {
  sendCommand<Value>(command: ReolinkCommand<Value>): Promise<Value>;
  downloadFile(fileName: string, signal: AbortSignal): Promise<Readable>;
  /** Logs out, then ends every connection. Never rejects. */
  close(): Promise<void>;
}

function isInvalidTokenError(error: unknown): boolean {
  return error instanceof CommandError && INVALID_TOKEN_CODES.includes(error.responseCode);
}

function createDownloadPath(fileName: string, token: string): string {
  // Slashes stay unescaped, as in the vendor's guide.
  const source = fileName.split('/').map(escape).join('/');
  const output = escape(posix.basename(fileName));
  return `${API_PATH}?cmd=Download&source=${source}&output=${output}&token=${escape(token)}`;
}

/** Recognizes the API by its demand for a login, so no credentials go to another service. */
export async function hasReolinkApi(origin: string, clock: Clock): Promise<boolean> {
  const http = createCameraHttpClient(origin, clock);
  try {
    await postCommand(http, TOKEN_CHECK_COMMAND);
    return true;
  } catch (error) {
    return error instanceof CommandError;
  } finally {
    http.close();
  }
}

export function createReolinkClient(
  origin: string,
  credentials: Credentials,
  clock: Clock,
): ReolinkClient {
  const http = createCameraHttpClient(origin, clock);
  const session = createReolinkSession(http, credentials, clock);

  async function sendCommand<Value>(command: ReolinkCommand<Value>) {
    const token = await session.getToken();
    try {
      return await postCommand(http, command, token);
    } catch (error) {
      if (!isInvalidTokenError(error)) throw error;
      // A reboot invalidates every token before its lease ends.
      session.invalidateToken(token);
      return postCommand(http, command, await session.getToken());
    }
  }

  async function downloadFile(fileName: string, signal: AbortSignal) {
    // Replaces an invalid token first, because the reply to Download is streamed, not parsed.
    await sendCommand(TOKEN_CHECK_COMMAND);
    const { statusCode, headers, body } = await http.openStream({
      method: 'GET',
      path: createDownloadPath(fileName, await session.getToken()),
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
      maxBytes: MAX_DOWNLOAD_BYTES,
      signal,
    });
    // An error can arrive as HTTP 200 with a JSON body labelled text/html.
    if (statusCode !== 200 || /^text\/|json/.test(String(headers['content-type']))) {
      body.destroy();
      throw new CameraError('refused', `Download returned no file (HTTP ${statusCode}).`);
    }
    return body;
  }

  return {
    sendCommand,
    downloadFile,
    async close() {
      await session.logOut();
      http.close();
    },
  };
}
