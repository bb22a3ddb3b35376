import { unlink } from '@dr.pogodin/react-native-fs';
import { TALK_SAMPLE_RATE_HZ } from '@tiltwatch/contracts';
import { toByteArray } from 'base64-js';
import AudioRecord from 'react-native-audio-record';
import type { Microphone } from '../src/platform';
import { restorePlayback } from './audioSession';

type ChunkHandler = (pcm: Uint8Array) => void;

let isInitialized = false;
let chunkHandler: ChunkHandler | null = null;
let lastOperation = Promise.resolve();

/** Runs once: on Android, every `init` allocates a recorder that is never released. */
function initializeRecorder(): void {
  AudioRecord.init({
    sampleRate: TALK_SAMPLE_RATE_HZ,
    channels: 1,
    bitsPerSample: 16,
    wavFile: 'talk.wav',
  });
  AudioRecord.on('data', (base64Pcm) => chunkHandler?.(toByteArray(base64Pcm)));
  isInitialized = true;
}

async function startRecorder(onChunk: ChunkHandler): Promise<void> {
  if (!isInitialized) initializeRecorder();
  if (!chunkHandler) AudioRecord.start();
  chunkHandler = onChunk;
}

async function stopRecorder(): Promise<void> {
  // On Android, `stop` never settles unless the recorder is running.
  if (!chunkHandler) return;
  chunkHandler = null;
  const wavPath = await AudioRecord.stop();
  // The library always writes the captured audio to a file as well.
  await Promise.all([restorePlayback(), unlink(wavPath)]);
}

/** Serializes operations, because a start during a pending stop would share its recorder. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

export const microphone: Microphone = {
  startCapture: (onChunk) => enqueueOperation(() => startRecorder(onChunk)),
  stopCapture: () => enqueueOperation(stopRecorder),
};
