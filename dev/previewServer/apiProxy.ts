import { Agent, type IncomingMessage, request, type ServerResponse } from 'node:http';
import { connect } from 'node:net';
import { type Duplex, pipeline } from 'node:stream';
import { endpoints } from '@tiltwatch/contracts';

/** The API is also served under this prefix, as behind a reverse proxy that adds one. */
export const API_PATH_PREFIX = '/security/cams';

const API_ROOTS = new Set(Object.values(endpoints).map(({ path }) => path.split('/')[1]));

/** Returns the path to request from the server, or null if `url` is not part of the API. */
function getApiPath(url = ''): string | null {
  const path = url.startsWith(`${API_PATH_PREFIX}/`) ? url.slice(API_PATH_PREFIX.length) : url;
  return API_ROOTS.has(path.split(/[/?]/)[1]) ? path : null;
}

/** Moves the token from the subprotocols `bearer, TOKEN` to the Authorization header. */
function formatUpgradeRequest(path: string, incoming: IncomingMessage): string {
  const headers = { ...incoming.headers };
  const token = headers['sec-websocket-protocol']?.match(/^bearer, *(.+)$/)?.[1];
  if (token) {
    headers.authorization = `Bearer ${token}`;
    headers['sec-websocket-protocol'] = 'bearer';
  }
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  return `GET ${path} HTTP/1.1\r\n${headerLines.join('')}\r\n`;
}

// pipeline() destroys both ends on an error, which is how the app should learn of it.
const ignoreError = () => undefined;

export function createApiProxy(serverUrl: string) {
  const { hostname: host, port } = new URL(serverUrl);
  // With a timeout, the agent closes an idle socket before the server's Keep-Alive hint expires.
  const agent = new Agent({ keepAlive: true, noDelay: true, timeout: 60_000 });
  const openStreams = new Set<Duplex | ServerResponse>();
  let isReachable = true;

  function admitStream(stream: Duplex | ServerResponse): boolean {
    openStreams.add(stream);
    stream.once('close', () => openStreams.delete(stream));
    if (!isReachable) stream.destroy();
    return isReachable;
  }

  function proxyRequest(incoming: IncomingMessage, response: ServerResponse, next: () => void) {
    const path = getApiPath(incoming.url);
    if (path === null) return next();
    if (!admitStream(response)) return;
    const { method, headers } = incoming;
    const upstream = request({ host, port, path, method, headers, agent }, (reply) => {
      response.writeHead(reply.statusCode ?? 502, reply.headers);
      pipeline(reply, response, ignoreError);
    });
    upstream.on('error', () => response.destroy());
    response.on('close', () => {
      if (!response.writableFinished) upstream.destroy();
    });
    incoming.pipe(upstream);
  }

  function proxyUpgrade(incoming: IncomingMessage, socket: Duplex) {
    // Vite answers its own upgrades. Any other must be refused, such as Expo's search for Metro:
    // Chromium holds back every later WebSocket to this origin while one handshake is pending.
    if (incoming.headers['sec-websocket-protocol']?.startsWith('vite-')) return;
    const path = getApiPath(incoming.url);
    if (path === null || !admitStream(socket)) {
      socket.destroy();
      return;
    }
    const upstream = connect({ host, port: Number(port), noDelay: true });
    upstream.write(formatUpgradeRequest(path, incoming));
    pipeline(socket, upstream, socket, ignoreError);
  }

  /** False drops every open request and WebSocket, and each new one. */
  function setReachable(reachable: boolean) {
    isReachable = reachable;
    if (reachable) return;
    openStreams.forEach((stream) => stream.destroy());
    agent.destroy();
  }

  return { proxyRequest, proxyUpgrade, setReachable };
}
