import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { ERROR_STATUS, LIMITS } from '@tiltwatch/contracts';
import { match } from 'path-to-regexp';
import { WebSocketServer } from 'ws';
import type { Logger } from '../runtime/logger';
import { ApiError, convertToApiError } from './apiError';
import { authorizeCall, type Guards } from './guards';
import type { SocketRoute } from './routeTable';

function refuseUpgrade(connection: Duplex, { code, message }: ApiError): void {
  const status = ERROR_STATUS[code];
  const body = JSON.stringify({ code, message });
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    '',
    body,
  ];
  connection.end(lines.join('\r\n'), () => connection.destroy());
}

/** Puts WebSocket upgrades, which Express never sees, behind the same guards as every other route. */
export function acceptSocketUpgrades(
  server: Server,
  routes: SocketRoute[],
  guards: Guards,
  logger: Logger,
): WebSocketServer {
  const socketServer = new WebSocketServer({ noServer: true, maxPayload: LIMITS.maxBodyBytes });
  const matchers = routes.map((route) => ({
    route,
    matchPath: match(route.endpoint.path, { decode: false }),
  }));

  async function authorizeUpgrade(request: IncomingMessage) {
    const [pathname = ''] = (request.url ?? '').split('?');
    for (const { route, matchPath } of matchers) {
      const result = matchPath(pathname);
      if (result)
        return route.handleCall(
          await authorizeCall(guards, route.endpoint, request, result.params),
        );
    }
    throw new ApiError('not_found', 'No such WebSocket route.');
  }

  server.on('upgrade', async (request, connection, head) => {
    connection.on('error', () => connection.destroy());
    try {
      const receiveSocket = await authorizeUpgrade(request);
      socketServer.handleUpgrade(request, connection, head, (socket) => {
        socket.on('error', () => socket.terminate());
        receiveSocket(socket, connection);
      });
    } catch (error) {
      const apiError = convertToApiError(error);
      if (apiError.code === 'internal_error')
        logger.error({ err: error }, 'WebSocket upgrade failed');
      refuseUpgrade(connection, apiError);
    }
  });
  return socketServer;
}
