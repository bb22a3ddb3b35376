import { endpoints } from '@tiltwatch/contracts';
import type { ServerContext } from '../serverContext';
import { acknowledgeNotification, deleteRegistration, saveRegistration } from './pushQueries';

export function addPushRoutes({ routes, database }: ServerContext): void {
  routes.addRoute(endpoints.registerPush, async ({ session, body }) => {
    const registration = {
      ...body,
      userId: session.userId,
      alarmTypes: [...new Set(body.alarmTypes)],
    };
    await saveRegistration(database, session.id, registration);
    return registration;
  });

  routes.addRoute(endpoints.unregisterPush, ({ session }) =>
    deleteRegistration(database, session.id),
  );

  routes.addRoute(endpoints.acknowledgePush, ({ session, body }) =>
    acknowledgeNotification(database, session, body.alarmId),
  );
}
