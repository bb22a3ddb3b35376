import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import express, { type Express } from 'express';
import { createApiProxy } from './apiProxy';

export interface PreviewServer {
  url: string;
  /** Mount the pages on this. It sees every request that is not for the API. */
  app: Express;
  httpServer: Server;
  /** Cuts or restores the app's connection to the API. The pages still load. */
  setApiReachable(reachable: boolean): void;
  close(): Promise<void>;
}

/** Serves the API at `serverUrl` and the pages from one loopback origin. Port 0 takes a free one. */
export async function startPreviewServer(serverUrl: string, port = 0): Promise<PreviewServer> {
  const proxy = createApiProxy(serverUrl);
  const app = express().use(proxy.proxyRequest);
  const httpServer = createServer(app).on('upgrade', proxy.proxyUpgrade);
  // closeAllConnections() would skip WebSockets.
  const sockets = new Set<Socket>();
  httpServer.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');
  // address() returns a string only for a Unix socket.
  const address = httpServer.address() as AddressInfo;

  return {
    url: `http://127.0.0.1:${address.port}`,
    app,
    httpServer,
    setApiReachable: proxy.setReachable,
    async close() {
      proxy.setReachable(false);
      sockets.forEach((socket) => socket.destroy());
      await once(httpServer.close(), 'close');
    },
  };
}
