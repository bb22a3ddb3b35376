import * as z from 'zod';
import type { Timer } from '@tiltwatch/server/runtime/clock';
import { ApiError } from './apiError';
import { ACKNOWLEDGEMENT, type CommandHandlers, type Hub } from './hub';

const SIREN_SOUND_MS = 5000;

export const channelSchema = z.object({ channel: z.literal(0) });
const switchSchema = z.literal([0, 1]);
const levelSchema = z.int().min(0).max(100).optional();
const whiteLedSchema = z.object({ WhiteLed: channelSchema.extend({ state: switchSchema }) });
const audioConfigSchema = z.object({
  AudioCfg: channelSchema.extend({ volume: levelSchema, talkAndReplyVolume: levelSchema }),
});
const sirenSchema = z.discriminatedUnion('alarm_mode', [
  channelSchema.extend({ alarm_mode: z.literal('times'), times: z.int().positive() }),
  channelSchema.extend({ alarm_mode: z.literal('manul'), manual_switch: switchSchema }),
]);

/** The commands that the hub forwards to the camera. Each one wakes it. */
export function createCameraCommands({ camera, state, clock, sleepTracker }: Hub): CommandHandlers {
  let sirenTimer: Timer | undefined;

  function forwardToCamera<Param>(schema: z.ZodType<Param>, handler: (param: Param) => object) {
    return (param: unknown) => {
      if (!state.channelOnline) throw new ApiError('device offline');
      sleepTracker.recordUse();
      return handler(schema.parse(param));
    };
  }

  return {
    GetWhiteLed: forwardToCamera(channelSchema, () => ({
      WhiteLed: { channel: 0, bright: 100, mode: 1, state: Number(camera.getOutputs().light) },
    })),
    SetWhiteLed: forwardToCamera(whiteLedSchema, ({ WhiteLed: light }) => {
      camera.setOutput('light', light.state === 1);
      return ACKNOWLEDGEMENT;
    }),
    GetAudioCfg: forwardToCamera(channelSchema, () => ({
      AudioCfg: { channel: 0, volume: state.speakerVolume, talkAndReplyVolume: state.talkVolume },
    })),
    SetAudioCfg: forwardToCamera(audioConfigSchema, ({ AudioCfg: config }) => {
      state.speakerVolume = config.volume ?? state.speakerVolume;
      state.talkVolume = config.talkAndReplyVolume ?? state.talkVolume;
      return ACKNOWLEDGEMENT;
    }),
    AudioAlarmPlay: forwardToCamera(sirenSchema, (siren) => {
      sirenTimer?.cancel();
      camera.setOutput('siren', siren.alarm_mode === 'times' || siren.manual_switch === 1);
      if (siren.alarm_mode === 'times') {
        sirenTimer = clock.setTimeout(
          () => camera.setOutput('siren', false),
          siren.times * SIREN_SOUND_MS,
        );
      }
      return ACKNOWLEDGEMENT;
    }),
  };
}
