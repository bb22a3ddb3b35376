import { describe, expect, test } from 'vitest';
import {
  ALICE,
  ARRIVAL_MS,
  BOB,
  createControllerFixture,
  createPreset,
  DWELL_MS,
} from './controllerFixture';

const STEP_MS = ARRIVAL_MS + DWELL_MS;
const IDLE_MS = 60_000;

async function startTour(options?) {
  const fixture = await createControllerFixture(options);
  fixture.controller.startTour(ALICE, { resume: false });
  await fixture.clock.advance(ARRIVAL_MS);
  return fixture;
}

test('visits the points in order and starts over', async () => {
  const { clock, listVisits } = await startTour();
  await clock.advance(3 * STEP_MS);
  expect(listVisits()).toEqual(['A', 'B', 'C', 'A']);
});

test('counts the dwell from arrival', async () => {
  const { clock, commands } = await startTour();
  await clock.advance(DWELL_MS);
  expect(commands.at(-1)).toMatchObject({ token: 'B', atMs: ARRIVAL_MS + DWELL_MS });
});

test('reports the current point, the next and the countdown', async () => {
  const { clock, controller } = await startTour();
  await clock.advance(1000);
  expect(controller.getTourState()).toMatchObject({
    phase: 'dwelling',
    currentPresetId: 'A',
    nextPresetId: 'B',
    dwellRemainingMs: DWELL_MS - 1000,
  });
});

test.each([
  ['the pad', ({ sendMove }) => sendMove({}, BOB)],
  ['zoom', ({ sendMove }) => sendMove({ pan: 0, zoom: 1 }, BOB)],
  ['going home', ({ controller }) => controller.goToPreset(BOB, createPreset('home', 'home'))],
])('is stopped by %s, and names who did it', async (_name, sendInput) => {
  const fixture = await startTour();
  await sendInput(fixture);
  expect(fixture.controller.getTourState()).toMatchObject({
    running: false,
    lastStop: { reason: 'manual_input', username: 'Bob' },
  });
});

test.each([
  [true, 'B'],
  [false, 'A'],
])('with resume %s goes on at %s', async (resume, expectedPoint) => {
  const { clock, controller, listVisits } = await startTour();
  controller.stopTour(ALICE);
  controller.startTour(ALICE, { resume });
  await clock.advance(0);
  expect(listVisits()).toEqual(['A', expectedPoint]);
});

test('continues at its stored point after the start-up stop', async () => {
  const { startUpCommands } = await createControllerFixture({
    tour: { running: true, currentPresetId: 'B' },
  });
  expect(startUpCommands).toMatchObject([{ kind: 'stop' }, { kind: 'goTo', token: 'B' }]);
});

describe('an edit while it runs', () => {
  test('changes the dwell that is counting', async () => {
    const { controller } = await startTour();
    controller.setPresets([{ ...createPreset('A'), dwellSec: 30 }, createPreset('B')]);
    expect(controller.getTourState().dwellRemainingMs).toBe(30_000);
  });

  test('changes which point is next', async () => {
    const { clock, controller, listVisits } = await startTour();
    controller.setPresets(['B', 'A', 'C'].map((id) => createPreset(id)));
    await clock.advance(DWELL_MS);
    expect(listVisits()).toEqual(['A', 'C']);
  });

  test('moves on to the following point when the current one is deleted', async () => {
    const { clock, controller, listVisits } = await startTour();
    await clock.advance(STEP_MS);
    controller.setPresets([createPreset('A'), createPreset('C')]);
    await clock.advance(0);
    expect(listVisits()).toEqual(['A', 'B', 'C']);
  });

  test('stops it with a reason below 2 points', async () => {
    const { controller } = await startTour();
    controller.setPresets([createPreset('A')]);
    expect(controller.getTourState()).toMatchObject({
      running: false,
      lastStop: { reason: 'too_few_points' },
    });
  });
});

describe('a camera that fails', () => {
  test('gets no step while offline, and the same point when it returns', async () => {
    const { clock, camera, controller, listVisits } = await startTour();
    camera.isOnline = false;
    controller.handleCameraChange();
    await clock.advance(10 * STEP_MS);
    expect(controller.getTourState()).toMatchObject({ running: true, phase: 'waiting' });

    camera.isOnline = true;
    controller.handleCameraChange();
    await clock.advance(0);
    expect(listVisits()).toEqual(['A', 'A']);
  });

  test.each([
    ['busy', 'B'],
    ['refused', 'C'],
  ])('with %s at B is next sent to %s', async (error, expectedPoint) => {
    const { clock, outcomes, listVisits } = await startTour();
    outcomes.push({ error });
    await clock.advance(DWELL_MS + 2000);
    expect(listVisits()).toEqual(['A', 'B', expectedPoint]);
  });
});

describe('when left alone', () => {
  test.each([
    ['stay', ['A']],
    ['home', ['A', 'home']],
    ['tour', ['A', 'B']],
  ])('the action %s gives the visits %j', async (idleAction, expectedVisits) => {
    const { clock, sendMove, listVisits } = await startTour({ settings: { idleAction } });
    await sendMove();
    await clock.advance(IDLE_MS);
    expect(listVisits()).toEqual(expectedVisits);
  });

  test('counts from the last manual input', async () => {
    const { clock, sendMove, listVisits } = await createControllerFixture({
      settings: { idleAction: 'home' },
    });
    await clock.advance(IDLE_MS - 1);
    await sendMove();
    await clock.advance(IDLE_MS - 1);
    expect(listVisits()).toEqual([]);
  });
});

test('edits that finish after the controller has closed leave no timer running', async () => {
  const { clock, controller } = await startTour({ settings: { idleAction: 'home' } });
  await controller.close();
  controller.setPresets(controller.getPresets());
  controller.setSettings(controller.getSteeringState().settings);
  expect(clock.getTimerCount()).toBe(0);
});
