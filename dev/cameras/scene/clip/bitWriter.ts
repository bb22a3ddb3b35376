/** Writes the syntax elements of one H.264 NAL unit, most significant bit first. */
export class BitWriter {
  private readonly chunks: Uint8Array[] = [];
  private pendingBits = '';

  writeBits(value: number, bitCount: number): this {
    this.pendingBits += value.toString(2).padStart(bitCount, '0');
    return this;
  }

  /** Writes an unsigned Exp-Golomb code. The signed code for 0 is identical. */
  writeGolomb(value: number): this {
    return this.writeBits(value + 1, 2 * Math.floor(Math.log2(value + 1)) + 1);
  }

  /** Pads with zero bits to a byte boundary, then writes `bytes`. */
  writeAlignedBytes(bytes: Uint8Array): this {
    this.flushBits();
    this.chunks.push(bytes);
    return this;
  }

  /**
   * Appends the stop bit and returns the NAL unit. No emulation prevention bytes are inserted, so
   * the payload must not contain two consecutive zero bytes.
   */
  finishNalUnit(): Buffer {
    this.writeBits(1, 1).flushBits();
    return Buffer.concat(this.chunks);
  }

  private flushBits(): void {
    const octets = this.pendingBits.match(/.{1,8}/g) ?? [];
    this.chunks.push(Uint8Array.from(octets, (octet) => parseInt(octet.padEnd(8, '0'), 2)));
    this.pendingBits = '';
  }
}
