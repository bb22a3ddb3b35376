import { CameraError } from '../cameraError';

const MAX_HEADER_BYTES = 16 * 1024;
const MAX_BODY_BYTES = 64 * 1024;
const HEADER_TERMINATOR = '\r\n\r\n';

/** An interleaved frame is `$`, a channel byte, a 16-bit length and the data (RFC 2326, 10.12). */
export const INTERLEAVED_MARKER = 0x24;
export const INTERLEAVED_HEADER_BYTES = 4;

export interface RtspResponse {
  statusCode: number;
  /** Names are lowercase. The values of a repeated header are joined with commas. */
  headers: Map<string, string>;
  body: string;
}

interface ParsedMessage {
  byteCount: number;
  /** Absent for an interleaved frame or a request from the camera. */
  response?: RtspResponse;
}

function createParseError(problem: string): CameraError {
  return new CameraError('bad_reply', `The camera's RTSP reply ${problem}.`);
}

function parseHeaders(lines: string[]): Map<string, string> {
  const headers = new Map<string, string>();
  for (const line of lines) {
    const colonIndex = line.indexOf(':');
    if (colonIndex < 0) continue;
    const name = line.slice(0, colonIndex).trim().toLowerCase();
    const value = line.slice(colonIndex + 1).trim();
    headers.set(name, headers.has(name) ? `${headers.get(name)}, ${value}` : value);
  }
  return headers;
}

function parseInterleavedFrame(data: Buffer): ParsedMessage | null {
  if (data.length < INTERLEAVED_HEADER_BYTES) return null;
  const byteCount = INTERLEAVED_HEADER_BYTES + data.readUInt16BE(2);
  return data.length < byteCount ? null : { byteCount };
}

/** Returns null if `data` does not yet hold a whole message. */
function parseMessage(data: Buffer): ParsedMessage | null {
  if (data[0] === INTERLEAVED_MARKER) return parseInterleavedFrame(data);

  const headerEnd = data.subarray(0, MAX_HEADER_BYTES).indexOf(HEADER_TERMINATOR);
  if (headerEnd < 0) {
    if (data.length < MAX_HEADER_BYTES) return null;
    throw createParseError(`has more than ${MAX_HEADER_BYTES} bytes of headers`);
  }
  const [startLine = '', ...headerLines] = data
    .toString('latin1', 0, headerEnd)
    .trim()
    .split('\r\n');
  const statusCode = /^RTSP\/1\.0 (\d{3})/.exec(startLine)?.[1];
  if (!statusCode && !startLine.endsWith(' RTSP/1.0')) throw createParseError('has no status line');

  const headers = parseHeaders(headerLines);
  const contentLength = headers.get('content-length') ?? '0';
  if (!/^\d+$/.test(contentLength) || Number(contentLength) > MAX_BODY_BYTES) {
    throw createParseError(`has a Content-Length outside 0 to ${MAX_BODY_BYTES}`);
  }
  const bodyStart = headerEnd + HEADER_TERMINATOR.length;
  const byteCount = bodyStart + Number(contentLength);
  if (data.length < byteCount) return null;
  if (!statusCode) return { byteCount };
  const body = data.toString('utf8', bodyStart, byteCount);
  return { byteCount, response: { statusCode: Number(statusCode), headers, body } };
}

/** Returns a function that takes the next chunk of a connection, and returns the responses it completes. */
export function createRtspParser(): (chunk: Buffer) => RtspResponse[] {
  let pendingData = Buffer.alloc(0);
  return (chunk) => {
    pendingData = Buffer.concat([pendingData, chunk]);
    const responses: RtspResponse[] = [];
    for (let message = parseMessage(pendingData); message; message = parseMessage(pendingData)) {
      pendingData = pendingData.subarray(message.byteCount);
      if (message.response) responses.push(message.response);
    }
    return responses;
  };
}
