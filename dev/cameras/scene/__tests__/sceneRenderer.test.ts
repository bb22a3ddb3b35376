import { runInNewContext } from 'node:vm';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { describe, expect, it } from 'vitest';
import { createSceneRenderer, decodeFrameCode } from '..';
import { DEFAULT_VIEW } from '../viewport';

const expectedCode = { timeMs: Date.UTC(2027, 0, 8, 9, 30, 15, 123), pan: -0.25 };
const view = { ...DEFAULT_VIEW, ...expectedCode };
const nowMs = view.timeMs + 5000;
const renderer = createSceneRenderer({ scene: 'yard', width: 640, height: 360, label: 'Yard' });

async function decodeScaledJpeg(jpeg: Buffer) {
  const canvas = createCanvas(360, 202);
  canvas.getContext('2d').drawImage(await loadImage(jpeg), 0, 0, 360, 202);
  return decodeFrameCode(canvas.data(), 360, 202, nowMs);
}

describe('frame code', () => {
  it('survives JPEG encoding and scaling to 360 pixels', async () => {
    expect(await decodeScaledJpeg(await renderer.renderJpeg(view))).toEqual(expectedCode);
  });

  it('is unaffected by flip and lighting', () => {
    const rgba = renderer.renderRgba({ ...view, flip: true, nightMode: true, sirenOn: true });
    expect(decodeFrameCode(rgba, 640, 360, nowMs)).toEqual(expectedCode);
  });

  it('is null for a blank frame', () => {
    expect(decodeFrameCode(Buffer.alloc(640 * 4), 640, 1, nowMs)).toBeNull();
  });

  it('is decoded by the function source alone', () => {
    const decodeInIsolation = runInNewContext(`(${decodeFrameCode.toString()})`);
    expect(decodeInIsolation(renderer.renderRgba(view), 640, 360, nowMs)).toEqual(expectedCode);
  });
});

describe('scene renderer', () => {
  it.each([{ pan: 0.1 }, { tilt: 0.1 }, { zoom: 0.1 }, { motion: true }, { lightOn: true }])(
    'changes the picture above the overlay for %o',
    (change) => {
      const byteCount = 640 * 320 * 4;
      const original = renderer.renderRgba(view).subarray(0, byteCount);
      const changed = renderer.renderRgba({ ...view, ...change }).subarray(0, byteCount);
      expect(changed.equals(original)).toBe(false);
    },
  );

  it('keeps concurrent JPEG renders independent', async () => {
    const pans = [-1, -0.5, 0, 0.5, 1];
    const jpegs = await Promise.all(pans.map((pan) => renderer.renderJpeg({ ...view, pan })));
    const codes = await Promise.all(jpegs.map(decodeScaledJpeg));
    expect(codes.map((code) => code?.pan)).toEqual(pans);
  });
});
