import type { DeviceRecord } from '@tiltwatch/server/devices/deviceQueries';
import type { CameraChange, CameraSummary } from './devApiContract';
import type { DevCamera } from './devCameras';

const TRIGGER_DURATION_MS = 3000;

export function changeCamera(
  camera: DevCamera,
  { trigger, offline, stalled, hub }: CameraChange,
): void {
  const { simulator } = camera;
  if (trigger) {
    const setActive = trigger === 'motion' ? simulator.setMotion : simulator.setSensor;
    setActive(true);
    setTimeout(() => setActive(false), TRIGGER_DURATION_MS).unref();
  }
  if (offline !== undefined) simulator.setOffline(offline);
  if (stalled !== undefined) {
    camera.stalled = stalled;
    simulator.setStalled(stalled);
  }
  if (hub && 'updateState' in simulator) simulator.updateState(hub);
}

export function summarizeCamera(
  camera: DevCamera,
  record: DeviceRecord | undefined,
): CameraSummary {
  const { simulator, kind, stalled } = camera;
  const { serialNumber, url, username, password } = simulator;
  return {
    serialNumber,
    name: record?.name ?? camera.name,
    url,
    username,
    password,
    device: record
      ? {
          model: record.description.model,
          pairingCode: record.pairingCode,
          assigned: record.historyFrom !== null,
        }
      : null,
    offline: !simulator.isOnline(),
    stalled,
    position: kind === 'dome' ? simulator.getPosition() : null,
    outputs:
      kind === 'fixed' ? null : { ...simulator.getOutputs(), talkLevel: simulator.getTalkLevel() },
    hub: 'getState' in simulator ? { ...simulator.getState(), asleep: simulator.isAsleep() } : null,
  };
}
