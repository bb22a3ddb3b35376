import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { insertAlarm, type NewAlarm } from '@tiltwatch/server/alarms/alarmQueries';
import type { SimulatedCamera } from '../../dev/cameras';
import type { TestServer } from './testServer';

const POLL_INTERVAL_MS = 10;

/** A simulated camera reports a change only to the subscriptions that already exist. */
export async function waitForSubscription(camera: SimulatedCamera) {
  while (camera.getCounters().openSubscriptions === 0) await sleep(POLL_INTERVAL_MS);
}

/** Closes and opens the sensor input, which raises one alarm. */
export function triggerSensor(camera: SimulatedCamera) {
  camera.setSensor(true);
  camera.setSensor(false);
}

/** Stores an alarm that has no frames, and sends no event. Returns its id. */
export async function seedAlarm(
  server: TestServer,
  fields: Pick<NewAlarm, 'deviceId'> & Partial<NewAlarm>,
) {
  const { database, clock } = server.context;
  const id = randomUUID();
  await insertAlarm(database, {
    id,
    type: 'motion',
    occurredAt: new Date(clock.now()),
    capturing: false,
    shouldNotify: false,
    ...fields,
  });
  return id;
}
