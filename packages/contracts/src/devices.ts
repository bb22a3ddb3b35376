import * as z from 'zod';
import { capabilitySchema } from './capabilities';
import { defineEndpoint } from './endpoint';
import {
  createPageSchema,
  idSchema,
  nameSchema,
  relativeUrlSchema,
  timestampSchema,
} from './primitives';

const BATTERY_LOW_PCT = 20;

export const sdStatusSchema = z.enum(['none', 'ok', 'formatting', 'error']);
export type SdStatus = z.infer<typeof sdStatusSchema>;

export const deviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  model: z.string(),
  online: z.boolean(),
  asleep: z.boolean().describe('A sleeping battery camera is still online.'),
  touring: z.boolean(),
  batteryPct: z.int().min(0).max(100).nullable(),
  charging: z.boolean(),
  signalBars: z.int().min(0).max(4),
  firmwareVersion: z.string(),
  capabilities: z.array(capabilitySchema),
  thumbnailUrl: relativeUrlSchema.nullable(),
  thumbnailAt: timestampSchema
    .nullable()
    .describe('Changes when the image behind thumbnailUrl does.'),
  sdStatus: sdStatusSchema,
  lastSeenAt: timestampSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export function isBatteryLow({
  batteryPct,
  charging,
}: Pick<Device, 'batteryPct' | 'charging'>): boolean {
  return batteryPct !== null && batteryPct <= BATTERY_LOW_PCT && !charging;
}

const pairingTextSchema = z.string().max(200).describe('The QR payload, or the code as typed.');

export const deviceEndpoints = {
  listDevices: defineEndpoint({
    method: 'GET',
    path: '/devices',
    access: 'view',
    summary: "Lists all of the user's devices by name, in one page.",
    response: createPageSchema(deviceSchema),
  }),
  lookUpPairingCode: defineEndpoint({
    method: 'POST',
    path: '/pairing/lookup',
    access: 'manage',
    summary: 'Describes the camera behind a pairing code without registering it.',
    body: z.object({ code: pairingTextSchema }),
    response: z.object({ model: z.string(), suggestedName: z.string() }),
  }),
  registerDevice: defineEndpoint({
    method: 'POST',
    path: '/devices',
    access: 'manage',
    summary: "Names a device that is on no account, and adds it to the caller's.",
    body: z.object({ code: pairingTextSchema, name: nameSchema }),
    response: deviceSchema,
  }),
  getDevice: defineEndpoint({
    method: 'GET',
    path: '/devices/:deviceId',
    access: 'view',
    summary: 'Returns one device.',
    response: deviceSchema,
  }),
  renameDevice: defineEndpoint({
    method: 'PATCH',
    path: '/devices/:deviceId',
    access: 'manage',
    summary: 'Renames a device for every user.',
    body: z.object({ name: nameSchema }),
    response: deviceSchema,
  }),
  deleteDevice: defineEndpoint({
    method: 'DELETE',
    path: '/devices/:deviceId',
    access: 'manage',
    summary: 'Takes a device off every account. Its presets and history are kept out of sight.',
  }),
  getDeviceThumbnail: defineEndpoint({
    method: 'GET',
    path: '/devices/:deviceId/thumbnail',
    access: 'view',
    summary: "Returns the device's latest thumbnail.",
    mediaType: 'image/jpeg',
  }),
};
