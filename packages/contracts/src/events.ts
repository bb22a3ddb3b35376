import * as z from 'zod';
import { alarmSchema } from './alarms';
import { permissionSchema } from './auth';
import { outputStateSchema } from './controls';
import { deviceSchema } from './devices';
import { defineEndpoint } from './endpoint';
import { deviceJobsSchema } from './maintenance';
import { storageStatusSchema } from './media';
import { presetSchema, tourStateSchema } from './presets';
import { idSchema } from './primitives';
import { steeringStateSchema } from './steering';

export const FEED_HEARTBEAT_INTERVAL_MS = 10_000;
/** The WebSocket close code for a session that was signed out, disabled or given a new password. */
export const SESSION_ENDED_CLOSE_CODE = 4401;

const MAX_FOLLOWED_DEVICES = 32;

function defineEvent<const Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
) {
  return z.object({ type: z.literal(type), ...shape });
}

export const feedEventSchema = z.discriminatedUnion('type', [
  defineEvent('feed.ready', { permissions: z.array(permissionSchema) }),
  defineEvent('feed.heartbeat', {}),
  defineEvent('permissions.changed', { permissions: z.array(permissionSchema) }),
  defineEvent('device.added', { device: deviceSchema }),
  defineEvent('device.updated', { device: deviceSchema }),
  defineEvent('device.removed', { deviceId: idSchema }),
  defineEvent('steering.changed', { steering: steeringStateSchema }),
  defineEvent('presets.changed', { deviceId: idSchema, presets: z.array(presetSchema) }),
  defineEvent('tour.changed', { tour: tourStateSchema }),
  defineEvent('outputs.changed', { outputs: outputStateSchema }),
  defineEvent('settings.changed', { deviceId: idSchema }),
  defineEvent('jobs.changed', { deviceId: idSchema, jobs: deviceJobsSchema }),
  defineEvent('alarm.created', { alarm: alarmSchema }),
  defineEvent('alarm.notification', { alarm: alarmSchema }),
  defineEvent('alarm.updated', { alarm: alarmSchema.omit({ read: true }) }),
  defineEvent('alarm.read', { alarmId: idSchema }),
  defineEvent('alarm.deleted', { alarmId: idSchema }),
  defineEvent('photos.changed', { deviceId: idSchema }),
  defineEvent('storage.changed', { storage: storageStatusSchema }),
]);
export type FeedEvent = z.infer<typeof feedEventSchema>;
export type FeedEventOf<Type extends FeedEvent['type']> = Extract<FeedEvent, { type: Type }>;

/** The one message that a client may send. Until it does, it gets the steering events of all its devices. */
export const followSteeringSchema = z.object({
  type: z.literal('steering.follow'),
  deviceIds: z.array(idSchema).max(MAX_FOLLOWED_DEVICES),
});
export type FollowSteeringMessage = z.infer<typeof followSteeringSchema>;

export const eventEndpoints = {
  openEventFeed: defineEndpoint({
    method: 'GET',
    path: '/events',
    access: 'view',
    summary:
      "Sends this user's events as JSON text messages. Nothing is replayed: refetch after a gap. " +
      `Send \`{"type": "steering.follow", "deviceIds": [...]}\` to get \`steering.changed\` and \`tour.changed\` for those devices only (at most ${MAX_FOLLOWED_DEVICES}), starting with their present state. ` +
      'Any other message closes the feed with code 1008.',
    mediaType: 'websocket',
  }),
};
