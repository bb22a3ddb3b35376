import { pipeline } from 'node:stream/promises';
import { buildPath, endpoints, LIMITS, type StreamSource } from '@tiltwatch/contracts';
import express from 'express';
import { ApiError } from '../http/apiError';
import { sleep, type Clock } from '../runtime/clock';
import type { MediaMtxSettings } from '../runtime/settings';
import type { ServerContext } from '../serverContext';
import { createMediaMtxClient, getPathName } from './mediaMtxClient';
import { startPathSync } from './pathSync';
import { serveStream } from './serveStream';
import { waitForSourceActivity } from './sourceActivity';
import type { OpenStream, StreamRegistry } from './streamRegistry';
import { startWhepSessions } from './whepSessions';

const HLS_INDEX_FILE = 'index.m3u8';
const HLS_FILE_NAME = /^\w+\.(m3u8|mp4|ts)$/;
// The first playlist waits for the RTSP session and a whole segment.
const HLS_TIMEOUT_MS = 20_000;
// MediaMTX drops a keyframe that arrives before the ICE and DTLS handshakes end.
const KEYFRAME_DELAY_MS = 300;
const LOW_LATENCY_CAPABILITIES = ['ptz', 'zoom', 'talk'] as const;

function listVideoSources({ camera, grant }: OpenStream): StreamSource[] {
  const hlsSource: StreamSource = {
    kind: 'hls',
    url: buildPath(endpoints.getHlsFile, { grant, fileName: HLS_INDEX_FILE }),
  };
  return LOW_LATENCY_CAPABILITIES.some((capability) => camera.hasCapability(capability))
    ? [{ kind: 'webrtc', url: buildPath(endpoints.createWhepSession, { grant }) }, hlsSource]
    : [hlsSource];
}

/** Shortens the wait for the first frame, on cameras that support it. */
async function requestKeyframe({ camera, signal }: OpenStream, clock: Clock): Promise<void> {
  await sleep(clock, KEYFRAME_DELAY_MS, signal);
  if (signal.aborted) return;
  await camera.ignoreCameraError('request keyframe', () => camera.driver.requestKeyframe());
}

/** Proxies MediaMTX's WHEP signalling and HLS. Returns the function that lists a stream's sources. */
export function startVideo(
  context: ServerContext,
  streams: StreamRegistry,
  settings: MediaMtxSettings | null,
): (stream: OpenStream) => StreamSource[] {
  const { routes, clock } = context;
  const client = settings && createMediaMtxClient(settings);
  const mediaMtx = client && {
    client,
    getPath: startPathSync(context, client, streams),
    whepSessions: startWhepSessions(context, client),
  };

  function requireMediaMtx() {
    if (!mediaMtx) throw new ApiError('not_found', 'This server has no MediaMTX settings.');
    return mediaMtx;
  }

  routes.addRoute(
    endpoints.createWhepSession,
    ({ params, request, response }) => {
      const stream = streams.requireStream(params.grant);
      const { getPath, whepSessions } = requireMediaMtx();
      const offer: unknown = request.body;
      if (typeof offer !== 'string' || !offer.startsWith('v=0'))
        throw new ApiError('invalid_request', 'The body must be an SDP offer, as application/sdp.');

      return serveStream(stream, response, async (signal) => {
        await getPath(stream.camera.id).applySettings();
        const answer = await whepSessions.createSession(stream, offer, signal);
        response.status(201).type('application/sdp').send(answer);
        stream.camera.tasks.runTask('request keyframe', () => requestKeyframe(stream, clock));
      });
    },
    [express.text({ type: 'application/sdp', limit: LIMITS.maxBodyBytes })],
  );

  routes.addRoute(endpoints.getHlsFile, ({ params: { grant, fileName }, query, response }) => {
    const stream = streams.requireStream(grant);
    const { client, getPath } = requireMediaMtx();
    if (!HLS_FILE_NAME.test(fileName)) throw new ApiError('not_found', 'No such HLS file.');

    return serveStream(stream, response, async (signal) => {
      const pathName = getPathName(stream.camera.id);
      if (fileName === HLS_INDEX_FILE) {
        await getPath(stream.camera.id).applySettings();
        // MediaMTX keeps a stalled camera's last segments, which a new player would show as live.
        await waitForSourceActivity(client, clock, pathName, signal);
      }
      const path = `/${pathName}/${fileName}?${new URLSearchParams(query)}`;
      const reply = await client.requireReply('hls', path, { timeoutMs: HLS_TIMEOUT_MS, signal });
      response.type(String(reply.headers['content-type']));
      await pipeline(reply.body, response);
    });
  });

  return mediaMtx ? listVideoSources : () => [];
}
