import { once } from 'node:events';
import type { FeedEvent, FeedEventOf } from '@tiltwatch/contracts';
import { WebSocket } from 'ws';

/** A plain HTTP client, written apart from the contracts so that tests also pin the public paths. */
export function createApiClient(
  serverUrl: string,
  token?: string,
  extraHeaders: Record<string, string> = {},
) {
  const headers = { ...extraHeaders, ...(token && { authorization: `Bearer ${token}` }) };

  async function request(method: string, path: string, body?: unknown) {
    const response = await fetch(serverUrl + path, {
      method,
      headers: { ...headers, ...(body !== undefined && { 'content-type': 'application/json' }) },
      body: JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  const createSocket = (path: string) => new WebSocket(serverUrl + path, { headers });

  return {
    request,
    get: (path: string) => request('GET', path),
    post: (path: string, body?: unknown) => request('POST', path, body),
    put: (path: string, body?: unknown) => request('PUT', path, body),
    patch: (path: string, body?: unknown) => request('PATCH', path, body),
    delete: (path: string) => request('DELETE', path),

    /** Rejects with "Unexpected server response: <status>" when the upgrade is refused. */
    async openSocket(path: string) {
      const socket = createSocket(path);
      await once(socket, 'open');
      return socket;
    },

    /** Resolves once the feed is ready, so no later event is missed. */
    async openFeed() {
      const socket = createSocket('/events');
      const events: FeedEvent[] = [];
      socket.on('message', (message) => events.push(JSON.parse(String(message))));
      const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
      await once(socket, 'message');
      return {
        socket,
        events,
        closeCode,
        getEvents: <Type extends FeedEvent['type']>(type: Type) =>
          events.filter((event) => event.type === type) as FeedEventOf<Type>[],
      };
    },
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
