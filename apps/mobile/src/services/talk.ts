import { buildPath, endpoints } from '@tiltwatch/contracts';
import { getPlatform } from '../platform';
import { callApi } from './api';
import { openApiSocket } from './apiSocket';
import { runInBackground } from './appLog';

interface TalkOptions {
  deviceId: string;
  /** Aborts when the button is released. */
  releaseSignal: AbortSignal;
  onConnect(): void;
}

/** Holds what is said while the camera's channel opens, so that the first words are not lost. */
function createAudioBuffer() {
  let socket: WebSocket | null = null;
  const waitingChunks: Uint8Array[] = [];
  return {
    writeChunk(pcm: Uint8Array) {
      if (socket) socket.send(pcm);
      else waitingChunks.push(pcm);
    },
    attachSocket(openSocket: WebSocket) {
      socket = openSocket;
      for (const pcm of waitingChunks.splice(0)) openSocket.send(pcm);
    },
  };
}

function callOnAbort(signal: AbortSignal, callback: () => void): void {
  if (signal.aborted) callback();
  else signal.addEventListener('abort', callback);
}

/** Streams the microphone to a device. Resolves when the talk has ended, from either side. */
export async function streamTalk({
  deviceId,
  releaseSignal,
  onConnect,
}: TalkOptions): Promise<void> {
  const { microphone } = getPlatform();
  const audioBuffer = createAudioBuffer();
  let isCapturing = true;

  function stopCapture(): void {
    // By the time this talk ends, the microphone may belong to the next press.
    if (isCapturing) runInBackground('Stopping the microphone', microphone.stopCapture());
    isCapturing = false;
  }

  try {
    const captureStarted = microphone.startCapture(audioBuffer.writeChunk);
    callOnAbort(releaseSignal, stopCapture);
    const [{ talkId }] = await Promise.all([
      callApi(endpoints.startTalk, { params: { deviceId } }),
      captureStarted,
    ]);

    const socket = openApiSocket(buildPath(endpoints.streamTalkAudio, { deviceId, talkId }));
    socket.onopen = () => {
      audioBuffer.attachSocket(socket);
      callOnAbort(releaseSignal, () => socket.close());
      if (!releaseSignal.aborted) onConnect();
    };
    await new Promise((resolve) => (socket.onclose = resolve));
  } finally {
    stopCapture();
  }
}
