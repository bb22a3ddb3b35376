import jsQR from 'jsqr';
import type { Image } from 'react-native-nitro-image';

/** jsQR blocks the JavaScript thread for a time proportional to the pixel count. */
const DECODE_SIZE_PX = 480;

/** Returns the payload of a QR code in the central square of `snapshot`, and disposes `snapshot`. */
export async function decodeSnapshot(snapshot: Image): Promise<string | null> {
  const size = Math.min(snapshot.width, snapshot.height);
  const left = Math.floor((snapshot.width - size) / 2);
  const top = Math.floor((snapshot.height - size) / 2);
  let cropped: Image | undefined;
  let resized: Image | undefined;
  try {
    cropped = await snapshot.cropAsync(left, top, left + size, top + size);
    resized = await cropped.resizeAsync(DECODE_SIZE_PX, DECODE_SIZE_PX);
    // An ARGB_8888 bitmap is RGBA in memory, which is the order that jsQR expects.
    const { buffer, width, height } = await resized.toRawPixelDataAsync();
    const pixels = new Uint8ClampedArray(buffer);
    return jsQR(pixels, width, height, { inversionAttempts: 'dontInvert' })?.data ?? null;
  } finally {
    // Disposed together, because a crop or resize that changes nothing shares its source bitmap.
    resized?.dispose();
    cropped?.dispose();
    snapshot.dispose();
  }
}
