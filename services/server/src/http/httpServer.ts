import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { ConfigurationError } from '../runtime/configurationError';
import type { Logger } from '../runtime/logger';
import type { Settings } from '../runtime/settings';
import { createExpressApp } from './expressApp';
import type { Guards } from './guards';
import type { RouteTable } from './routeTable';
import { acceptSocketUpgrades } from './socketUpgrades';

// Longer than reverse proxies keep an idle upstream connection: 60 s in nginx, 120 s in Caddy.
const KEEP_ALIVE_TIMEOUT_MS = 125_000;

export async function startHttpServer(
  settings: Settings,
  routes: RouteTable,
  guards: Guards,
  logger: Logger,
) {
  const { host, port, trustedProxies } = settings;
  const app = createExpressApp({ routes: routes.httpRoutes, guards, logger, trustedProxies });
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  const socketServer = acceptSocketUpgrades(server, routes.socketRoutes, guards, logger);

  await once(server.listen(port, host), 'listening').catch((error: Error) => {
    throw new ConfigurationError(
      `Cannot listen on HOST ${host} and PORT ${port}: ${error.message}`,
    );
  });

  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = once(server.close(), 'close');
      socketServer.close();
      for (const socket of socketServer.clients) socket.terminate();
      // Streams and long polls never finish by themselves.
      server.closeAllConnections();
      await closed;
    },
  };
}
