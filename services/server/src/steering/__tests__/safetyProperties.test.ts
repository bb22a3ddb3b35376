import { STEERING } from '@tiltwatch/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ALICE, BOB, createControllerFixture } from './controllerFixture';

const SEEDED = { seed: 20270108, numRuns: 150 };
const SETTLE_MS = 120_000;

/** The network delivers a message once for each delay: none is a loss, and two are a repetition. */
const delaysArbitrary = fc.array(fc.oneof(fc.nat(50), fc.nat(4000)), { maxLength: 3 });
const axisArbitrary = fc.constantFrom(-1, 0, 0.5, 1);

const scenarioArbitrary = fc.record({
  holds: fc.array(
    fc.record({
      operator: fc.constantFrom(ALICE, BOB),
      startMs: fc.nat(15_000),
      moves: fc.array(
        fc.record({ pan: axisArbitrary, zoom: axisArbitrary, delaysMs: delaysArbitrary }),
        { minLength: 1, maxLength: 8 },
      ),
      stopDelaysMs: delaysArbitrary,
    }),
    { minLength: 1, maxLength: 5 },
  ),
  cameraOutcomes: fc.array(
    fc.record({
      latencyMs: fc.nat(1000),
      error: fc.constantFrom(undefined, undefined, 'timeout', 'unreachable', 'busy'),
    }),
    { maxLength: 12 },
  ),
});

/** Plays the holds against a running tour, on a camera that ignores its own move timeout. */
async function runScenario({ holds, cameraOutcomes }) {
  const fixture = await createControllerFixture();
  const { clock, controller, commands } = fixture;
  let commandCountAtFirstInput: number | undefined;
  const scheduleDeliveries = (sentAtMs, delaysMs, deliver) =>
    delaysMs.forEach((delayMs) =>
      clock.setTimeout(() => deliver().catch(() => undefined), sentAtMs + delayMs),
    );

  fixture.outcomes.push(...cameraOutcomes);
  controller.startTour(ALICE, { resume: false });
  for (const [holdIndex, { operator, startMs, moves, stopDelaysMs }] of holds.entries()) {
    const holdId = String(holdIndex);
    const getSendTimeMs = (seq) => startMs + seq * STEERING.repeatIntervalMs;
    for (const [seq, { pan, zoom, delaysMs }] of moves.entries()) {
      scheduleDeliveries(getSendTimeMs(seq), delaysMs, () => {
        const reply = fixture.sendMove({ holdId, seq, pan, zoom }, operator);
        if (controller.getSteeringState().steeredBy) commandCountAtFirstInput ??= commands.length;
        return reply;
      });
    }
    scheduleDeliveries(getSendTimeMs(moves.length), stopDelaysMs, () =>
      controller.stopHold(operator, holdId),
    );
  }
  await clock.advance(SETTLE_MS);
  return { ...fixture, commandCountAtFirstInput };
}

function checkProperty(assertResult) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, (scenario) => runScenario(scenario).then(assertResult)),
    SEEDED,
  );
}

test('for any loss, delay, repetition and order of commands, the camera ends stopped', () =>
  checkProperty(({ motor }) => {
    expect(motor.isDriven).toBe(false);
  }));

test('no tour step follows a manual input', () =>
  checkProperty(({ listKinds, commandCountAtFirstInput }) => {
    fc.pre(commandCountAtFirstInput !== undefined);
    expect(listKinds().slice(commandCountAtFirstInput)).not.toContain('goTo');
  }));

test('one command is in flight at a time', () =>
  checkProperty(({ motor }) => {
    expect(motor.maxInFlightCount).toBe(1);
  }));
