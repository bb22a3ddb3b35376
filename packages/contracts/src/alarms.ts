import * as z from 'zod';
import { defineEndpoint } from './endpoint';
import {
  createPageSchema,
  idSchema,
  pageQuerySchema,
  printableTextSchema,
  relativeUrlSchema,
  timestampSchema,
} from './primitives';

/** The unread count stops here. */
export const MAX_UNREAD_ALARM_COUNT = 100;

export const alarmTypeSchema = z.enum(['motion', 'sensor']);
export type AlarmType = z.infer<typeof alarmTypeSchema>;

export const alarmFrameSchema = z.object({
  photoId: idSchema,
  url: relativeUrlSchema,
  thumbnailUrl: relativeUrlSchema,
  at: timestampSchema,
});
export type AlarmFrame = z.infer<typeof alarmFrameSchema>;

export const alarmSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  deviceName: z.string(),
  type: alarmTypeSchema,
  occurredAt: timestampSchema,
  frameUrls: z.array(relativeUrlSchema),
  frames: z.array(alarmFrameSchema).describe('The same frames, with their times and photo ids.'),
  capturing: z.boolean().describe('More frames are still arriving.'),
  read: z.boolean(),
});
export type Alarm = z.infer<typeof alarmSchema>;

export const pushRegistrationSchema = z.object({
  userId: idSchema.describe("Ignored in a request: the registration is the session's user's."),
  pushToken: printableTextSchema
    .min(1)
    .max(200)
    .describe('Identifies one installation of the app.'),
  platform: printableTextSchema.min(1).max(20),
  alarmTypes: z.array(alarmTypeSchema).max(alarmTypeSchema.options.length),
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

export const alarmEndpoints = {
  listAlarms: defineEndpoint({
    method: 'GET',
    path: '/alarms',
    access: 'view',
    summary: 'Lists alarms, newest first.',
    query: pageQuerySchema.extend({
      deviceId: idSchema.optional(),
      type: alarmTypeSchema.optional(),
    }),
    response: createPageSchema(alarmSchema),
  }),
  getUnreadAlarmCount: defineEndpoint({
    method: 'GET',
    path: '/alarms/unread-count',
    access: 'view',
    summary: `Counts the alarms that this user has not opened, up to ${MAX_UNREAD_ALARM_COUNT}.`,
    response: z.object({ unreadCount: z.int() }),
  }),
  getAlarm: defineEndpoint({
    method: 'GET',
    path: '/alarms/:alarmId',
    access: 'view',
    summary: 'Returns one alarm.',
    response: alarmSchema,
  }),
  markAlarmRead: defineEndpoint({
    method: 'POST',
    path: '/alarms/:alarmId/read',
    access: 'view',
    summary: 'Marks an alarm as read for this user.',
  }),
  deleteAlarm: defineEndpoint({
    method: 'DELETE',
    path: '/alarms/:alarmId',
    access: 'view',
    summary: 'Deletes an alarm and its frames for every user.',
  }),
  registerPush: defineEndpoint({
    method: 'PUT',
    path: '/push/registration',
    access: 'view',
    summary: 'Sets which alarm types notify this session.',
    body: pushRegistrationSchema,
    response: pushRegistrationSchema,
  }),
  unregisterPush: defineEndpoint({
    method: 'DELETE',
    path: '/push/registration',
    access: 'view',
    summary: "Stops this session's notifications.",
  }),
  acknowledgePush: defineEndpoint({
    method: 'POST',
    path: '/push/acknowledgements',
    access: 'view',
    summary:
      'Confirms a notification and all earlier ones of its type, so that they are not sent again.',
    body: z.object({ alarmId: idSchema }),
  }),
};
