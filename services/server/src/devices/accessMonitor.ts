import type { Permission } from '@tiltwatch/contracts';
import { listPermissions } from '../auth/userQueries';
import type { SessionKey } from '../http/routeTable';
import { coalesceCalls } from '../runtime/coalesceCalls';
import type { CoreServices } from '../serverContext';
import { getUserAccess } from './assignmentQueries';
import type { Camera } from './camera';
import type { CameraRegistry } from './cameraRegistry';

export interface SessionAccess {
  permissions: Permission[];
  cameras: ReadonlyMap<string, Camera>;
}

interface Subscription {
  sessionId: string;
  /** Receives null once the session has ended. */
  listener(access: SessionAccess | null): void;
}

/** Checks access again after each change, for whatever outlives its request: feeds, streams, talk. */
export function createAccessMonitor(
  { database, events, tasks }: CoreServices,
  registry: CameraRegistry,
) {
  const users = new Map<string, ReturnType<typeof createUserMonitor>>();

  function createUserMonitor(userId: string) {
    const subscriptions = new Set<Subscription>();
    const checkAccess = coalesceCalls(async () => {
      // A subscription made during the query may rest on newer rows. It gets the next run.
      const earlierSubscriptions = [...subscriptions];
      if (earlierSubscriptions.length === 0) return;
      const access = await getUserAccess(database, userId);
      const assignedCameras = await registry.loadAssignedCameras(access.deviceIds);
      const sessionAccess = {
        permissions: listPermissions(access),
        cameras: new Map(assignedCameras.map((camera) => [camera.id, camera])),
      };
      for (const subscription of earlierSubscriptions) {
        if (!subscriptions.has(subscription)) continue;
        subscription.listener(
          access.sessionIds.includes(subscription.sessionId) ? sessionAccess : null,
        );
      }
    });
    return { subscriptions, scheduleCheck: () => tasks.retryTask('check access', checkAccess) };
  }

  events.on('database.userChanged', (userId) => {
    if (userId) users.get(userId)?.scheduleCheck();
    else users.forEach((user) => user.scheduleCheck());
  });

  /** Calls `listener` soon, and after each change. Returns the function that ends the watch. */
  function watchSession(session: SessionKey, listener: Subscription['listener']): () => void {
    const user = users.get(session.userId) ?? createUserMonitor(session.userId);
    users.set(session.userId, user);
    const subscription = { sessionId: session.id, listener };
    user.subscriptions.add(subscription);
    user.scheduleCheck();
    return () => user.subscriptions.delete(subscription);
  }

  /** Calls `onRevoked` once, when the session ends or the device leaves its user's account. */
  function watchDeviceAccess(
    session: SessionKey,
    deviceId: string,
    onRevoked: () => void,
  ): () => void {
    const stopWatching = watchSession(session, (access) => {
      if (access?.cameras.has(deviceId)) return;
      stopWatching();
      onRevoked();
    });
    return stopWatching;
  }

  return { watchSession, watchDeviceAccess };
}

export type AccessMonitor = ReturnType<typeof createAccessMonitor>;
