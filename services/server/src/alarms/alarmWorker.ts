import type { AlarmType } from '@tiltwatch/contracts';
import type { Camera } from '../devices/camera';
import type { CoreServices } from '../serverContext';
import type { AlarmRecorder } from './alarmRecorder';
import { watchCameraEvents } from './eventWatcher';
import { createMotionDetector } from './motionDetector';
import { createSensorDetector } from './sensorDetector';

/** Bounds the memory and the database time that one camera's flood of events can take. */
const MAX_PENDING_ALARMS = 100;

/** Turns one camera's events into alarms. */
export function createAlarmWorker(
  { clock, events }: CoreServices,
  recorder: AlarmRecorder,
  camera: Camera,
) {
  const pendingCounts: Record<AlarmType, number> = { motion: 0, sensor: 0 };

  function raiseAlarm(type: AlarmType): void {
    if (!camera.isAssigned) return;
    if (pendingCounts[type] >= MAX_PENDING_ALARMS) {
      camera.logger.error({ type }, `Alarm dropped: ${MAX_PENDING_ALARMS} are already pending`);
      return;
    }
    pendingCounts[type] += 1;
    camera.tasks.runTask('record alarm', () =>
      recorder.recordAlarm(camera, type).finally(() => {
        pendingCounts[type] -= 1;
      }),
    );
  }

  const detectors = {
    motion: createMotionDetector(clock, () => raiseAlarm('motion')),
    sensor: createSensorDetector(clock, () => raiseAlarm('sensor')),
  };
  const watcher = watchCameraEvents(camera, clock, (event) => {
    if (event.kind === 'alarm') detectors[event.type].handleReport(event);
    else events.emit('camera.outputChanged', camera.id);
  });

  function handleMotionChange(deviceId: string, isMoving: boolean): void {
    if (deviceId === camera.id) detectors.motion.setCameraMoving(isMoving);
  }
  events.on('steering.motionChanged', handleMotionChange);

  return {
    handleChange: watcher.updateSubscription,
    close() {
      events.off('steering.motionChanged', handleMotionChange);
      watcher.stopSubscription();
      detectors.motion.close();
    },
  };
}
