import { TALK_SAMPLE_RATE_HZ } from '@tiltwatch/contracts';
import type { Microphone } from '../../../apps/mobile/src/platform';
import { updatePhoneState } from '../phoneState';
import pcmProcessorUrl from './pcmProcessor.js?url&no-inline';

type CloseCapture = () => Promise<void>;

async function openCapture(onChunk: (pcm: Uint8Array) => void): Promise<CloseCapture> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  // The context resamples the microphone to its own rate.
  const context = new AudioContext({ sampleRate: TALK_SAMPLE_RATE_HZ });
  await context.audioWorklet.addModule(pcmProcessorUrl);
  const processor = new AudioWorkletNode(context, 'pcm', { numberOfOutputs: 0 });
  processor.port.onmessage = ({ data }: MessageEvent<ArrayBuffer>) => onChunk(new Uint8Array(data));
  context.createMediaStreamSource(stream).connect(processor);
  updatePhoneState({ microphoneActive: true });

  return async () => {
    processor.port.onmessage = null;
    stream.getTracks().forEach((track) => track.stop());
    updatePhoneState({ microphoneActive: false });
    await context.close();
  };
}

// A promise, because the button can be released while the microphone is still opening.
let activeCapture: Promise<CloseCapture | null> | null = null;

export const microphone: Microphone = {
  async startCapture(onChunk) {
    const capture = openCapture(onChunk);
    activeCapture = capture.catch(() => null);
    await capture;
  },
  async stopCapture() {
    const capture = activeCapture;
    activeCapture = null;
    const closeCapture = await capture;
    await closeCapture?.();
  },
};
