export type SceneName = 'yard' | 'dock' | 'lobby' | 'carPark' | 'garden';

export interface SceneView {
  /** -1 to 1, right positive. */
  pan: number;
  /** -1 to 1, up positive. */
  tilt: number;
  /** 0 (widest) to 1. */
  zoom: number;
  flip: boolean;
  nightMode: boolean;
  lightOn: boolean;
  sirenOn: boolean;
  motion: boolean;
  timeMs: number;
}

/** A rectangle in panorama coordinates. */
export interface Viewport {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const PANORAMA_WIDTH = 3600;
export const PANORAMA_HEIGHT = 1100;
const MAX_MAGNIFICATION = 4;

const VANTAGES = {
  yard: { centerX: 1800, centerY: 550, width: 1200, panRange: 1200, tiltRange: 210 },
  dock: { centerX: 900, centerY: 570, width: 760, panRange: 500, tiltRange: 180 },
  lobby: { centerX: 2500, centerY: 560, width: 560, panRange: 400, tiltRange: 180 },
  carPark: { centerX: 3130, centerY: 640, width: 720, panRange: 110, tiltRange: 180 },
  garden: { centerX: 330, centerY: 660, width: 500, panRange: 80, tiltRange: 180 },
};

export function computeViewport(scene: SceneName, view: SceneView, aspectRatio: number): Viewport {
  const vantage = VANTAGES[scene];
  const width = vantage.width / MAX_MAGNIFICATION ** view.zoom;
  const height = width / aspectRatio;
  const left = vantage.centerX + view.pan * vantage.panRange - width / 2;
  const top = vantage.centerY - view.tilt * vantage.tiltRange - height / 2;
  return { left, top: Math.max(0, Math.min(PANORAMA_HEIGHT - height, top)), width, height };
}
