import type { CameraState } from './cameraState';
import type { SceneView } from './scene';

export const PICTURE_SIZE = { width: 640, height: 360 };

/** 64 x 36 pixels of one colour. */
const CONSTANT_JPEG = Buffer.from(
  '/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAkAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAAP/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCMBVIAAAAAAAAAAAAAAAAAAAAAB//Z',
  'base64',
);

export interface PictureSource {
  captureJpeg(): Promise<Buffer>;
  captureRgba(): Buffer;
}

function getSceneView({ motor, stored, properties, config }: CameraState): SceneView {
  return {
    ...motor.getPosition(),
    flip: stored.settings.flip,
    nightMode: stored.settings.nightMode === 'on',
    lightOn: properties.light,
    sirenOn: properties.siren,
    motion: properties.motion,
    timeMs: config.clock.now(),
  };
}

export async function createPictureSource(camera: CameraState): Promise<PictureSource> {
  const { scene, label } = camera.config;
  if (!scene) {
    return {
      captureJpeg: () => Promise.resolve(CONSTANT_JPEG),
      captureRgba: () => Buffer.alloc(PICTURE_SIZE.width * PICTURE_SIZE.height * 4, 128),
    };
  }
  // Imported on demand, so that a camera with no scene never loads the canvas library.
  const { createSceneRenderer } = await import('./scene');
  const renderer = createSceneRenderer({ scene, label, ...PICTURE_SIZE });
  // The first wide and the first zoomed frame block the event loop, so draw them before listening.
  for (const zoom of [0, 1]) renderer.renderRgba({ ...getSceneView(camera), zoom });
  return {
    captureJpeg: () => renderer.renderJpeg(getSceneView(camera)),
    captureRgba: () => renderer.renderRgba(getSceneView(camera)),
  };
}
