import { pipeline, type Readable, Transform } from 'node:stream';
import type { Clock, Timer } from '../runtime/clock';
import { getTransport, type HttpResponse, sendHttpRequest } from '../runtime/httpRequest';
import { CameraError } from './cameraError';
import { createChallengeAuthenticator, type Credentials } from './challengeAuth';
import { runWithDeadline } from './deadline';
import { createTimeoutError, isConnectionReset, toCameraError } from './networkError';

/** Longer than the status poll interval, so that a PTZ command finds an open connection. */
const KEEP_ALIVE_MS = 30_000;
/** One for snapshots and one for commands. A camera accepts few connections. */
const MAX_IDLE_CONNECTIONS = 2;

export interface CameraRequest {
  method: 'GET' | 'POST';
  /** The path and query string. Never part of an error message. */
  path: string;
  headers?: Record<string, string>;
  body?: string;
  timeoutMs: number;
  /** A longer response body fails as `bad_reply`. */
  maxBytes: number;
  /** Allows a retry if an idle connection turns out to be closed. */
  isIdempotent?: boolean;
  signal?: AbortSignal;
}

/**
 * Returns every HTTP status to the caller, follows no redirect, and fails only with a `CameraError`.
 * Concurrent requests use separate connections, so a slow one never delays another.
 */
export interface CameraHttpClient {
  /** `timeoutMs` covers connecting, an authentication challenge and the whole body. */
  sendRequest(request: CameraRequest): Promise<HttpResponse<Buffer>>;
  /** `timeoutMs` covers the headers, then each gap between chunks. Read or destroy the body. */
  openStream(request: CameraRequest): Promise<HttpResponse<Readable>>;
  /** Ends every connection and pending request. */
  close(): void;
}

function createSizeError(host: string, maxBytes: number): CameraError {
  return new CameraError('bad_reply', `The reply from ${host} exceeds ${maxBytes} bytes.`);
}

async function readBody(body: AsyncIterable<Buffer>, host: string, maxBytes: number) {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw createSizeError(host, maxBytes);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks, byteCount);
}

function limitStream(source: Readable, host: string, request: CameraRequest, clock: Clock) {
  const { maxBytes, timeoutMs, signal } = request;
  let byteCount = 0;
  let idleTimer: Timer | undefined;
  const output = new Transform({
    transform(chunk: Buffer, _encoding, callback) {
      restartIdleTimer();
      byteCount += chunk.length;
      callback(byteCount > maxBytes ? createSizeError(host, maxBytes) : null, chunk);
    },
    destroy: (error, callback) => callback(error && toCameraError(error, host)),
    signal,
  });
  function restartIdleTimer() {
    idleTimer?.cancel();
    idleTimer = clock.setTimeout(
      () => output.destroy(createTimeoutError(host, timeoutMs)),
      timeoutMs,
    );
  }
  restartIdleTimer();
  return pipeline(source, output, () => idleTimer?.cancel());
}

/**
 * Creates a client that connects to `origin` only. With `credentials`, it answers Basic and Digest
 * challenges. HTTPS certificates are always verified: `NODE_EXTRA_CA_CERTS` adds a site's own CA or
 * a camera's self-signed certificate.
 */
export function createCameraHttpClient(
  origin: string,
  clock: Clock,
  credentials?: Credentials,
): CameraHttpClient {
  const url = new URL(origin);
  const { host } = url;
  const transport = getTransport(url);
  const agent = new transport.Agent({
    keepAlive: true,
    timeout: KEEP_ALIVE_MS,
    maxFreeSockets: MAX_IDLE_CONNECTIONS,
  });
  const authenticator = credentials && createChallengeAuthenticator(credentials);
  let isClosed = false;

  async function dispatchRequest(
    request: CameraRequest,
    signal: AbortSignal,
  ): Promise<HttpResponse<Readable>> {
    // A destroyed agent would open a new connection.
    if (isClosed) throw new CameraError('unreachable', `The driver for ${host} is closed.`);
    const { method, path, headers, body } = request;
    const httpRequest = transport.request(url, { agent, method, path, headers, signal });
    const authorization = authenticator?.createAuthorization(method, path);
    // Some embedded servers match header names case-sensitively.
    if (authorization) httpRequest.setHeader('Authorization', authorization);
    try {
      return await sendHttpRequest(httpRequest, body);
    } catch (error) {
      // The camera had dropped the idle connection, by its own timeout or a restart.
      const isStale = httpRequest.reusedSocket && isConnectionReset(error);
      if (isStale && request.isIdempotent) return dispatchRequest(request, signal);
      throw error;
    }
  }

  async function dispatchWithChallenge(request: CameraRequest, signal: AbortSignal) {
    const response = await dispatchRequest(request, signal);
    if (response.statusCode !== 401) return response;
    if (!authenticator?.acceptChallenge(response.headers['www-authenticate'])) return response;

    await readBody(response.body, host, request.maxBytes);
    const retryResponse = await dispatchRequest(request, signal);
    // Otherwise the next request would send the refused login twice.
    if (retryResponse.statusCode === 401) authenticator.clearChallenge();
    return retryResponse;
  }

  function runRequest<Body>(request: CameraRequest, mapBody: (body: Readable) => Promise<Body>) {
    const deadline = { host, timeoutMs: request.timeoutMs, signal: request.signal };
    return runWithDeadline(clock, deadline, async (signal) => {
      try {
        const { statusCode, headers, body } = await dispatchWithChallenge(request, signal);
        return { statusCode, headers, body: await mapBody(body) };
      } catch (error) {
        throw toCameraError(error, host);
      }
    });
  }

  return {
    sendRequest: (request) => runRequest(request, (body) => readBody(body, host, request.maxBytes)),
    openStream: (request) =>
      runRequest(request, async (body) => limitStream(body, host, request, clock)),
    close() {
      isClosed = true;
      agent.destroy();
    },
  };
}
