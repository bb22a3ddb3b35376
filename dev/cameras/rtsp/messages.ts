export const RTP_HEADER_BYTES = 12;

const INTERLEAVED_MARKER = 0x24;
const INTERLEAVED_HEADER_BYTES = 4;
const HEADER_TERMINATOR = '\r\n\r\n';

const STATUS_TEXTS = {
  200: 'OK',
  401: 'Unauthorized',
  404: 'Stream Not Found',
  454: 'Session Not Found',
  461: 'Unsupported Transport',
  501: 'Not Implemented',
  551: 'Option Not Supported',
};

export interface RtspRequest {
  kind: 'request';
  method: string;
  uri: string;
  /** Keyed by lower-case name. */
  headers: Record<string, string>;
}

interface InterleavedPacket {
  kind: 'packet';
  channel: number;
  packet: Buffer;
}

export interface RtspReply {
  status: keyof typeof STATUS_TEXTS;
  headers?: Record<string, string>;
  body?: string;
}

type ParsedMessage = (RtspRequest | InterleavedPacket) & { byteCount: number };

function parsePacket(buffer: Buffer): ParsedMessage | null {
  if (buffer.length < INTERLEAVED_HEADER_BYTES) return null;
  const byteCount = INTERLEAVED_HEADER_BYTES + buffer.readUInt16BE(2);
  const packet = buffer.subarray(INTERLEAVED_HEADER_BYTES, byteCount);
  return { kind: 'packet', channel: buffer.readUInt8(1), packet, byteCount };
}

function parseRequest(buffer: Buffer): ParsedMessage | null {
  const headerEndIndex = buffer.indexOf(HEADER_TERMINATOR);
  if (headerEndIndex < 0) return null;
  const text = buffer.toString('utf8', 0, headerEndIndex);
  const [method = '', uri = ''] = text.split(' ');
  const headers: RtspRequest['headers'] = {};
  for (const [, name = '', value = ''] of text.matchAll(/^([\w-]+): *(.*)$/gm)) {
    headers[name.toLowerCase()] = value;
  }
  const bodyByteCount = Math.max(Number(headers['content-length'] ?? 0), 0);
  const byteCount = headerEndIndex + HEADER_TERMINATOR.length + bodyByteCount;
  return { kind: 'request', method, uri, headers, byteCount };
}

/** Parses the first message in `buffer`. Returns null until all of it has arrived. */
export function parseMessage(buffer: Buffer): ParsedMessage | null {
  const message = buffer[0] === INTERLEAVED_MARKER ? parsePacket(buffer) : parseRequest(buffer);
  return message && message.byteCount <= buffer.length ? message : null;
}

export function formatReply(
  request: RtspRequest,
  { status, headers, body = '' }: RtspReply,
): string {
  const allHeaders = { CSeq: request.headers.cseq, ...headers, 'Content-Length': body.length };
  const lines = Object.entries(allHeaders).map(([name, value]) => `${name}: ${value}`);
  return [`RTSP/1.0 ${status} ${STATUS_TEXTS[status]}`, ...lines, '', body].join('\r\n');
}

export function formatPacket(channel: number, packet: Buffer): Buffer {
  const header = Buffer.of(INTERLEAVED_MARKER, channel, 0, 0);
  header.writeUInt16BE(packet.length, 2);
  return Buffer.concat([header, packet]);
}
