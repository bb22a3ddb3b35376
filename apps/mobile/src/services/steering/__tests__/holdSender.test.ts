import { describe, expect, test } from 'vitest';
import { MAX_UNANSWERED_MOVES, MIN_MOVE_INTERVAL_MS } from '../hold';
import { NUDGE_DURATION_MS, NUDGE_REPLY_TIMEOUT_MS } from '../holdSender';
import { createTestSender } from './support';

const RIGHT = { pan: 1, tilt: 0 };
const UP = { pan: 0, tilt: 1 };

describe('a hold', () => {
  test('sends its first move synchronously', () => {
    const { sender, commands } = createTestSender();
    sender.pressInput('pad', RIGHT);
    expect(commands).toMatchObject([{ type: 'move', seq: 0, pan: 1, tilt: 0, zoom: 0, speed: 3 }]);
  });

  test('repeats every 150 ms with a rising seq', async () => {
    const { sender, clock, commands } = createTestSender();
    sender.pressInput('pad', RIGHT);
    await clock.advance(400);
    expect(commands).toMatchObject([
      { holdId: 'hold1', seq: 0, sentAtMs: 0 },
      { holdId: 'hold1', seq: 1, sentAtMs: 150 },
      { holdId: 'hold1', seq: 2, sentAtMs: 300 },
    ]);
  });

  test('sends a change of direction at once', async () => {
    const { sender, clock, commands } = createTestSender();
    sender.pressInput('pad', RIGHT);
    await clock.advance(80);
    sender.updateInput('pad', UP);
    expect(commands.at(-1)).toMatchObject({ ...UP, sentAtMs: 80 });
  });

  test('sends only the newest of a burst of changes', async () => {
    const { sender, clock, commands } = createTestSender();
    sender.pressInput('pad', RIGHT);
    for (const pan of [0.8, 0.6, 0.4]) sender.updateInput('pad', { pan });
    await clock.advance(MIN_MOVE_INTERVAL_MS);
    expect(commands.map(({ pan }) => pan)).toEqual([1, 0.4]);
  });

  test('uses a new speed from its next move', async () => {
    const { sender, clock, commands, settings } = createTestSender();
    sender.pressInput('pad', RIGHT);
    settings.speed = 5;
    await clock.advance(150);
    expect(commands.map(({ speed }) => speed)).toEqual([3, 5]);
  });

  test('does not start while the finger is on the centre', async () => {
    const { sender, clock, commands } = createTestSender();
    sender.nudgeInput('pad', { pan: 0, tilt: 0 });
    await clock.advance(1000);
    expect(commands).toEqual([]);
  });

  test('continues with zoom alone when the pad is released', async () => {
    const { sender, clock, commands, getStops } = createTestSender();
    sender.pressInput('pad', RIGHT);
    sender.pressInput('zoomButtons', { zoom: 1 });
    await clock.advance(300);
    sender.releaseInput('pad');
    expect(commands.at(-1)).toMatchObject({ holdId: 'hold1', pan: 0, zoom: 1 });
    expect(getStops()).toEqual([]);
  });

  test('is not restarted by a finger that stays down after a cancel', async () => {
    const { sender, clock, commands } = createTestSender();
    sender.pressInput('pad', RIGHT);
    sender.cancelInputs();
    sender.updateInput('pad', UP);
    await clock.advance(1000);
    expect(commands.map(({ type }) => type)).toEqual(['move', 'stop']);
  });
});

describe('a tap', () => {
  test.each([0, 40, 160])('of %d ms lasts for the nudge duration', async (pressDurationMs) => {
    const { sender, clock, getStops } = createTestSender();
    sender.pressInput('pad', RIGHT);
    await clock.advance(pressDurationMs);
    sender.releaseInput('pad');
    await clock.advance(1000);
    expect(getStops()).toMatchObject([{ sentAtMs: NUDGE_DURATION_MS }]);
  });

  test('does not stop before its move is answered', async () => {
    const { sender, clock, getStops } = createTestSender(() => ({ delayMs: 300 }));
    sender.nudgeInput('pad', RIGHT);
    await clock.advance(1000);
    expect(getStops()).toMatchObject([{ sentAtMs: 300 }]);
  });

  test('stops after a timeout when its move is not answered', async () => {
    const { sender, clock, getStops } = createTestSender(() => ({ delayMs: Infinity }));
    sender.nudgeInput('pad', RIGHT);
    await clock.advance(1000);
    expect(getStops()).toMatchObject([{ sentAtMs: NUDGE_DURATION_MS + NUDGE_REPLY_TIMEOUT_MS }]);
  });

  test('does not end the press that follows it', async () => {
    const { sender, clock, getStops } = createTestSender();
    sender.nudgeInput('pad', RIGHT);
    await clock.advance(100);
    sender.pressInput('pad', UP);
    await clock.advance(1000);
    expect(getStops()).toEqual([]);
  });

  test('reports a failure that arrives after its stop', async () => {
    const { sender, clock, errors } = createTestSender(({ type }) =>
      type === 'move' ? { delayMs: 1000, errorCode: 'camera_failed' } : {},
    );
    sender.nudgeInput('pad', RIGHT);
    await clock.advance(2000);
    expect(errors).toMatchObject([{ code: 'camera_failed' }]);
  });
});

describe('on a bad network', () => {
  test('the stop does not wait for unanswered moves', async () => {
    const { sender, clock, getStops } = createTestSender(() => ({ delayMs: Infinity }));
    sender.pressInput('pad', RIGHT);
    await clock.advance(700);
    sender.releaseInput('pad');
    expect(getStops()).toMatchObject([{ holdId: 'hold1', sentAtMs: 700 }]);
  });

  test('unanswered moves do not accumulate', async () => {
    const { sender, clock, getMoves } = createTestSender(() => ({ delayMs: Infinity }));
    sender.pressInput('pad', RIGHT);
    await clock.advance(5000);
    expect(getMoves()).toHaveLength(MAX_UNANSWERED_MOVES);
  });

  test('only the current direction is sent after a gap', async () => {
    const { sender, clock, commands } = createTestSender(() => ({ delayMs: 1000 }));
    sender.pressInput('pad', RIGHT);
    await clock.advance(500);
    sender.updateInput('pad', { pan: -1, tilt: 0 });
    sender.updateInput('pad', UP);
    await clock.advance(500);
    expect(commands.slice(MAX_UNANSWERED_MOVES)).toMatchObject([UP]);
  });

  test('a lost move is ignored once a later one is accepted', async () => {
    const { sender, clock, errors, getStops } = createTestSender(({ seq }) =>
      seq === 1 ? { delayMs: 2000, errorCode: 'timeout' } : {},
    );
    sender.pressInput('pad', RIGHT);
    await clock.advance(3000);
    expect([...errors, ...getStops()]).toEqual([]);
  });

  test('an expired hold is replaced while the finger is down', async () => {
    const { sender, clock, commands, errors } = createTestSender(({ seq }) =>
      seq === 1 ? { errorCode: 'hold_ended' } : {},
    );
    sender.pressInput('pad', RIGHT);
    await clock.advance(200);
    expect(commands.at(-1)).toMatchObject({ holdId: 'hold2', seq: 0, ...RIGHT });
    expect(errors).toEqual([]);
  });

  test('an expired hold is not replaced after the release', async () => {
    const { sender, clock, commands } = createTestSender(({ seq }) =>
      seq === 1 ? { delayMs: 500, errorCode: 'hold_ended' } : {},
    );
    sender.pressInput('pad', RIGHT);
    await clock.advance(250);
    sender.releaseInput('pad');
    await clock.advance(1000);
    expect(commands.map(({ type }) => type)).toEqual(['move', 'move', 'stop']);
  });

  test('a failed stop is tried three times, and then reported', async () => {
    const { sender, clock, errors, getStops } = createTestSender(({ type }) =>
      type === 'stop' ? { errorCode: 'unreachable' } : {},
    );
    sender.nudgeInput('pad', RIGHT);
    await clock.advance(5000);
    expect(getStops()).toHaveLength(3);
    expect(errors).toMatchObject([{ code: 'unreachable' }]);
  });
});

test('a refused move is reported and ends the press', async () => {
  const { sender, clock, commands, errors } = createTestSender(({ type }) =>
    type === 'move' ? { errorCode: 'steering_busy' } : {},
  );
  sender.pressInput('pad', RIGHT);
  await clock.advance(1000);
  expect(errors).toMatchObject([{ code: 'steering_busy' }]);
  expect(commands.map(({ type }) => type)).toEqual(['move', 'stop']);
});
