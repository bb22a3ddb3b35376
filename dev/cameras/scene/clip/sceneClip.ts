import { setImmediate } from 'node:timers/promises';
import { createSceneRenderer } from '../sceneRenderer';
import { DEFAULT_VIEW, type SceneName } from '../viewport';
import { CLIP_HEIGHT, CLIP_WIDTH, convertToMacroblocks, encodeSlice } from './h264';
import { createMp4 } from './mp4';

const FRAME_RATE = 5;
const KEYFRAME_INTERVAL = 20;

interface SceneClipOptions {
  scene: SceneName;
  startMs: number;
  durationSec: number;
}

/** Renders a motion recording as a seekable H.264 MP4. */
export async function renderSceneClip(options: SceneClipOptions): Promise<Buffer> {
  const { scene, startMs, durationSec } = options;
  const renderer = createSceneRenderer({
    scene,
    width: CLIP_WIDTH,
    height: CLIP_HEIGHT,
    label: 'REC',
  });
  const slices: Buffer[] = [];
  let previousMacroblocks: Buffer[] = [];
  for (let frameIndex = 0; frameIndex < durationSec * FRAME_RATE; frameIndex++) {
    const timeMs = startMs + (frameIndex * 1000) / FRAME_RATE;
    const rgba = renderer.renderRgba({ ...DEFAULT_VIEW, motion: true, timeMs });
    const macroblocks = convertToMacroblocks(rgba);
    slices.push(encodeSlice(frameIndex % KEYFRAME_INTERVAL, macroblocks, previousMacroblocks));
    previousMacroblocks = macroblocks;
    // Yields to the event loop, which also serves the simulated cameras' requests.
    await setImmediate();
  }
  return createMp4({ slices, frameRate: FRAME_RATE, keyframeInterval: KEYFRAME_INTERVAL });
}
