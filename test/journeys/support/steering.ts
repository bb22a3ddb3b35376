import { expect } from '@playwright/test';
import type { PtzVector } from '@tiltwatch/contracts';
import type { SimulatedCamera } from '../../../dev/cameras';
import type { TestUser } from '../../support/testServer';

const POLL_OPTIONS = { intervals: [25] };

/** Waits until the sign of the camera's velocity is as given on each axis. An omitted axis is 0. */
export async function expectDirection(
  camera: SimulatedCamera,
  { pan = 0, tilt = 0, zoom = 0 }: Partial<PtzVector>,
): Promise<void> {
  function getDirection(): PtzVector {
    const velocity = camera.getCommandedVelocity();
    // Adding 0 turns -0 into 0.
    const getSign = (axis: keyof PtzVector) => Math.sign(velocity[axis]) + 0;
    return { pan: getSign('pan'), tilt: getSign('tilt'), zoom: getSign('zoom') };
  }
  await expect.poll(getDirection, POLL_OPTIONS).toEqual({ pan, tilt, zoom });
}

export async function expectStopped(camera: SimulatedCamera): Promise<void> {
  await expect.poll(() => camera.isMoving(), POLL_OPTIONS).toBe(false);
}

export async function expectPanPosition(camera: SimulatedCamera, pan: number): Promise<void> {
  await expect.poll(() => camera.getPosition().pan, POLL_OPTIONS).toBeCloseTo(pan);
}

/** Saves a patrol point for each name, at its pan position. The dwell outlasts any journey. */
export async function addPatrolPoints(
  user: TestUser,
  { camera, path }: { camera: SimulatedCamera; path: string },
  panByName: Record<string, number>,
): Promise<void> {
  for (const [name, pan] of Object.entries(panByName)) {
    camera.setPosition({ pan });
    await user.api.post(`${path}/presets`, { kind: 'patrol', name, dwellSec: 120 });
  }
  camera.setPosition({ pan: 0 });
}
