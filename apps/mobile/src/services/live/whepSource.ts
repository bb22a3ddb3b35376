import axios from 'axios';
import { getPlatform, type PeerConnection } from '../../platform';
import type { PlayVideo, VideoListener } from './videoSource';

const CONNECTING_POLL_INTERVAL_MS = 50;
const PLAYING_POLL_INTERVAL_MS = 400;
/**
 * The first frame may be reported before the view has drawn it. MediaMTX also forwards the I- and
 * P-frames that precede the first B-frame, at which it ends the session.
 */
const MIN_VISIBLE_FRAME_COUNT = 4;

/** The offer needs no ICE candidates: MediaMTX learns the address from the connectivity checks. */
async function negotiateSession(connection: PeerConnection, url: string, signal: AbortSignal) {
  connection.addTransceiver('video', { direction: 'recvonly' });
  connection.addTransceiver('audio', { direction: 'recvonly' });
  const { sdp: offer = '' } = await connection.createOffer();
  await connection.setLocalDescription({ type: 'offer', sdp: offer });
  const { data: answer } = await axios.post<string>(url, offer, {
    headers: { 'Content-Type': 'application/sdp' },
    responseType: 'text',
    signal,
  });
  await connection.setRemoteDescription({ type: 'answer', sdp: answer });
}

async function readInboundStats(connection: PeerConnection) {
  const stats = { frameCount: 0, audioPacketCount: 0 };
  (await connection.getStats()).forEach((report) => {
    if (report.type !== 'inbound-rtp') return;
    if (report.kind === 'video') stats.frameCount += Number(report.framesDecoded ?? 0);
    else stats.audioPacketCount += Number(report.packetsReceived ?? 0);
  });
  return stats;
}

/** Native WebRTC views report no frames, so progress is read from the decoder's statistics. */
async function pollFrames(
  connection: PeerConnection,
  listener: VideoListener,
  signal: AbortSignal,
) {
  let lastFrameCount = 0;
  while (!signal.aborted) {
    if (connection.connectionState === 'failed') throw new Error('The peer connection failed');
    const { frameCount, audioPacketCount } = await readInboundStats(connection);
    const isPlaying = frameCount >= MIN_VISIBLE_FRAME_COUNT;
    if (audioPacketCount > 0) listener.onSoundDetected();
    if (isPlaying && frameCount > lastFrameCount) listener.onFrame();
    lastFrameCount = frameCount;
    const intervalMs = isPlaying ? PLAYING_POLL_INTERVAL_MS : CONNECTING_POLL_INTERVAL_MS;
    await new Promise<void>((resolve) => setTimeout(resolve, intervalMs));
  }
}

export const playWhep: PlayVideo = async (url, listener, signal) => {
  const connection = getPlatform().webRtc.createPeerConnection();
  signal.addEventListener('abort', () => connection.close());
  await negotiateSession(connection, url, signal);
  const tracks = connection.getReceivers().flatMap(({ track }) => track ?? []);
  listener.onOutput({ kind: 'webrtc', tracks });
  await pollFrames(connection, listener, signal);
};
