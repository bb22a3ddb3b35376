import * as z from 'zod';
import type { CameraDriver } from '../cameraDriver';
import { requireFeature } from '../cameraError';
import type { ReolinkContext } from './reolinkContext';
import { acknowledgementSchema, ignoreRejectedCommand } from './reolinkRequest';

const levelSchema = z.int().min(0).max(100);
const audioConfigSchema = z.object({
  AudioCfg: z.object({ volume: levelSchema, talkAndReplyVolume: levelSchema.optional() }),
});

/** Older firmware has no GetAudioCfg, and only ONVIF's speaker volume. */
export function createVolume({
  client,
  onvif,
  connection: { channel },
}: ReolinkContext): Pick<CameraDriver, 'getVolume' | 'setVolume'> {
  async function findAudioConfig() {
    const value = await client
      .sendCommand({ name: 'GetAudioCfg', param: { channel }, valueSchema: audioConfigSchema })
      .catch(ignoreRejectedCommand);
    return value?.AudioCfg;
  }

  return {
    async getVolume() {
      const config = await findAudioConfig();
      if (!config) return onvif.getVolume();
      const { volume: speaker, talkAndReplyVolume: talk } = config;
      return talk === undefined ? { speaker } : { speaker, talk };
    },
    async setVolume(levels) {
      const config = await findAudioConfig();
      if (!config) return onvif.setVolume(levels);
      if (levels.talk !== undefined) requireFeature(config.talkAndReplyVolume, 'talk volume');
      await client.sendCommand({
        name: 'SetAudioCfg',
        param: { AudioCfg: { channel, volume: levels.speaker, talkAndReplyVolume: levels.talk } },
        valueSchema: acknowledgementSchema,
      });
    },
  };
}
