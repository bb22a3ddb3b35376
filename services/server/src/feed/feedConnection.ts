import type { Duplex } from 'node:stream';
import { isDeepStrictEqual } from 'node:util';
import { SESSION_ENDED_CLOSE_CODE, type FeedEvent } from '@tiltwatch/contracts';
import type { WebSocket } from 'ws';
import type { SessionAccess } from '../devices/accessMonitor';
import type { Audience } from '../events/eventBus';
import type { Session } from '../http/routeTable';

const MAX_BUFFERED_BYTES = 2 * 1024 * 1024;
const MAX_UNANSWERED_PINGS = 3;

/** One app's event feed. It sends only what that app's session may see. */
export function createFeedConnection(socket: WebSocket, transport: Duplex, session: Session) {
  let access: SessionAccess | null = null;
  /** Null follows the steering of every device. */
  let followedDeviceIds: string[] | null = null;
  let unansweredPingCount = 0;
  socket.on('pong', () => {
    unansweredPingCount = 0;
  });

  function sendMessage(message: string): void {
    // An app that has stopped reading reconnects and refetches, instead of filling the server's memory.
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) return socket.terminate();
    // One write for each event loop turn, and after any camera command that the same turn sends.
    if (!transport.writableCorked) {
      transport.cork();
      setImmediate(() => transport.uncork());
    }
    socket.send(message);
  }
  const sendEvent = (event: FeedEvent) => sendMessage(JSON.stringify(event));

  function sendAccessChanges(
    previous: SessionAccess,
    { permissions, cameras }: SessionAccess,
  ): void {
    if (!isDeepStrictEqual(previous.permissions, permissions))
      sendEvent({ type: 'permissions.changed', permissions });
    for (const deviceId of previous.cameras.keys()) {
      if (!cameras.has(deviceId)) sendEvent({ type: 'device.removed', deviceId });
    }
    for (const [deviceId, camera] of cameras) {
      if (!previous.cameras.has(deviceId))
        sendEvent({ type: 'device.added', device: camera.toDevice() });
    }
  }

  return {
    session,
    sendMessage,
    isReady: () => access !== null,

    isInAudience({ deviceId, userIds, sessionId, steeringDeviceId }: Audience): boolean {
      return (
        access !== null &&
        (deviceId === undefined || access.cameras.has(deviceId)) &&
        (steeringDeviceId === undefined ||
          (followedDeviceIds?.includes(steeringDeviceId) ?? true)) &&
        (userIds === undefined || userIds.includes(session.userId)) &&
        (sessionId === undefined || sessionId === session.id)
      );
    },

    /** Returns those of `deviceIds` that are on the account. */
    followSteering(deviceIds: string[]): string[] {
      followedDeviceIds = deviceIds;
      return deviceIds.filter((deviceId) => access?.cameras.has(deviceId));
    },

    applyAccess(nextAccess: SessionAccess | null): void {
      if (!nextAccess) socket.close(SESSION_ENDED_CLOSE_CODE, 'The session has ended');
      else if (access) sendAccessChanges(access, nextAccess);
      else sendEvent({ type: 'feed.ready', permissions: nextAccess.permissions });
      access = nextAccess;
    },

    sendHeartbeat(): void {
      if (unansweredPingCount >= MAX_UNANSWERED_PINGS) return socket.terminate();
      unansweredPingCount += 1;
      socket.ping();
      // JavaScript clients cannot observe pings, so they also get a message.
      sendEvent({ type: 'feed.heartbeat' });
    },
  };
}

export type FeedConnection = ReturnType<typeof createFeedConnection>;
