import { randomBytes } from 'node:crypto';
import g711 from 'alawmulaw';
import { type Clock, sleep } from '../../runtime/clock';
import type { BackchannelTrack } from './backchannelTrack';

const PACKET_INTERVAL_MS = 20;
/** G.711 has one byte for each sample. */
const SAMPLES_PER_PACKET = 160;
/** Three seconds. Older audio is dropped, which bounds both the delay and the memory. */
const MAX_QUEUED_SAMPLES = 24_000;
const RTP_HEADER_BYTES = 12;
const RTP_VERSION_2 = 0x80;
const MARKER_BIT = 0x80;
const ENCODERS = { PCMU: g711.mulaw, PCMA: g711.alaw };

interface RtpSenderOptions {
  track: BackchannelTrack;
  clock: Clock;
  /** Stops the sender when it aborts. */
  signal: AbortSignal;
  sendPacket(packet: Buffer): void;
}

interface RtpSender {
  writeSamples(samples: Int16Array): void;
  /** Pads the last packet with silence, and resolves once the queue is empty. */
  flushQueue(): Promise<void>;
}

function createPacketizer(payloadType: number): (payload: Buffer) => Buffer {
  const ssrc = randomBytes(4);
  let packetCount = 0;
  return (payload) => {
    const header = Buffer.alloc(RTP_HEADER_BYTES);
    header.writeUInt8(RTP_VERSION_2, 0);
    header.writeUInt8(packetCount === 0 ? payloadType | MARKER_BIT : payloadType, 1);
    header.writeUInt16BE(packetCount % 2 ** 16, 2);
    header.writeUInt32BE((packetCount * SAMPLES_PER_PACKET) % 2 ** 32, 4);
    ssrc.copy(header, 8);
    packetCount += 1;
    return Buffer.concat([header, payload]);
  };
}

/** Encodes PCM as G.711, and sends one RTP packet every 20 ms. */
export function createRtpSender({ track, clock, signal, sendPacket }: RtpSenderOptions): RtpSender {
  const createPacket = createPacketizer(track.payloadType);
  let queue = Buffer.alloc(0);
  let sendLoop: Promise<void> | null = null;

  const canSendPacket = () => queue.length >= SAMPLES_PER_PACKET && !signal.aborted;

  async function runSendLoop() {
    // An absolute schedule keeps timer latency from accumulating.
    let nextPacketAt = clock.now();
    while (canSendPacket()) {
      sendPacket(createPacket(queue.subarray(0, SAMPLES_PER_PACKET)));
      queue = queue.subarray(SAMPLES_PER_PACKET);
      nextPacketAt += PACKET_INTERVAL_MS;
      await sleep(clock, Math.max(nextPacketAt - clock.now(), 0), signal);
    }
    sendLoop = null;
  }

  function writeSamples(samples: Int16Array) {
    const encodedSamples = ENCODERS[track.codec].encode(samples);
    queue = Buffer.concat([queue, encodedSamples]).subarray(-MAX_QUEUED_SAMPLES);
    if (canSendPacket()) sendLoop ??= runSendLoop();
  }

  return {
    writeSamples,
    async flushQueue() {
      const partialCount = queue.length % SAMPLES_PER_PACKET;
      if (partialCount > 0) writeSamples(new Int16Array(SAMPLES_PER_PACKET - partialCount));
      await sendLoop;
    },
  };
}
