import { TALK_SAMPLE_RATE_HZ } from '@tiltwatch/contracts';

const getPhase = (frequencyHz: number, index: number) =>
  (2 * Math.PI * frequencyHz * index) / TALK_SAMPLE_RATE_HZ;

export function createTone(
  frequencyHz: number,
  amplitude: number,
  sampleCount: number,
): Int16Array {
  return Int16Array.from(
    { length: sampleCount },
    (_value, index) => amplitude * Math.sin(getPhase(frequencyHz, index)),
  );
}

/** Returns the amplitude of one frequency: a single bin of a Fourier transform. */
export function measureAmplitude(samples: Int16Array, frequencyHz: number): number {
  const correlateWith = (wave) =>
    samples.reduce((sum, sample, index) => sum + sample * wave(getPhase(frequencyHz, index)), 0);
  return (2 * Math.hypot(correlateWith(Math.sin), correlateWith(Math.cos))) / samples.length;
}
