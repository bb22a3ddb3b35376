import * as z from 'zod';
import { defineEndpoint } from './endpoint';
import { idSchema } from './primitives';
import { workingHoursSchema } from './workingHours';

export const SLEEP_IDLE_SEC = { min: 30, max: 3600 } as const;
export const MOTION_SENSITIVITY = { min: 1, max: 5 } as const;
export const NIGHT_MODES = ['auto', 'on', 'off'] as const;
export const SLEEP_MODES = ['never', 'idle', 'schedule'] as const;

export const sleepIdleSecSchema = z.int().min(SLEEP_IDLE_SEC.min).max(SLEEP_IDLE_SEC.max);

const editableSettingsSchema = z.object({
  resolution: z.string().regex(/^\d{1,5}x\d{1,5}$/, 'Expected WIDTHxHEIGHT'),
  flip: z.boolean(),
  nightMode: z.enum(NIGHT_MODES),
  motionSensitivity: z.int().min(MOTION_SENSITIVITY.min).max(MOTION_SENSITIVITY.max),
  workingHours: workingHoursSchema,
  sleepMode: z.enum(SLEEP_MODES),
  sleepIdleSec: sleepIdleSecSchema,
});
export type EditableSettings = z.infer<typeof editableSettingsSchema>;
export type NightMode = EditableSettings['nightMode'];
export type SleepMode = EditableSettings['sleepMode'];

export const settingsChangeSchema = editableSettingsSchema.partial();
export type SettingsChange = z.infer<typeof settingsChangeSchema>;

/** A field that the device does not support is absent. */
export const deviceSettingsSchema = settingsChangeSchema.extend({
  deviceId: idSchema,
  workingHours: workingHoursSchema,
  resolutionOptions: z.array(z.string()).optional(),
  cameraValuesKnown: z
    .boolean()
    .describe('False until the image and motion settings have been read from the camera.'),
  timeZone: z.string().describe('The IANA zone of workingHours.'),
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export const settingsEndpoints = {
  getDeviceSettings: defineEndpoint({
    method: 'GET',
    path: '/devices/:deviceId/settings',
    access: 'view',
    summary:
      'Returns the settings that the device supports: its last known values while it is offline.',
    response: deviceSettingsSchema,
  }),
  updateDeviceSettings: defineEndpoint({
    method: 'PATCH',
    path: '/devices/:deviceId/settings',
    access: 'manage',
    requiresOnline: true,
    summary: 'Changes the given settings.',
    body: settingsChangeSchema,
    response: deviceSettingsSchema,
  }),
};
