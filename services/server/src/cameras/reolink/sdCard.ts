import * as z from 'zod';
import type { SdStatus } from '@tiltwatch/contracts';
import type { SdCardDriver } from '../cameraDriver';
import { CameraError } from '../cameraError';
import { listChannels } from './channels';
import { searchClips } from './clips';
import type { ReolinkContext } from './reolinkContext';
import { acknowledgementSchema, CommandError, createListSchema } from './reolinkRequest';

const SD_STORAGE_TYPE = 2;
const FORMAT_COMMAND_TIMEOUT_MS = 60_000;
/** For this long after a Format command, an unmounted card is being formatted, not faulty. */
const MAX_FORMAT_DURATION_MS = 3 * 60_000;

const storageSchema = z.object({
  HddInfo: createListSchema(
    z.object({
      id: z.int().optional(),
      number: z.int().optional(),
      format: z.int(),
      mount: z.int(),
      storageType: z.int().default(SD_STORAGE_TYPE),
    }),
  ),
});

interface ReolinkSdCard extends SdCardDriver {
  getSdStatus(): Promise<SdStatus>;
}

/** Skips hard disks, so that Format can never erase one. */
async function findCard({ client }: ReolinkContext) {
  const storage = await client.sendCommand({ name: 'GetHddInfo', valueSchema: storageSchema });
  return storage.HddInfo.find(({ storageType }) => storageType === SD_STORAGE_TYPE);
}

async function isCardShared({ client, connection }: ReolinkContext) {
  const channels = (await listChannels(client)) ?? [];
  return channels
    .filter(({ channel }) => channel !== connection.channel)
    .some(({ online, typeInfo, uid }) => online || typeInfo || uid);
}

export function createSdCard(context: ReolinkContext): ReolinkSdCard {
  const { client, clock } = context;
  let formatDeadlineMs = 0;

  async function getSdStatus(): Promise<SdStatus> {
    const card = await findCard(context);
    if (!card) return 'none';
    if (!card.mount) return clock.now() < formatDeadlineMs ? 'formatting' : 'error';
    return card.format ? 'ok' : 'error';
  }

  async function formatCard() {
    const card = await findCard(context);
    if (!card) throw new CameraError('refused', 'The device has no SD card.');
    if (await isCardShared(context)) {
      throw new CameraError(
        'refused',
        "The hub's SD card also holds other cameras' recordings. Format it on the hub.",
      );
    }

    formatDeadlineMs = clock.now() + MAX_FORMAT_DURATION_MS;
    try {
      await client.sendCommand({
        name: 'Format',
        param: { HddInfo: { id: [card.id ?? card.number ?? 0] } },
        valueSchema: acknowledgementSchema,
        timeoutMs: FORMAT_COMMAND_TIMEOUT_MS,
      });
    } catch (error) {
      // After a lost reply, the format may still be running.
      if (error instanceof CommandError) formatDeadlineMs = 0;
      throw error;
    }
  }

  return {
    getSdStatus,
    formatCard,
    downloadClip: client.downloadFile,
    async listClips(from, to) {
      return (await getSdStatus()) === 'ok' ? searchClips(context, from, to) : [];
    },
  };
}
