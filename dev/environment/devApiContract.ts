import { type PtzVector, sdStatusSchema, type SdStatus } from '@tiltwatch/contracts';
import * as z from 'zod';

export const DEV_API_PATH = '/dev-api';

const cameraChangeSchema = z
  .object({
    trigger: z.enum(['motion', 'sensor']),
    offline: z.boolean(),
    stalled: z.boolean(),
    hub: z
      .object({
        batteryPct: z.int().min(0).max(100),
        charging: z.boolean(),
        sdStatus: sdStatusSchema,
      })
      .partial(),
  })
  .partial();
export type CameraChange = z.infer<typeof cameraChangeSchema>;

export const devCommandSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('changeCamera'),
    serialNumber: z.string(),
    change: cameraChangeSchema,
  }),
  z.object({ type: z.enum(['assignCamera', 'resetAccount']), username: z.string() }),
  z.object({ type: z.literal('setAirplaneMode'), enabled: z.boolean() }),
]);
export type DevCommand = z.infer<typeof devCommandSchema>;

export interface CameraSummary {
  serialNumber: string;
  name: string;
  url: string;
  username: string;
  password: string;
  /** Null once the admin command has erased the device. */
  device: { model: string; pairingCode: string; assigned: boolean } | null;
  offline: boolean;
  stalled: boolean;
  position: PtzVector | null;
  outputs: { siren: boolean; light: boolean; talkLevel: number } | null;
  hub: { batteryPct: number; charging: boolean; sdStatus: SdStatus; asleep: boolean } | null;
}

export interface AccountSummary {
  username: string;
  hasCameras: boolean;
  deviceCount: number;
}

export interface DevState {
  airplaneMode: boolean;
  accounts: AccountSummary[];
  cameras: CameraSummary[];
}
