import alawmulaw from 'alawmulaw';
import { RTP_HEADER_BYTES } from './messages';

/** 60 s of 20 ms packets. */
const PACKET_LIMIT = 3000;
const DECODERS_BY_PAYLOAD_TYPE = new Map([
  [0, alawmulaw.mulaw],
  [8, alawmulaw.alaw],
]);

/** Decodes and keeps the G.711 audio that arrives on the backchannel. */
export class Speaker {
  /** The peak of the newest packet, 0 to 1. */
  level = 0;
  private readonly decodedPackets: Int16Array[] = [];

  receivePacket(packet: Buffer): void {
    if (packet.length <= RTP_HEADER_BYTES) return;
    const decoder = DECODERS_BY_PAYLOAD_TYPE.get(packet.readUInt8(1) & 0x7f);
    if (!decoder) return;
    const samples = decoder.decode(packet.subarray(RTP_HEADER_BYTES));
    this.level = samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0) / 32768;
    this.decodedPackets.push(samples);
    if (this.decodedPackets.length > PACKET_LIMIT) this.decodedPackets.shift();
  }

  getSamples(): Int16Array {
    return Int16Array.from(this.decodedPackets.flatMap((samples) => [...samples]));
  }
}
