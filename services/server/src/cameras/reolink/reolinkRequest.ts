import * as z from 'zod';
import { CameraError, type CameraErrorKind } from '../cameraError';
import type { CameraHttpClient } from '../cameraHttp';

export const API_PATH = '/cgi-bin/api.cgi';
const DEFAULT_TIMEOUT_MS = 10_000;
const DEFAULT_MAX_LIST_LENGTH = 256;
const MAX_REPLY_BYTES = 2 * 1024 * 1024;

/** By the `rspCode` of the vendor's guide. Any other code is `refused`. */
const ERRORS: { codes: number[]; kind: CameraErrorKind; reason: string }[] = [
  { codes: [-7, -27, -501, -502, -503], kind: 'login_refused', reason: 'invalid credentials' },
  { codes: [-105, -506], kind: 'login_refused', reason: 'too many login attempts' },
  { codes: [-5, -500, -507], kind: 'busy', reason: 'session limit reached' },
  { codes: [-31, -221], kind: 'busy', reason: 'device busy' },
  { codes: [-9, -24, -26], kind: 'unsupported', reason: 'not supported or not permitted' },
  { codes: [-8], kind: 'timeout', reason: 'timeout inside the device' },
  { codes: [-99], kind: 'unreachable', reason: 'channel offline' },
  { codes: [-30], kind: 'refused', reason: 'firmware is already current' },
];

const replySchema = z.tuple([
  z.union([
    z.object({ error: z.object({ rspCode: z.int() }) }),
    z.object({ code: z.literal(0), value: z.unknown() }),
  ]),
]);

/** The value of a command that returns no data. */
export const acknowledgementSchema = z.object({ rspCode: z.literal(200) });

/** Checks the length first, because zod spends time and memory on each invalid item. */
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  maxLength = DEFAULT_MAX_LIST_LENGTH,
) {
  return z.array(z.unknown()).max(maxLength).pipe(z.array(itemSchema));
}

export interface ReolinkCommand<Value> {
  name: string;
  param?: object;
  valueSchema: z.ZodType<Value>;
  timeoutMs?: number;
}

/** An error reply. Its `detail` text is left out, because a device could echo a secret in it. */
export class CommandError extends CameraError {
  constructor(
    commandName: string,
    readonly responseCode: number,
  ) {
    const error = ERRORS.find(({ codes }) => codes.includes(responseCode));
    super(
      error?.kind ?? 'refused',
      `${commandName} failed: ${error?.reason ?? 'refused'} (rspCode ${responseCode}).`,
    );
  }
}

function parseReply<Value>(body: Buffer, command: ReolinkCommand<Value>) {
  try {
    const [reply] = replySchema.parse(JSON.parse(body.toString()));
    return 'error' in reply ? reply : { value: command.valueSchema.parse(reply.value) };
  } catch {
    // Parser errors quote the body, which may contain the token.
    throw new CameraError('bad_reply', `The reply to ${command.name} is malformed.`);
  }
}

export async function postCommand<Value>(
  http: CameraHttpClient,
  command: ReolinkCommand<Value>,
  token?: string,
): Promise<Value> {
  const query = new URLSearchParams({ cmd: command.name, ...(token && { token }) });
  const { statusCode, body } = await http.sendRequest({
    method: 'POST',
    path: `${API_PATH}?${query}`,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify([{ cmd: command.name, action: 0, param: command.param ?? {} }]),
    timeoutMs: command.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    maxBytes: MAX_REPLY_BYTES,
  });
  if (statusCode !== 200) {
    throw new CameraError('bad_reply', `${command.name} returned HTTP ${statusCode}.`);
  }

  const reply = parseReply(body, command);
  if ('error' in reply) throw new CommandError(command.name, reply.error.rspCode);
  return reply.value;
}

/** A `catch` handler for a command that some models reject. Other errors pass through. */
export function ignoreRejectedCommand(error: unknown): undefined {
  if (error instanceof CommandError && ['unsupported', 'refused'].includes(error.kind)) return;
  throw error;
}
