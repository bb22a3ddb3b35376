import sharp from 'sharp';
import { CameraError } from '../cameras/cameraError';
import type { ImageKey } from '../runtime/imageStore';

const MAX_INPUT_PIXELS = 40_000_000;

// No image is processed twice, so the operation cache would only hold memory.
sharp.cache(false);

/** Scales a camera's JPEG down to at most `width` pixels. Throws `bad_reply` if it does not decode. */
export async function resizeJpeg(jpeg: Buffer, width: number): Promise<Buffer> {
  try {
    // Many cameras pad their JPEGs, which the default level rejects as a warning.
    return await sharp(jpeg, { limitInputPixels: MAX_INPUT_PIXELS, failOn: 'error' })
      .resize({ width, height: width, fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 75 })
      .toBuffer();
  } catch (error) {
    throw new CameraError(
      'bad_reply',
      `The camera's snapshot does not decode: ${(error as Error).message}`,
    );
  }
}

export function getDeviceThumbnailKey(deviceId: string): ImageKey {
  return { deviceId, fileName: 'thumbnail.jpg' };
}
