import * as z from 'zod';
import type { HttpReply, HttpRequest } from '../types';
import { ApiError } from './apiError';
import { createCameraCommands } from './cameraCommands';
import { createFirmwareCommands } from './firmwareCommands';
import type { Hub } from './hub';
import { createStorageCommands, renderClipFile } from './storageCommands';
import { createSystemCommands } from './systemCommands';

const requestSchema = z.array(z.object({ cmd: z.string(), param: z.unknown().optional() }));

function createJsonReply(results: object[]): HttpReply {
  return { contentType: 'application/json', body: JSON.stringify(results) };
}

function createErrorResult(cmd: string, error: unknown) {
  const { rspCode, message } = error instanceof ApiError ? error : new ApiError('param error');
  return { cmd, code: 1, error: { rspCode, detail: message } };
}

export function createHubApi(hub: Hub) {
  const handlers = new Map(
    Object.entries({
      ...createSystemCommands(hub),
      ...createCameraCommands(hub),
      ...createStorageCommands(hub),
      ...createFirmwareCommands(hub),
    }),
  );

  function requireValidToken(token: string) {
    if (!hub.sessions.isTokenValid(token)) throw new ApiError('please login first');
  }

  function runCommand(cmd: string, param: unknown, token: string) {
    if (cmd !== 'Login') requireValidToken(token);
    const handler = handlers.get(cmd);
    if (!handler) throw new ApiError('not support');
    return { cmd, code: 0, value: handler(param, token) };
  }

  return async function handleRequest({ url, body }: HttpRequest): Promise<HttpReply> {
    const { cmd = '', token = '', source = '' } = Object.fromEntries(url.searchParams);
    try {
      if (cmd === 'Download') {
        requireValidToken(token);
        return { contentType: 'application/octet-stream', body: await renderClipFile(hub, source) };
      }
      const commands = requestSchema.parse(JSON.parse(body));
      return createJsonReply(commands.map((entry) => runCommand(entry.cmd, entry.param, token)));
    } catch (error) {
      return createJsonReply([createErrorResult(cmd, error)]);
    }
  };
}
