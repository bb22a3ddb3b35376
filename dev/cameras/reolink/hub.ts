import type { Clock } from '@tiltwatch/server/runtime/clock';
import type { SceneName } from '../scene';
import type { SimulatedCamera } from '../types';
import type { HubState } from './hubState';
import type { SessionStore } from './sessionStore';
import type { SleepTracker } from './sleepTracker';

export const HUB_MODEL = 'Simulated Hub';
export const ACKNOWLEDGEMENT = { rspCode: 200 };

/** Returns the reply's `value`, or throws an `ApiError`. */
export type CommandHandlers = Record<string, (param: unknown, token: string) => object>;

/** The dependencies that the command handlers share. */
export interface Hub {
  camera: SimulatedCamera;
  state: HubState;
  clock: Clock;
  scene: SceneName;
  cameraModel: string;
  sessions: SessionStore;
  sleepTracker: SleepTracker;
}
