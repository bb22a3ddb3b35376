import * as z from 'zod';
import type { CameraDriver, OutputName } from '../cameraDriver';
import { getOnlineChannel } from './channels';
import type { ReolinkContext } from './reolinkContext';
import { acknowledgementSchema } from './reolinkRequest';

/** With a repeat count, the camera stops the siren by itself even if the server has crashed. */
const SIREN_REPEAT_COUNT = 6;
/** The assumed length of the built-in sound. The API does not report it. */
const SIREN_SOUND_MS = 5000;

const whiteLedSchema = z.object({ WhiteLed: z.object({ state: z.int() }) });

export function createOutputs(
  context: ReolinkContext,
): Pick<CameraDriver, 'getOutputs' | 'setOutput'> {
  const { client, onvif, clock } = context;
  const { channel, sirenRelayToken, lightRelayToken } = context.connection;
  // No command reads the siren, so its state follows from the last command that was accepted.
  let sirenEndMs = 0;

  /** An ONVIF relay that the administrator has assigned replaces the built-in output. */
  async function usesBuiltInOutput(output: OutputName) {
    const { hasSiren, hasLight } = await context.getAbilities();
    if (output === 'siren') return hasSiren && sirenRelayToken === null;
    return hasLight && lightRelayToken === null;
  }

  async function isLightOn() {
    // GetWhiteLed would wake a sleeping camera, whose light is off.
    const { sleep } = await getOnlineChannel(client, channel);
    if (sleep === 1) return false;
    const { WhiteLed: light } = await client.sendCommand({
      name: 'GetWhiteLed',
      param: { channel },
      valueSchema: whiteLedSchema,
    });
    return light.state === 1;
  }

  async function setLight(on: boolean) {
    await client.sendCommand({
      name: 'SetWhiteLed',
      param: { WhiteLed: { channel, state: on ? 1 : 0 } },
      valueSchema: acknowledgementSchema,
    });
  }

  async function setSiren(on: boolean) {
    // "manul" is the firmware's spelling.
    const mode = on
      ? { alarm_mode: 'times', times: SIREN_REPEAT_COUNT }
      : { alarm_mode: 'manul', manual_switch: 0 };
    await client.sendCommand({
      name: 'AudioAlarmPlay',
      param: { channel, ...mode },
      valueSchema: acknowledgementSchema,
    });
    sirenEndMs = on ? clock.now() + SIREN_REPEAT_COUNT * SIREN_SOUND_MS : 0;
  }

  return {
    async getOutputs() {
      const outputs = { ...(await onvif.getOutputs()) };
      if (await usesBuiltInOutput('siren')) outputs.siren = clock.now() < sirenEndMs;
      if (await usesBuiltInOutput('light')) outputs.light = await isLightOn();
      return outputs;
    },
    async setOutput(output, on) {
      if (!(await usesBuiltInOutput(output))) return onvif.setOutput(output, on);
      return output === 'siren' ? setSiren(on) : setLight(on);
    },
  };
}
