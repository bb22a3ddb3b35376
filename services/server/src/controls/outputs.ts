import type { OutputState } from '@tiltwatch/contracts';
import type { OutputName } from '../cameras/cameraDriver';
import type { Camera } from '../devices/camera';
import type { EventBus } from '../events/eventBus';

export async function readOutputs(camera: Camera): Promise<OutputState> {
  const reportedOutputs = await camera.driver.getOutputs();
  const getOutput = (name: OutputName) =>
    camera.hasCapability(name) ? (reportedOutputs[name] ?? false) : null;
  return { deviceId: camera.id, siren: getOutput('siren'), light: getOutput('light') };
}

export async function publishOutputs(events: EventBus, camera: Camera): Promise<OutputState> {
  const outputs = await readOutputs(camera);
  events.emit('feed.publish', { deviceId: camera.id }, { type: 'outputs.changed', outputs });
  return outputs;
}

/** Returns what the camera reports afterwards, which is not always what was asked for. */
export async function switchOutput(
  events: EventBus,
  camera: Camera,
  output: OutputName,
  on: boolean,
): Promise<OutputState> {
  await camera.driver.setOutput(output, on);
  return publishOutputs(events, camera);
}
