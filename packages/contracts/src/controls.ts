import * as z from 'zod';
import { defineEndpoint } from './endpoint';
import { idSchema } from './primitives';

/** Talk audio is signed 16-bit little-endian mono PCM at this rate. */
export const TALK_SAMPLE_RATE_HZ = 8000;

export const outputStateSchema = z.object({
  deviceId: idSchema,
  siren: z.boolean().nullable().describe('Null without the capability.'),
  light: z.boolean().nullable().describe('Null without the capability.'),
});
export type OutputState = z.infer<typeof outputStateSchema>;

const volumeSchema = z.int().min(0).max(100);

export const audioLevelsSchema = z.object({
  deviceId: idSchema,
  speaker: volumeSchema,
  talk: volumeSchema,
});
export type AudioLevels = z.infer<typeof audioLevelsSchema>;

const switchSchema = z.object({ on: z.boolean() });
const talkAccess = { access: 'view', capabilities: ['talk'], requiresOnline: true } as const;

export const controlEndpoints = {
  getOutputs: defineEndpoint({
    method: 'GET',
    path: '/devices/:deviceId/outputs',
    access: 'view',
    capabilities: ['siren', 'light'],
    requiresOnline: true,
    summary: 'Returns the siren and white light as the device reports them.',
    response: outputStateSchema,
  }),
  setSiren: defineEndpoint({
    method: 'POST',
    path: '/devices/:deviceId/siren',
    access: 'view',
    capabilities: ['siren'],
    requiresOnline: true,
    summary: 'Switches the siren. The device turns it off by itself after its default time.',
    body: switchSchema,
    response: outputStateSchema,
  }),
  setLight: defineEndpoint({
    method: 'POST',
    path: '/devices/:deviceId/light',
    access: 'view',
    capabilities: ['light'],
    requiresOnline: true,
    summary: 'Switches the white light.',
    body: switchSchema,
    response: outputStateSchema,
  }),
  getAudioLevels: defineEndpoint({
    ...talkAccess,
    method: 'GET',
    path: '/devices/:deviceId/volume',
    summary: 'Reads the speaker and talk volume from the device.',
    response: audioLevelsSchema,
  }),
  setAudioLevels: defineEndpoint({
    ...talkAccess,
    method: 'POST',
    path: '/devices/:deviceId/volume',
    summary: 'Writes the speaker or talk volume to the device.',
    body: audioLevelsSchema.omit({ deviceId: true }).partial(),
    response: audioLevelsSchema,
  }),
  startTalk: defineEndpoint({
    ...talkAccess,
    method: 'POST',
    path: '/devices/:deviceId/talk',
    summary: "Takes the device's speaker. Fails with talk_busy while someone else has it.",
    response: z.object({ talkId: idSchema }),
  }),
  streamTalkAudio: defineEndpoint({
    ...talkAccess,
    method: 'GET',
    path: '/devices/:deviceId/talk/:talkId/audio',
    summary:
      'Takes binary messages of 16-bit little-endian mono PCM at 8 kHz. Closing it, or sending nothing, ends the talk.',
    mediaType: 'websocket',
  }),
};
