import { EventEmitter } from 'node:events';
import type { Device, FeedEvent, StorageStatus } from '@tiltwatch/contracts';

/** Who receives a feed event. Every given field must match, so an empty audience is everyone. */
export interface Audience {
  deviceId?: string;
  userIds?: string[];
  sessionId?: string;
  /** Leaves out the apps that have said they do not follow this device's steering. */
  steeringDeviceId?: string;
}

interface ServerEvents {
  /** A user's row, sessions or assignments changed in the database. Null means any user's may have. */
  'database.userChanged': [userId: string | null];
  'database.devicesChanged': [];
  /** A camera's record, status or activity changed. */
  'camera.changed': [device: Device];
  /** True from the start of the server's own move until the camera has stopped or arrived. */
  'steering.motionChanged': [deviceId: string, isMoving: boolean];
  /** The camera reported a change of its siren or light. */
  'camera.outputChanged': [deviceId: string];
  /** A user deleted one of the alarm's frames as a photo. */
  'alarm.frameDeleted': [alarmId: string];
  'storage.changed': [storage: StorageStatus];
  'feed.opened': [session: { id: string; userId: string }];
  'feed.steeringFollowed': [sessionId: string, deviceId: string];
  'feed.publish': [audience: Audience, event: FeedEvent];
}

/** Carries changes between the server's directories. Listeners run synchronously and must not throw. */
export type EventBus = EventEmitter<ServerEvents>;

export function createEventBus(): EventBus {
  return new EventEmitter<ServerEvents>().setMaxListeners(0);
}
