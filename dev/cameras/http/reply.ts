import { STATUS_CODES, type ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { setTimeout as delay } from 'node:timers/promises';
import type { HttpReply, Misbehaviour } from '../types';

const DRIP_INTERVAL_MS = 200;
const PADDING_CHUNK = Buffer.alloc(64 * 1024, ' ');
const HUGE_BODY_BYTES = 1024 ** 3;

type Delivery = 'normal' | 'hang' | 'drip' | 'truncate' | 'broken' | 'huge';

/** `format` is matched against the reply's content type, and the empty string matches all. */
const MISBEHAVIOURS: Record<Misbehaviour, { delivery: Delivery; format: string }> = {
  hang: { delivery: 'hang', format: '' },
  drip: { delivery: 'drip', format: '' },
  truncate: { delivery: 'truncate', format: '' },
  brokenXml: { delivery: 'broken', format: 'xml' },
  brokenJson: { delivery: 'broken', format: 'json' },
  brokenJpeg: { delivery: 'broken', format: 'jpeg' },
  hugeXml: { delivery: 'huge', format: 'xml' },
  hugeJson: { delivery: 'huge', format: 'json' },
  hugeJpeg: { delivery: 'huge', format: 'jpeg' },
};

export function createStatusReply(status: number, headers?: Record<string, string>): HttpReply {
  return { status, headers, contentType: 'text/plain', body: `${status} ${STATUS_CODES[status]}` };
}

function chooseDelivery(reply: HttpReply, misbehaviour: Misbehaviour | null): Delivery {
  if (!misbehaviour) return 'normal';
  const { delivery, format } = MISBEHAVIOURS[misbehaviour];
  return reply.contentType.includes(format) ? delivery : 'normal';
}

async function* generateSlowBytes(body: Buffer) {
  for (const byte of body) {
    yield Buffer.of(byte);
    await delay(DRIP_INTERVAL_MS);
  }
}

function* generateHugeBody(prefix: Buffer) {
  yield prefix;
  for (let byteCount = 0; byteCount < HUGE_BODY_BYTES; byteCount += PADDING_CHUNK.length) {
    yield PADDING_CHUNK;
  }
}

export async function sendReply(
  response: ServerResponse,
  reply: HttpReply,
  misbehaviour: Misbehaviour | null,
): Promise<void> {
  const body = Buffer.from(reply.body);
  const firstHalf = body.subarray(0, Math.floor(body.length / 2));
  const status = reply.status ?? 200;
  const headers = { ...reply.headers, 'Content-Type': reply.contentType };

  switch (chooseDelivery(reply, misbehaviour)) {
    case 'normal':
      response.writeHead(status, { ...headers, 'Content-Length': body.length }).end(body);
      return;
    case 'hang':
      return;
    case 'drip':
      return pipeline(generateSlowBytes(body), response.writeHead(status, headers));
    case 'truncate':
      response.writeHead(status, { ...headers, 'Content-Length': body.length });
      response.write(firstHalf, () => response.destroy());
      return;
    case 'broken':
      response.writeHead(status, headers).end(firstHalf);
      return;
    case 'huge':
      return pipeline(generateHugeBody(firstHalf), response.writeHead(status, headers));
  }
}
