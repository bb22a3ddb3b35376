/* global AudioWorkletProcessor, registerProcessor */
const SAMPLES_PER_CHUNK = 512;
const MAX_SAMPLE_VALUE = 0x7fff;

/** Posts its input as chunks of signed 16-bit PCM. */
class PcmProcessor extends AudioWorkletProcessor {
  samples = [];

  process([[channel = []]]) {
    for (const sample of channel) {
      this.samples.push(Math.max(-1, Math.min(1, sample)) * MAX_SAMPLE_VALUE);
    }
    if (this.samples.length >= SAMPLES_PER_CHUNK) {
      this.port.postMessage(Int16Array.from(this.samples.splice(0)).buffer);
    }
    return true;
  }
}

registerProcessor('pcm', PcmProcessor);
