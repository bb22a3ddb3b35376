import alawmulaw from 'alawmulaw';
import type { CameraState } from '../cameraState';
import { RTP_HEADER_BYTES } from './messages';

const SAMPLE_RATE_HZ = 8000;
const PACKET_MS = 20;
const SAMPLES_PER_PACKET = (SAMPLE_RATE_HZ * PACKET_MS) / 1000;
const RTP_VERSION_2 = 0x80;

/** `frequencyHz` must be a multiple of 50, so that consecutive packets join with no click. */
function encodeTone(frequencyHz: number, amplitude: number): Uint8Array {
  const samples = Int16Array.from(
    { length: SAMPLES_PER_PACKET },
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ),
  );
  return alawmulaw.mulaw.encode(samples);
}

const AMBIENT_PAYLOAD = encodeTone(100, 200);
const SIREN_PAYLOAD = encodeTone(900, 3000);

function createPcmuPacket(packetIndex: number, payload: Uint8Array): Buffer {
  const header = Buffer.alloc(RTP_HEADER_BYTES);
  header.writeUInt8(RTP_VERSION_2, 0);
  header.writeUInt16BE(packetIndex % 2 ** 16, 2);
  header.writeUInt32BE((packetIndex * SAMPLES_PER_PACKET) % 2 ** 32, 4);
  return Buffer.concat([header, payload]);
}

/** Sends a quiet tone, or the siren while it is on, as RTP until `signal` aborts. */
export function streamAudio(
  camera: CameraState,
  sendPacket: (packet: Buffer) => void,
  signal: AbortSignal,
): void {
  const startMs = performance.now();
  let packetIndex = 0;
  const interval = setInterval(() => {
    const payload = camera.properties.siren ? SIREN_PAYLOAD : AMBIENT_PAYLOAD;
    while (packetIndex * PACKET_MS <= performance.now() - startMs) {
      sendPacket(createPcmuPacket(packetIndex, payload));
      packetIndex += 1;
    }
  }, PACKET_MS / 4);
  signal.addEventListener('abort', () => clearInterval(interval));
}
