import type { FeedEvent, SteeringSettings } from '@tiltwatch/contracts';
import { Mutex } from 'async-mutex';
import type { Camera } from '../devices/camera';
import { coalesceCalls } from '../runtime/coalesceCalls';
import type { CoreServices } from '../serverContext';
import { createPresetEditor, type PresetEditor } from './presetEditor';
import { createPresetSlots } from './presetSlots';
import {
  SteeringController,
  type SteeringListener,
  type StoredSteering,
} from './steeringController';
import { saveSteeringSettings, saveTour } from './steeringQueries';

/** Connects one camera's controller to the database and the event feed. */
export function createSteeringWorker(
  services: CoreServices,
  camera: Camera,
  stored: StoredSteering & { keepsPresetNames: boolean },
) {
  const { database, events, clock } = services;
  const mutex = new Mutex();
  const slots = createPresetSlots(services, camera, stored.keepsPresetNames);
  let newestTour = stored.tour;
  let savedTour = stored.tour;

  /** The motor never waits for the database, but a reply does, so an acknowledged change is stored. */
  const flushTour = coalesceCalls(async () => {
    const tour = newestTour;
    if (tour !== savedTour) await saveTour(database, camera.id, tour);
    savedTour = tour;
  });

  function publishEvent(event: FeedEvent, sessionId?: string): void {
    events.emit(
      'feed.publish',
      { deviceId: camera.id, steeringDeviceId: camera.id, sessionId },
      event,
    );
  }

  /** Covers what changed before the session began to follow this camera. */
  function publishState(sessionId: string): void {
    publishEvent({ type: 'steering.changed', steering: controller.getSteeringState() }, sessionId);
    publishEvent({ type: 'tour.changed', tour: controller.getTourState() }, sessionId);
  }

  const listener: SteeringListener = {
    onSteeringChange: () =>
      publishEvent({ type: 'steering.changed', steering: controller.getSteeringState() }),
    onTourChange() {
      const tour = controller.getTourState();
      const { running, currentPresetId } = newestTour;
      if (tour.running !== running || tour.currentPresetId !== currentPresetId) {
        newestTour = tour;
        camera.tasks.retryTask('save tour', flushTour);
      }
      publishEvent({ type: 'tour.changed', tour });
      camera.updateActivity({ touring: tour.running });
    },
    onMotionChange: (isMoving) => events.emit('steering.motionChanged', camera.id, isMoving),
    verifySlot: slots.verifySlot,
    onArrival: (preset, signal) =>
      camera.tasks.runTask('replace preset thumbnail', () =>
        presets.replaceHiddenThumbnail(preset, signal),
      ),
    onPresetLost: (preset) => presets.markPresetLost(preset),
    onCommandError: (error) =>
      camera.logger.warn({ reason: String(error) }, 'Steering command failed'),
  };
  const controller = new SteeringController(camera, clock, listener, stored);
  const presets: PresetEditor = createPresetEditor(services, camera, slots, controller);

  async function updateSettings(change: Partial<SteeringSettings>) {
    const settings = { ...controller.getSteeringState().settings, ...change };
    await saveSteeringSettings(database, camera.id, settings);
    controller.setSettings(settings);
    return controller.getSteeringState();
  }

  if (camera.hasCapability('ptz') || camera.hasCapability('zoom')) controller.start();

  return {
    controller,
    presets,
    flushTour,
    publishState,
    updateSettings: (change: Partial<SteeringSettings>) =>
      mutex.runExclusive(() => updateSettings(change)),
    handleChange: () => controller.handleCameraChange(),
    close: () => controller.close().finally(flushTour),
  };
}

export type GetSteeringWorker = (deviceId: string) => ReturnType<typeof createSteeringWorker>;
