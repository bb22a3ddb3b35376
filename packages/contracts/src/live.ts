import * as z from 'zod';
import { defineEndpoint } from './endpoint';
import { relativeUrlSchema } from './primitives';

/** The response header that numbers a still. Pass its value as `after` to wait for the next one. */
export const STILL_SEQUENCE_HEADER = 'x-still-sequence';

export const streamSourceSchema = z.object({
  kind: z.enum(['webrtc', 'hls', 'stills']),
  url: relativeUrlSchema,
});
export type StreamSource = z.infer<typeof streamSourceSchema>;

export const streamSchema = z.object({
  sources: z.array(streamSourceSchema).describe('Best first.'),
  closeUrl: relativeUrlSchema.describe('A DELETE of this URL ends every source.'),
});
export type Stream = z.infer<typeof streamSchema>;

export const liveEndpoints = {
  openStream: defineEndpoint({
    method: 'POST',
    path: '/devices/:deviceId/stream',
    access: 'view',
    requiresOnline: true,
    summary: 'Issues fresh stream URLs, and wakes a sleeping camera.',
    response: streamSchema,
  }),
  closeStream: defineEndpoint({
    method: 'DELETE',
    path: '/streams/:grant',
    access: 'grant',
    summary: 'Ends a stream and voids its URLs.',
  }),
  getStill: defineEndpoint({
    method: 'GET',
    path: '/streams/:grant/still',
    access: 'grant',
    summary:
      'Returns the newest still. With `after`, waits for one with a higher x-still-sequence.',
    query: z.object({ after: z.coerce.number<number>().int().min(0).optional() }),
    mediaType: 'image/jpeg',
  }),
  createWhepSession: defineEndpoint({
    method: 'POST',
    path: '/streams/:grant/whep',
    access: 'grant',
    summary: 'WHEP signalling: takes an SDP offer as application/sdp, and returns the answer.',
    mediaType: 'application/sdp',
  }),
  getHlsFile: defineEndpoint({
    method: 'GET',
    path: '/streams/:grant/hls/:fileName',
    access: 'grant',
    summary: 'Returns an HLS playlist or segment.',
    mediaType: 'application/vnd.apple.mpegurl',
  }),
};
