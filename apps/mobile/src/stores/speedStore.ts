import { speedSchema, STEERING } from '@tiltwatch/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { runInBackground } from '../services/appLog';
import { readStoredValue, writeStoredValue } from '../services/storage';

interface SpeedState {
  speed: number;
  setSpeed(speed: number): void;
  restoreSpeed(): Promise<void>;
}

export type SpeedStore = StoreApi<SpeedState>;

/** One camera's steering speed, persisted under `storageKey`. */
export function createSpeedStore(storageKey: string): SpeedStore {
  return createStore<SpeedState>((setState) => ({
    speed: STEERING.defaultSpeed,
    setSpeed(speed) {
      setState({ speed });
      runInBackground('Saving the speed', writeStoredValue(storageKey, speed));
    },
    async restoreSpeed() {
      const speed = await readStoredValue(storageKey, speedSchema);
      if (speed !== null) setState({ speed });
    },
  }));
}
