import { type Clock, sleep } from '../../runtime/clock';
import type { TalkChannel } from '../cameraDriver';
import { CameraError, isCameraError, requireFeature } from '../cameraError';
import { type BackchannelTrack, findBackchannelTrack } from './backchannelTrack';
import { createRtpSender } from './rtpSender';
import { connectRtsp, type RtspConnection, type RtspTarget } from './rtspConnection';

const REQUIRE_HEADER = { Require: 'www.onvif.org/ver20/backchannel' };
const DEFAULT_SESSION_TIMEOUT_SEC = 60;
const TEARDOWN_TIMEOUT_MS = 500;
const MAX_CHANNEL = 255;

interface RtspSession {
  track: BackchannelTrack;
  /** The URI and headers of every request after SETUP. */
  request: { uri: string; headers: Record<string, string> };
  rtpChannel: number;
  keepAliveIntervalMs: number;
}

async function describeTrack(connection: RtspConnection, url: URL): Promise<BackchannelTrack> {
  const { headers, body } = await connection.sendRequest({
    method: 'DESCRIBE',
    uri: url.href,
    headers: { ...REQUIRE_HEADER, Accept: 'application/sdp' },
  });
  const baseUri = headers.get('content-base') ?? url.href;
  return requireFeature(findBackchannelTrack(body, baseUri), 'a G.711 audio backchannel');
}

async function startSession(connection: RtspConnection, url: URL): Promise<RtspSession> {
  const track = await describeTrack(connection, url);
  const { headers } = await connection.sendRequest({
    method: 'SETUP',
    uri: track.trackUri,
    headers: { ...REQUIRE_HEADER, Transport: 'RTP/AVP/TCP;unicast;interleaved=0-1' },
  });
  const sessionHeader = headers.get('session') ?? '';
  const sessionId = /^[^;\s]+/.exec(sessionHeader)?.[0];
  const timeoutSec = /timeout=([1-9]\d{0,3})/.exec(sessionHeader)?.[1];
  // The camera may assign other channels than the requested ones.
  const rtpChannel = Number(/interleaved=(\d+)/.exec(headers.get('transport') ?? '')?.[1] ?? 0);
  if (!sessionId || rtpChannel > MAX_CHANNEL) {
    throw new CameraError(
      'bad_reply',
      "The camera's SETUP reply has an invalid Session or Transport.",
    );
  }

  const request = { uri: track.sessionUri, headers: { ...REQUIRE_HEADER, Session: sessionId } };
  await connection.sendRequest({ ...request, method: 'PLAY' });
  const sessionTimeoutMs = Number(timeoutSec ?? DEFAULT_SESSION_TIMEOUT_SEC) * 1000;
  return { track, request, rtpChannel, keepAliveIntervalMs: sessionTimeoutMs / 2 };
}

function createTalkChannel(
  connection: RtspConnection,
  session: RtspSession,
  clock: Clock,
): TalkChannel {
  const closeController = new AbortController();
  const { signal } = closeController;
  const closed = connection.closed.then(() => closeController.abort());
  const sendPacket = (packet: Buffer) =>
    connection.sendInterleavedFrame(session.rtpChannel, packet);
  const sender = createRtpSender({ track: session.track, clock, signal, sendPacket });
  let teardown: Promise<void> | undefined;

  async function keepSessionAlive() {
    await sleep(clock, session.keepAliveIntervalMs, signal);
    while (!signal.aborted) {
      try {
        await connection.sendRequest({ ...session.request, method: 'SET_PARAMETER' });
      } catch (error) {
        if (isCameraError(error, 'timeout')) connection.destroy();
      }
      await sleep(clock, session.keepAliveIntervalMs, signal);
    }
  }

  async function tearDownSession() {
    await sender.flushQueue();
    const request = { ...session.request, method: 'TEARDOWN', timeoutMs: TEARDOWN_TIMEOUT_MS };
    // If TEARDOWN fails, closing the connection still ends an interleaved session.
    await connection.sendRequest(request).catch(() => undefined);
    connection.destroy();
    await closed;
  }

  void keepSessionAlive();
  return {
    writeSamples(samples) {
      if (!teardown) sender.writeSamples(samples);
    },
    closed,
    close: () => (teardown ??= tearDownSession()),
  };
}

/** Fails as `unsupported` if there is no usable track. Starts no session. */
export async function probeBackchannel(
  target: RtspTarget,
  clock: Clock,
): Promise<BackchannelTrack> {
  const connection = connectRtsp(target, clock);
  try {
    return await describeTrack(connection, target.url);
  } finally {
    connection.destroy();
  }
}

export async function openBackchannel(target: RtspTarget, clock: Clock): Promise<TalkChannel> {
  const connection = connectRtsp(target, clock);
  try {
    return createTalkChannel(connection, await startSession(connection, target.url), clock);
  } catch (error) {
    connection.destroy();
    throw error;
  }
}
