import * as z from 'zod';
import { hasCapability } from './capabilities';
import type { Device } from './devices';
import { defineEndpoint } from './endpoint';
import { idSchema, timestampSchema } from './primitives';

export const JOB_POLL_INTERVAL_MS = 3000;
export const REBOOT_TIMEOUT_MS = 3 * 60_000;
export const FIRMWARE_MIN_BATTERY_PCT = 30;
export const FORMAT_CONFIRMATION = 'FORMAT';
/** The result of a job whose device has not reported back in time. */
export const DEVICE_LOST_MESSAGE = 'Device did not come back.';

export const JOB_KINDS = ['firmware', 'format', 'reboot'] as const;
export type JobKind = (typeof JOB_KINDS)[number];

export const firmwareJobSchema = z.object({
  deviceId: idSchema,
  targetVersion: z.string(),
  state: z.enum(['idle', 'checking', 'downloading', 'installing', 'success', 'failed']),
  progressPct: z.int().min(0).max(100),
  lastResult: z.string().nullable(),
  finishedAt: timestampSchema.nullable(),
});
export type FirmwareJob = z.infer<typeof firmwareJobSchema>;

const simpleJobSchema = z.object({
  deviceId: idSchema,
  state: z.enum(['running', 'success', 'failed']),
  message: z.string().nullable(),
  finishedAt: timestampSchema.nullable(),
});
export type SdFormatJob = z.infer<typeof simpleJobSchema>;

export const deviceJobsSchema = z.object({
  firmware: firmwareJobSchema,
  format: simpleJobSchema.nullable(),
  reboot: simpleJobSchema.nullable(),
});
export type DeviceJobs = z.infer<typeof deviceJobsSchema>;

const RUNNING_STATES = ['running', 'checking', 'downloading', 'installing'];

/** A device runs one job at a time. */
export function findRunningJob(jobs: DeviceJobs): JobKind | null {
  return JOB_KINDS.find((kind) => RUNNING_STATES.includes(jobs[kind]?.state ?? 'idle')) ?? null;
}

export const firmwareInfoSchema = z.object({
  supported: z.boolean().describe("Whether the device's driver can update firmware."),
  currentVersion: z.string(),
  availableVersion: z.string().nullable(),
  checked: z.boolean().describe('False until the device has said whether an update exists.'),
});
export type FirmwareInfo = z.infer<typeof firmwareInfoSchema>;

export type FirmwareBlocker = 'device_offline' | 'sd_card_required' | 'battery_too_low';

/** Returns the first unmet prerequisite of a firmware update. */
export function findFirmwareBlocker(
  device: Pick<Device, 'online' | 'capabilities' | 'batteryPct' | 'charging' | 'sdStatus'>,
): FirmwareBlocker | null {
  if (!device.online) return 'device_offline';
  if (hasCapability(device, 'sd') && device.sdStatus !== 'ok') return 'sd_card_required';
  const hasEnoughPower = device.charging || (device.batteryPct ?? 0) >= FIRMWARE_MIN_BATTERY_PCT;
  if (hasCapability(device, 'battery') && !hasEnoughPower) return 'battery_too_low';
  return null;
}

const jobAccess = { method: 'POST', access: 'manage', requiresOnline: true } as const;

export const maintenanceEndpoints = {
  getDeviceJobs: defineEndpoint({
    method: 'GET',
    path: '/devices/:deviceId/jobs',
    access: 'view',
    summary:
      'Returns the latest firmware, format and reboot job. Poll it every 3 s while one runs.',
    response: deviceJobsSchema,
  }),
  getFirmwareInfo: defineEndpoint({
    method: 'GET',
    path: '/devices/:deviceId/firmware',
    access: 'view',
    summary: 'Returns the current and the available firmware version.',
    response: firmwareInfoSchema,
  }),
  updateFirmware: defineEndpoint({
    ...jobAccess,
    path: '/devices/:deviceId/firmware',
    summary: 'Starts a firmware update.',
    response: firmwareJobSchema,
  }),
  formatSdCard: defineEndpoint({
    ...jobAccess,
    path: '/devices/:deviceId/format',
    capabilities: ['sd'],
    summary: "Starts formatting the SD card, which erases the card's clips.",
    response: simpleJobSchema,
  }),
  rebootDevice: defineEndpoint({
    ...jobAccess,
    path: '/devices/:deviceId/reboot',
    summary: 'Reboots the device. The job fails if it has not reported back after 3 minutes.',
    response: simpleJobSchema,
  }),
};
