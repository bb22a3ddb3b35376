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

export const DEFAULT_VIEW: SceneView = {
  pan: 0,
  tilt: 0,
  zoom: 0,
  flip: false,
  nightMode: false,
  lightOn: false,
  sirenOn: false,
  motion: false,
  timeMs: 0,
};

/** A rectangle in panorama coordinates. */
export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const PANORAMA_WIDTH = 3600;
export const PANORAMA_HEIGHT = 1120;
const MAX_MAGNIFICATION = 4;

const VANTAGES = {
  yard: { centerX: 1800, centerY: 558, width: 1200, panRange: 1200, tiltRange: 210 },
  dock: { centerX: 1180, centerY: 600, width: 1040, panRange: 600, tiltRange: 200 },
  lobby: { centerX: 2530, centerY: 630, width: 660, panRange: 600, tiltRange: 200 },
  carPark: { centerX: 3130, centerY: 630, width: 760, panRange: 90, tiltRange: 200 },
  garden: { centerX: 410, centerY: 620, width: 740, panRange: 40, tiltRange: 200 },
};

export function computeViewport(scene: SceneName, view: SceneView, aspectRatio: number): Rectangle {
  const vantage = VANTAGES[scene];
  const width = vantage.width / MAX_MAGNIFICATION ** view.zoom;
  const height = width / aspectRatio;
  const left = vantage.centerX + view.pan * vantage.panRange - width / 2;
  const top = vantage.centerY - view.tilt * vantage.tiltRange - height / 2;
  return { left, top: Math.max(0, Math.min(PANORAMA_HEIGHT - height, top)), width, height };
}
