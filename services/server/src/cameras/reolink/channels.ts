import * as z from 'zod';
import { CameraError, isCameraError } from '../cameraError';
import type { ReolinkClient } from './reolinkClient';
import { createListSchema } from './reolinkRequest';

const channelStatusSchema = z.object({
  channel: z.int(),
  online: z.int(),
  sleep: z.int().optional(),
  /** The model. Empty on an unused channel. */
  typeInfo: z.string().optional(),
  uid: z.string().optional(),
});
type ChannelStatus = z.infer<typeof channelStatusSchema>;

/** Returns null for a standalone camera that lacks the command. Wakes no camera. */
export async function listChannels(client: ReolinkClient): Promise<ChannelStatus[] | null> {
  try {
    const { status } = await client.sendCommand({
      name: 'GetChannelstatus',
      valueSchema: z.object({ status: createListSchema(channelStatusSchema) }),
    });
    return status;
  } catch (error) {
    if (isCameraError(error, 'unsupported')) return null;
    throw error;
  }
}

/** Throws `unreachable` if the hub reports that the channel is offline. */
export async function getOnlineChannel(
  client: ReolinkClient,
  channel: number,
): Promise<ChannelStatus> {
  const channels = await listChannels(client);
  if (!channels) return { channel, online: 1 };

  const status = channels.find((entry) => entry.channel === channel);
  if (!status?.online) {
    throw new CameraError('unreachable', `The hub reports that channel ${channel} is offline.`);
  }
  return status;
}
