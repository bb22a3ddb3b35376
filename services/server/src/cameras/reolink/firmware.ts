import * as z from 'zod';
import type { FirmwareDriver } from '../cameraDriver';
import { sanitizeText } from '../cameraText';
import type { ReolinkClient } from './reolinkClient';
import { acknowledgementSchema, ignoreRejectedCommand } from './reolinkRequest';

/** Shown as the available version when the device says only that one exists. */
const UNNAMED_VERSION = 'Latest';
/** The device contacts the vendor's update server before it answers. */
const UPDATE_SERVER_TIMEOUT_MS = 15_000;

/** 0 is no update, 1 is an unnamed update, and a string is the update's version. */
const checkSchema = z.object({ newFirmware: z.union([z.int(), z.string()]) });
/** "Persent" is the firmware's spelling. */
const progressSchema = z.object({ Status: z.object({ Persent: z.int().min(0).max(100) }) });

export function createFirmware(client: ReolinkClient): FirmwareDriver {
  return {
    async findAvailableVersion() {
      const { newFirmware } = await client.sendCommand({
        name: 'CheckFirmware',
        valueSchema: checkSchema,
        timeoutMs: UPDATE_SERVER_TIMEOUT_MS,
      });
      if (!newFirmware) return null;
      return typeof newFirmware === 'string' ? sanitizeText(newFirmware) : UNNAMED_VERSION;
    },
    async startUpdate() {
      await client.sendCommand({
        name: 'UpgradeOnline',
        valueSchema: acknowledgementSchema,
        timeoutMs: UPDATE_SERVER_TIMEOUT_MS,
      });
    },
    async getDownloadPct() {
      // The device rejects the command when it is not downloading, also after a failed download.
      const value = await client
        .sendCommand({ name: 'UpgradeStatus', valueSchema: progressSchema })
        .catch(ignoreRejectedCommand);
      return value?.Status.Persent ?? null;
    },
  };
}
