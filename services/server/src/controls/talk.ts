import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { WebSocket } from 'ws';
import type { Camera } from '../devices/camera';
import type { Session } from '../http/routeTable';
import type { ServerContext } from '../serverContext';
import { getSoftwareGain } from './volume';

/** A microphone delivers audio even in silence, so a gap this long means that the talker is gone. */
const AUDIO_TIMEOUT_MS = 1800;
const BYTES_PER_SAMPLE = 2;

export interface Talk {
  readonly id: string;
  readonly sessionId: string;
  isActive(): boolean;
  attachSocket(socket: WebSocket): void;
  /** Resolves once the camera has played the queued audio and its channel is closed. */
  endTalk(): Promise<void>;
}

function decodeSamples(pcm: Buffer, gain: number): Int16Array {
  const sampleCount = Math.floor(pcm.length / BYTES_PER_SAMPLE);
  return Int16Array.from(
    { length: sampleCount },
    (_value, index) => pcm.readInt16LE(index * BYTES_PER_SAMPLE) * gain,
  );
}

/** Opens the camera's backchannel, and relays one talker's audio to it. */
export async function openTalk(
  { database, clock, access }: ServerContext,
  camera: Camera,
  session: Session,
): Promise<Talk> {
  const gain = await getSoftwareGain(database, camera.id);
  const channel = await camera.driver.openTalkChannel();
  const controller = new AbortController();
  const { signal } = controller;
  const abortTalk = () => controller.abort();
  const stopWatchingAccess = access.watchDeviceAccess(session, camera.id, abortTalk);
  let audioTimer = clock.setTimeout(abortTalk, AUDIO_TIMEOUT_MS);
  let audioSocket: WebSocket | null = null;

  void channel.closed.then(abortTalk);
  const channelClosed = once(signal, 'abort').then(() => {
    stopWatchingAccess();
    audioTimer.cancel();
    audioSocket?.close();
    return channel.close();
  });

  function relayAudio(pcm: Buffer, isBinary: boolean): void {
    if (signal.aborted || !isBinary) return;
    audioTimer.cancel();
    audioTimer = clock.setTimeout(abortTalk, AUDIO_TIMEOUT_MS);
    channel.writeSamples(decodeSamples(pcm, gain));
  }

  return {
    id: randomUUID(),
    sessionId: session.id,
    isActive: () => !signal.aborted,
    attachSocket(socket) {
      if (audioSocket || signal.aborted) return socket.terminate();
      audioSocket = socket.on('message', relayAudio).once('close', abortTalk);
    },
    endTalk() {
      abortTalk();
      return channelClosed;
    },
  };
}
