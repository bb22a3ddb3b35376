import { credentialsSchema, endpoints, LIMITS } from '@tiltwatch/contracts';
import type { Request } from 'express';
import { readBearerToken } from '../http/guards';
import { createFailureLimiter, getAddressKey } from '../http/rateLimits';
import type { ServerContext } from '../serverContext';
import { foldUsername } from './userQueries';

/** The key includes the address, so that failures elsewhere cannot lock a user out. */
function getSignInKey(request: Request): string {
  const username = credentialsSchema.safeParse(request.body).data?.username ?? '';
  return `${getAddressKey(request)} ${foldUsername(username)}`;
}

export function addAuthRoutes({ routes, sessions, database }: ServerContext): void {
  routes.addRoute(endpoints.getHealth, async () => {
    await database.queryRows('SELECT 1');
    return { status: 'ok' } as const;
  });

  routes.addRoute(
    endpoints.logIn,
    async ({ body }) => ({ sessionToken: await sessions.logIn(body) }),
    [
      createFailureLimiter(LIMITS.maxFailedSignInsPerAddress, 401, getAddressKey),
      createFailureLimiter(LIMITS.maxFailedSignInsPerUsername, 401, getSignInKey),
    ],
  );
  routes.addRoute(endpoints.createVmsSession, ({ body }) =>
    sessions.exchangeLoginToken(body.sessionToken),
  );
  routes.addRoute(endpoints.getSession, ({ session: { userId, username, permissions } }) => ({
    userId,
    username,
    permissions,
  }));
  routes.addRoute(endpoints.refreshSession, ({ request }) =>
    sessions.refreshSession(readBearerToken(request)),
  );
  routes.addRoute(endpoints.logOut, ({ request }) => sessions.logOut(readBearerToken(request)));
}
