import * as z from 'zod';
import type { CameraConnection } from '../cameraDriver';
import { CameraError } from '../cameraError';
import type { ReolinkClient } from './reolinkClient';
import { createListSchema } from './reolinkRequest';

/** Version 1 of `upgrade` accepts only an uploaded file. */
const ONLINE_UPGRADE_VERSION = 2;

/** `ver` is 0 if the device lacks the feature, and `permit` is 0 if this user may not use it. */
const abilitySchema = z.object({ ver: z.int(), permit: z.int() }).default({ ver: 0, permit: 0 });

const abilitiesSchema = z.object({
  Ability: z.object({
    sdCard: abilitySchema,
    upgrade: abilitySchema,
    wifi: abilitySchema,
    abilityChn: createListSchema(
      z.object({
        alarmAudio: abilitySchema,
        supportAudioAlarm: abilitySchema,
        battery: abilitySchema,
        floodLight: abilitySchema,
        supportFLswitch: abilitySchema,
      }),
    ),
  }),
});

export interface Abilities {
  hasBattery: boolean;
  hasWifi: boolean;
  hasSiren: boolean;
  hasLight: boolean;
  hasSdSlot: boolean;
  canUpdateFirmware: boolean;
}

export async function fetchAbilities(
  client: ReolinkClient,
  { username, channel }: CameraConnection,
): Promise<Abilities> {
  const { Ability: device } = await client.sendCommand({
    name: 'GetAbility',
    param: { User: { userName: username } },
    valueSchema: abilitiesSchema,
  });
  const camera = device.abilityChn[channel];
  if (!camera) throw new CameraError('unsupported', `The device has no channel ${channel}.`);

  return {
    hasBattery: camera.battery.ver > 0,
    hasWifi: device.wifi.ver > 0,
    hasSiren: camera.alarmAudio.ver > 0 || camera.supportAudioAlarm.ver > 0,
    hasLight: camera.floodLight.ver > 0 || camera.supportFLswitch.ver > 0,
    hasSdSlot: device.sdCard.ver > 0,
    canUpdateFirmware: device.upgrade.ver >= ONLINE_UPGRADE_VERSION && device.upgrade.permit > 0,
  };
}
