import * as z from 'zod';
import { defineEndpoint } from './endpoint';
import { relativeUrlSchema } from './primitives';

/** Opening one more closes the stream that the session used least recently. */
export const MAX_STREAMS_PER_SESSION = 16;
/** A stream that is not played for this long closes. */
export const STREAM_IDLE_TIMEOUT_MS = 30_000;

export const streamSourceSchema = z.object({
  kind: z.enum(['webrtc', 'hls', 'stills']),
  url: relativeUrlSchema,
});
export type StreamSource = z.infer<typeof streamSourceSchema>;
export type SourceKind = StreamSource['kind'];

export const streamSchema = z.object({
  sources: z.array(streamSourceSchema).describe('Best first.'),
  closeUrl: relativeUrlSchema.describe('A DELETE of this URL ends every source.'),
});
export type Stream = z.infer<typeof streamSchema>;

const decimalSchema = z.string().regex(/^\d{1,20}$/);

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
    summary: 'Returns the newest still.',
    query: z.object({
      frame: z.coerce
        .number<number>()
        .int()
        .min(0)
        .optional()
        .describe(
          'A request counter. With it, the reply waits for a still that this stream has not yet returned.',
        ),
    }),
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
    summary: 'Returns an HLS playlist or segment. The query holds the low-latency HLS directives.',
    query: z.object({
      _HLS_msn: decimalSchema.optional(),
      _HLS_part: decimalSchema.optional(),
      _HLS_skip: z.enum(['YES', 'v2']).optional(),
    }),
    mediaType: 'application/vnd.apple.mpegurl',
  }),
};
