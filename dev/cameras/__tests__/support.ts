import { Cam } from 'onvif/promises';
import { onTestFinished } from 'vitest';
import { createManualClock } from '../../../test/support/manualClock';
import { startSimulatedCamera, type SimulatedCameraOptions } from '..';

export async function startTestCamera(options: SimulatedCameraOptions = {}) {
  const clock = createManualClock();
  const camera = await startSimulatedCamera({ clock, ...options });
  onTestFinished(() => camera.close());
  return { camera, clock };
}

/** Connects the `onvif` npm package, which shares no code with the simulator or the driver. */
export async function connectClient({ port, username, password }) {
  const client = new Cam({
    hostname: '127.0.0.1',
    port,
    username,
    password,
    preserveAddress: true,
  });
  await client.connect();
  return client;
}

export async function connectTestCamera(options: SimulatedCameraOptions = {}) {
  const { camera, clock } = await startTestCamera(options);
  return { camera, clock, client: await connectClient(camera) };
}
