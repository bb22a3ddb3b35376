import type { PtzVector } from '@tiltwatch/contracts';
import { createManualClock } from '../../../../../test/support/manualClock';
import { CameraError, type CameraErrorKind } from '../../cameras/cameraError';
import { sleep } from '../../runtime/clock';
import { SteeringController } from '../steeringController';

export const ALICE = { id: 'alice-phone', userId: 'alice', username: 'Alice' };
export const BOB = { id: 'bob-phone', userId: 'bob', username: 'Bob' };
const TRAVEL_MS = 1000;
/** Arrival is confirmed one status poll after the camera turns idle. */
export const ARRIVAL_MS = TRAVEL_MS + 200;
export const DWELL_MS = 5000;

interface CameraOutcome {
  latencyMs?: number;
  error?: CameraErrorKind;
}

export function createPreset(id: string, kind = 'patrol') {
  return { id, kind, name: id, cameraToken: id, dwellSec: DWELL_MS / 1000 };
}

/**
 * A controller on a driver that records its calls. With no sockets, the manual clock alone orders
 * events, so timings are exact. The API tests cover the real driver and the simulated camera.
 */
export async function createControllerFixture({ settings = {}, tour = {}, slotCheckMs = 0 } = {}) {
  const clock = createManualClock(0);
  const commands: { kind: string; atMs: number; velocity?: PtzVector; token?: string }[] = [];
  /** Each command consumes one. Without one, it succeeds at once. */
  const outcomes: CameraOutcome[] = [];
  const motor = {
    isDriven: false,
    arrivalMs: 0,
    zoomLevel: 0,
    inFlightCount: 0,
    maxInFlightCount: 0,
  };

  async function receiveCommand(command, applyCommand: () => void) {
    commands.push({ ...command, atMs: clock.now() });
    const { latencyMs = 0, error } = outcomes.shift() ?? {};
    motor.maxInFlightCount = Math.max(motor.maxInFlightCount, ++motor.inFlightCount);
    if (latencyMs > 0) await sleep(clock, latencyMs);
    motor.inFlightCount -= 1;
    // The worst case of a timeout: a move was carried out, but a stop was not.
    if (!error || (error === 'timeout' && command.kind === 'move')) applyCommand();
    if (error) throw new CameraError(error, error);
    return { timeoutMs: 1000 };
  }

  const driver = {
    startMove: (velocity) =>
      receiveCommand({ kind: 'move', velocity }, () => (motor.isDriven = true)),
    stopMove: () => receiveCommand({ kind: 'stop' }, () => (motor.isDriven = false)),
    goToPreset: (token) =>
      receiveCommand({ kind: 'goTo', token }, () => (motor.arrivalMs = clock.now() + TRAVEL_MS)),
    getPtzStatus: async () => ({
      position: null,
      zoomLevel: motor.zoomLevel,
      moving: motor.isDriven || clock.now() < motor.arrivalMs,
    }),
  };
  const camera = { id: 'camera', driver, isOnline: true, isAssigned: true };
  const motionChanges: boolean[] = [];
  const ignoreEvent = () => undefined;
  const listener = {
    onSteeringChange: ignoreEvent,
    onTourChange: ignoreEvent,
    onCommandError: ignoreEvent,
    onPresetLost: ignoreEvent,
    onArrival: ignoreEvent,
    verifySlot: () => slotCheckMs > 0 && sleep(clock, slotCheckMs),
    onMotionChange: (isMoving) => motionChanges.push(isMoving),
  };
  const controller = new SteeringController(camera, clock, listener, {
    presets: [
      createPreset('home', 'home'),
      createPreset('A'),
      createPreset('B'),
      createPreset('C'),
    ],
    tour: { running: false, currentPresetId: null, lastStop: null, ...tour },
    settings: {
      reversePan: false,
      reverseTilt: false,
      idleAction: 'stay',
      idleMinutes: 1,
      ...settings,
    },
  });
  controller.start();
  await clock.advance(0);
  const startUpCommands = commands.splice(0);

  return {
    clock,
    camera,
    controller,
    motor,
    commands,
    startUpCommands,
    outcomes,
    motionChanges,
    sendMove: (command = {}, operator = ALICE) =>
      controller.moveCamera(operator, {
        holdId: 'hold',
        seq: 0,
        pan: 1,
        tilt: 0,
        zoom: 0,
        speed: 5,
        ...command,
      }),
    listKinds: () => commands.map(({ kind }) => kind),
    listVisits: () => commands.flatMap(({ token }) => token ?? []),
  };
}
