import { isDeepStrictEqual } from 'node:util';
import { Mutex } from 'async-mutex';
import type { Camera } from '../devices/camera';
import type { EventBus } from '../events/eventBus';
import { coalesceCalls } from '../runtime/coalesceCalls';
import type { ServerContext } from '../serverContext';
import { saveLastKnownValue, type LastKnownValues } from './lastKnownValueQueries';

interface LastKnownValueOptions<Name extends keyof LastKnownValues> {
  name: Name;
  storedValue: LastKnownValues[Name] | undefined;
  readValue(): Promise<LastKnownValues[Name]>;
}

export function publishSettingsChange(events: EventBus, deviceId: string): void {
  events.emit('feed.publish', { deviceId }, { type: 'settings.changed', deviceId });
}

/** A stored copy of a value that the camera owns. Each change is published to the feed. */
export function createLastKnownValue<Name extends keyof LastKnownValues>(
  { database, events }: ServerContext,
  camera: Camera,
  { name, storedValue, readValue }: LastKnownValueOptions<Name>,
) {
  let value = storedValue;
  // Serialised, so that a slow read cannot overwrite the result of a later write.
  const mutex = new Mutex();

  /** Runs `operation` on the camera, and stores the value that it returns. */
  function updateValue(operation: () => Promise<LastKnownValues[Name]>): Promise<void> {
    return mutex.runExclusive(async () => {
      const nextValue = await operation();
      if (isDeepStrictEqual(nextValue, value)) return;
      await saveLastKnownValue(database, camera.id, name, nextValue);
      value = nextValue;
      publishSettingsChange(events, camera.id);
    });
  }

  return {
    getValue: () => value,
    updateValue,
    refreshValue: coalesceCalls(() => updateValue(readValue)),
  };
}
