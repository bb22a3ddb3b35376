import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import {
  type SimulatedCamera,
  type SimulatedCameraOptions,
  startSimulatedCamera,
} from '../cameras';
import { type SimulatedBatteryCamera, startSimulatedBatteryCamera } from '../cameras/reolink';
import type { SceneName } from '../cameras/scene';

const SNAPSHOT_DELAY_MS = 60;
const CLIP_INTERVAL_MS = 197 * 60_000;
const CLIP_COUNT = 20;
const FIXED_CAMERA_FEATURES = { ptz: false, zoom: false, talk: false, relays: false };

interface CameraDefinition {
  name: string;
  scene: SceneName;
  kind: 'dome' | 'fixed' | 'battery';
  /** False leaves the camera on no account, ready to be scanned. */
  startsAssigned: boolean;
  startsOffline?: boolean;
}

export interface DevCamera extends CameraDefinition {
  simulator: SimulatedCamera | SimulatedBatteryCamera;
  stalled: boolean;
}

const DEFINITIONS: CameraDefinition[] = [
  { name: 'Yard', scene: 'yard', kind: 'dome', startsAssigned: true },
  { name: 'Loading dock', scene: 'dock', kind: 'fixed', startsAssigned: true },
  { name: 'Garden', scene: 'garden', kind: 'battery', startsAssigned: true },
  { name: 'Lobby', scene: 'lobby', kind: 'fixed', startsAssigned: true, startsOffline: true },
  { name: 'Car park', scene: 'carPark', kind: 'dome', startsAssigned: false },
  { name: 'Side gate', scene: 'yard', kind: 'fixed', startsAssigned: false },
];

/** Start times are multiples of the interval, so a restart lists the same clips. */
function listRecentClips() {
  const currentIndex = Math.floor(Date.now() / CLIP_INTERVAL_MS);
  return Array.from({ length: CLIP_COUNT }, (_value, age) => {
    const index = currentIndex - age;
    const durationSec = 8 + (index % 5) * 3;
    return { startMs: index * CLIP_INTERVAL_MS - durationSec * 1000, durationSec };
  });
}

function startSimulator(kind: CameraDefinition['kind'], options: SimulatedCameraOptions) {
  switch (kind) {
    case 'dome':
      return startSimulatedCamera({ ...options, model: 'PTZ Dome' });
    case 'fixed':
      return startSimulatedCamera({
        ...options,
        model: 'Fixed Camera',
        features: FIXED_CAMERA_FEATURES,
      });
    case 'battery':
      return startSimulatedBatteryCamera({ ...options, state: { clips: listRecentClips() } });
  }
}

/** Starts every simulated camera on free ports. */
export async function startDevCameras(
  dataDirectory: string,
  hasVideo: boolean,
): Promise<DevCamera[]> {
  const stateDirectory = path.join(dataDirectory, 'cameras');
  await mkdir(stateDirectory, { recursive: true });
  return Promise.all(
    DEFINITIONS.map(async (definition, index) => {
      const serialNumber = `DEV-${index + 1}`;
      const simulator = await startSimulator(definition.kind, {
        serialNumber,
        scene: definition.scene,
        label: definition.name,
        snapshotDelayMs: SNAPSHOT_DELAY_MS,
        stateFile: path.join(stateDirectory, `${serialNumber}.json`),
        video: hasVideo ? { codec: 'h264' } : null,
      });
      return { ...definition, simulator, stalled: false };
    }),
  );
}
