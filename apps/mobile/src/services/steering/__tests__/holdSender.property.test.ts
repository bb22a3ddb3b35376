import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_UNANSWERED_MOVES } from '../hold';
import { createTestSender, type Reply } from './support';

const SOURCES = ['pad', 'zoomButtons', 'pinch'] as const;
const RUN_OPTIONS = { seed: 3, numRuns: 200 };

const axis = fc.constantFrom(-1, 0, 0.5, 1);
const scenarioArbitrary = fc.record({
  steps: fc.array(
    fc.record({
      action: fc.constantFrom('pressInput', 'updateInput', 'releaseInput', 'cancelInputs'),
      source: fc.constantFrom(...SOURCES),
      axes: fc.record({ pan: axis, zoom: axis }),
      pauseMs: fc.integer({ min: 0, max: 600 }),
    }),
    { maxLength: 25, size: 'max' },
  ),
  replies: fc.array<Reply>(
    fc.record({
      delayMs: fc.constantFrom(5, 120, 450, 2000),
      errorCode: fc.constantFrom(undefined, undefined, undefined, 'hold_ended', 'timeout'),
    }),
    { minLength: 1 },
  ),
  ending: fc.constantFrom('releaseInput', 'cancelInputs'),
});
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runScenario({ steps, replies, ending }: Scenario) {
  let peakUnansweredCount = 0;
  const { sender, clock, commands, getMoves } = createTestSender((): Reply => {
    const unanswered = getMoves().filter((move) => !move.isAnswered && !move.signal?.aborted);
    peakUnansweredCount = Math.max(peakUnansweredCount, unanswered.length);
    return replies[commands.length % replies.length]!;
  });
  for (const { action, source, axes, pauseMs } of steps) {
    sender[action](source, axes);
    await clock.advance(pauseMs);
  }
  for (const source of SOURCES) sender[ending](source);
  await clock.advance(10_000);
  return { commands, peakUnansweredCount, timerCount: clock.getTimerCount() };
}

test('however the presses end, the last command of every hold is a stop', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { commands, timerCount } = await runScenario(scenario);
    const lastTypeByHoldId = new Map(commands.map(({ holdId, type }) => [holdId, type]));
    expect([...lastTypeByHoldId.values()]).not.toContain('move');
    expect(timerCount).toBe(0);
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('the unanswered moves of all holds together stay within the limit', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { peakUnansweredCount } = await runScenario(scenario);
    expect(peakUnansweredCount).toBeLessThanOrEqual(MAX_UNANSWERED_MOVES);
  });
  await fc.assert(property, RUN_OPTIONS);
});
