import { connect } from 'node:net';
import { addAbortSignal } from 'node:stream';
import type { Clock } from '../../runtime/clock';
import { CameraError, type CameraErrorKind } from '../cameraError';
import { createChallengeAuthenticator, type Credentials } from '../challengeAuth';
import { runWithDeadline } from '../deadline';
import { toCameraError } from '../networkError';
import {
  createRtspParser,
  INTERLEAVED_HEADER_BYTES,
  INTERLEAVED_MARKER,
  type RtspResponse,
} from './rtspParser';

const DEFAULT_PORT = 554;
const DEFAULT_TIMEOUT_MS = 5000;
const MAX_UNSENT_BYTES = 64 * 1024;
const STATUS_KINDS: Record<number, CameraErrorKind> = {
  401: 'login_refused',
  453: 'busy',
  503: 'busy',
  551: 'unsupported',
};

export interface RtspTarget {
  url: URL;
  credentials: Credentials;
  /** Destroys the connection when it aborts. */
  signal: AbortSignal;
}

interface RtspRequest {
  method: string;
  /** Only written in the request line: it never changes where the connection goes. */
  uri: string;
  headers: Record<string, string>;
  timeoutMs?: number;
}

export interface RtspConnection {
  /** Answers an authentication challenge, and rejects unless the final status is 200. */
  sendRequest(request: RtspRequest): Promise<RtspResponse>;
  sendInterleavedFrame(channel: number, data: Buffer): void;
  readonly closed: Promise<void>;
  destroy(): void;
}

function formatRequest(
  { method, uri, headers }: RtspRequest,
  sequenceNumber: number,
  authorization: string | undefined,
): Buffer {
  const lines = [`${method} ${uri} RTSP/1.0`, `CSeq: ${sequenceNumber}`, 'User-Agent: Tiltwatch'];
  for (const [name, value] of Object.entries(headers)) lines.push(`${name}: ${value}`);
  if (authorization) lines.push(`Authorization: ${authorization}`);
  return Buffer.from(`${lines.join('\r\n')}\r\n\r\n`, 'latin1');
}

function formatInterleavedFrame(channel: number, data: Buffer): Buffer {
  const header = Buffer.alloc(INTERLEAVED_HEADER_BYTES);
  header.writeUInt8(INTERLEAVED_MARKER, 0);
  header.writeUInt8(channel, 1);
  header.writeUInt16BE(data.length, 2);
  return Buffer.concat([header, data]);
}

/** Opens the socket, and pairs each response with its request. RTSP answers in request order. */
function openRtspSocket({ url, signal }: RtspTarget) {
  const port = Number(url.port || DEFAULT_PORT);
  const host = `${url.hostname}:${port} (RTSP)`;
  const socket = connect({ host: url.hostname.replace(/^\[|\]$/g, ''), port, noDelay: true });
  const parseChunk = createRtspParser();
  const responseHandlers: ((response: RtspResponse) => void)[] = [];
  let closeError = new CameraError('unreachable', `The camera at ${host} closed the connection.`);

  addAbortSignal(signal, socket);
  socket.on('error', (error) => (closeError = toCameraError(error, host)));
  socket.on('data', (chunk) => {
    try {
      for (const response of parseChunk(chunk)) responseHandlers.shift()?.(response);
    } catch (error) {
      socket.destroy(toCameraError(error, host));
    }
  });
  const closed = new Promise<void>((resolve) => socket.once('close', () => resolve()));

  function exchangeMessage(message: Buffer) {
    return new Promise<RtspResponse>((resolve, reject) => {
      responseHandlers.push(resolve);
      void closed.then(() => reject(closeError));
      socket.write(message);
    });
  }

  return { socket, host, closed, exchangeMessage };
}

export function connectRtsp(target: RtspTarget, clock: Clock): RtspConnection {
  if (target.url.protocol !== 'rtsp:') {
    throw new CameraError('unsupported', 'The RTSP backchannel is not supported over TLS.');
  }
  const { socket, host, closed, exchangeMessage } = openRtspSocket(target);
  const authenticator = createChallengeAuthenticator(target.credentials);
  let sequenceNumber = 0;

  function dispatchRequest(request: RtspRequest) {
    sequenceNumber += 1;
    const authorization = authenticator.createAuthorization(request.method, request.uri);
    return exchangeMessage(formatRequest(request, sequenceNumber, authorization));
  }

  async function dispatchWithChallenge(request: RtspRequest) {
    let response = await dispatchRequest(request);
    const challenge = response.headers.get('www-authenticate');
    if (response.statusCode === 401 && authenticator.acceptChallenge(challenge)) {
      response = await dispatchRequest(request);
    }
    if (response.statusCode === 200) return response;
    throw new CameraError(
      STATUS_KINDS[response.statusCode] ?? 'refused',
      `The camera answered RTSP ${request.method} with status ${response.statusCode}.`,
    );
  }

  return {
    sendRequest(request) {
      const { timeoutMs = DEFAULT_TIMEOUT_MS } = request;
      return runWithDeadline(clock, { host, timeoutMs }, () => dispatchWithChallenge(request));
    },
    sendInterleavedFrame(channel, data) {
      // A camera that has stopped reading must not grow the write buffer.
      if (socket.writableLength > MAX_UNSENT_BYTES) socket.destroy();
      else socket.write(formatInterleavedFrame(channel, data));
    },
    closed,
    destroy: () => socket.destroy(),
  };
}
