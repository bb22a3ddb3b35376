import type { Duplex } from 'node:stream';
import {
  endpoints,
  FEED_HEARTBEAT_INTERVAL_MS,
  followSteeringSchema,
  LIMITS,
  type FeedEvent,
} from '@tiltwatch/contracts';
import type { RawData, WebSocket } from 'ws';
import type { Audience } from '../events/eventBus';
import { ApiError } from '../http/apiError';
import type { Session } from '../http/routeTable';
import type { ServerContext } from '../serverContext';
import { createFeedConnection, type FeedConnection } from './feedConnection';

const POLICY_VIOLATION_CLOSE_CODE = 1008;

function parseFollowedDeviceIds(data: RawData): string[] | null {
  try {
    return followSteeringSchema.parse(JSON.parse(String(data))).deviceIds;
  } catch {
    return null;
  }
}

export function startFeed({ routes, events, access, tasks }: ServerContext): void {
  const connections = new Set<FeedConnection>();

  function publishEvent(audience: Audience, event: FeedEvent): void {
    const message = JSON.stringify(event);
    for (const connection of connections) {
      if (connection.isInAudience(audience)) connection.sendMessage(message);
    }
  }

  function openConnection(socket: WebSocket, transport: Duplex, session: Session): void {
    const connection = createFeedConnection(socket, transport, session);
    connections.add(connection);
    const stopWatching = access.watchSession(session, (sessionAccess) => {
      const wasReady = connection.isReady();
      connection.applyAccess(sessionAccess);
      if (connection.isReady() && !wasReady) events.emit('feed.opened', session);
    });
    socket.on('message', (data) => {
      const deviceIds = parseFollowedDeviceIds(data);
      if (!deviceIds) return socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Expected steering.follow');
      for (const deviceId of connection.followSteering(deviceIds)) {
        events.emit('feed.steeringFollowed', session.id, deviceId);
      }
    });
    socket.once('close', () => {
      stopWatching();
      connections.delete(connection);
    });
  }

  routes.addSocketRoute(endpoints.openEventFeed, ({ session }) => {
    const userConnections = [...connections].filter(
      (other) => other.session.userId === session.userId,
    );
    if (userConnections.length >= LIMITS.maxSocketsPerUser) {
      throw new ApiError(
        'rate_limited',
        `A user may have ${LIMITS.maxSocketsPerUser} event feeds open at once.`,
      );
    }
    return (socket, transport) => openConnection(socket, transport, session);
  });

  events.on('feed.publish', publishEvent);
  events.on('camera.changed', (device) =>
    publishEvent({ deviceId: device.id }, { type: 'device.updated', device }),
  );
  tasks.repeatTask('send feed heartbeats', FEED_HEARTBEAT_INTERVAL_MS, async () => {
    connections.forEach((connection) => connection.sendHeartbeat());
  });
}
