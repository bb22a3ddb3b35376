import type { SKRSContext2D } from '@napi-rs/canvas';

/**
 * Draws 62 grey cells along the bottom edge, most significant bit first: the reference levels for
 * 1 and 0, `timeMs` modulo 2^32, `pan` in 12 bits and a 16-bit checksum. Only luma carries data,
 * because JPEG and H.264 subsample chroma.
 */
export function drawFrameCode(context: SKRSContext2D, timeMs: number, pan: number): void {
  const { width, height } = context.canvas;
  const timeField = Math.round(timeMs) >>> 0;
  const panField = Math.round((pan + 1) * 2000);
  const checksum = (timeField * 31 + panField * 257 + 1) % 65521;
  const bits = `10${formatBits(timeField, 32)}${formatBits(panField, 12)}${formatBits(checksum, 16)}`;
  const stripHeight = Math.max(2, Math.ceil(width / 160));

  [...bits].forEach((bit, index) => {
    const left = Math.round((index * width) / bits.length);
    context.fillStyle = bit === '1' ? '#484848' : '#181818';
    context.fillRect(left, height - stripHeight, Math.ceil(width / bits.length), stripHeight);
  });
}

function formatBits(value: number, bitCount: number): string {
  return value.toString(2).padStart(bitCount, '0');
}

/**
 * Decodes the strip, or returns null if its checksum fails. Only the last row of `rgba` is read, so
 * a caller may pass that row with `height` 1. `nowMs` must be within 24 days of the frame's time.
 *
 * The function's source is injected into browser pages: it must not reference module scope, nor
 * declare a named inner function, which esbuild wraps in a helper.
 */
export function decodeFrameCode(
  rgba: ArrayLike<number>,
  width: number,
  height: number,
  nowMs: number,
): { timeMs: number; pan: number } | null {
  const cellCount = 62;
  const levels = Array.from({ length: cellCount }, (_, index) => {
    const offset = ((height - 1) * width + Math.floor(((index + 0.5) * width) / cellCount)) * 4;
    const [red = 0, green = 0, blue = 0] = [rgba[offset], rgba[offset + 1], rgba[offset + 2]];
    return 0.299 * red + 0.587 * green + 0.114 * blue;
  });
  const [oneLevel = 0, zeroLevel = 0, ...dataLevels] = levels;
  const bits = dataLevels.map((level) => (level > (oneLevel + zeroLevel) / 2 ? 1 : 0)).join('');
  const timeField = parseInt(bits.slice(0, 32), 2);
  const panField = parseInt(bits.slice(32, 44), 2);
  const checksum = parseInt(bits.slice(44), 2);
  if (checksum !== (timeField * 31 + panField * 257 + 1) % 65521) return null;

  // `| 0` wraps the difference to a signed 32-bit integer, giving the time nearest to nowMs.
  const referenceMs = Math.round(nowMs);
  return { timeMs: referenceMs + ((timeField - referenceMs) | 0), pan: (panField - 2000) / 2000 };
}
