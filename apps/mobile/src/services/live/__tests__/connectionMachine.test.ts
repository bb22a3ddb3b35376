import type { SourceKind } from '@tiltwatch/contracts';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  getNextDeadlineMs,
  reduceConnection,
  STOPPED_CONNECTION,
  type ConnectionEvent,
} from '../connectionMachine';

const ALL_KINDS: SourceKind[] = ['webrtc', 'hls', 'stills'];

class Machine {
  connection = STOPPED_CONNECTION;
  nowMs = 0;
  /** When each stream was requested. */
  openTimesMs: number[] = [];

  get state() {
    return this.connection.state;
  }

  get selection() {
    return this.connection.selection;
  }

  dispatch(event: ConnectionEvent) {
    const hadStream = this.selection !== null;
    this.connection = reduceConnection(this.connection, event, this.nowMs);
    if (!hadStream && this.selection) this.openTimesMs.push(this.nowMs);
    return this;
  }

  advanceTime(durationMs: number) {
    const endMs = this.nowMs + durationMs;
    while (getNextDeadlineMs(this.connection) <= endMs) {
      this.nowMs = getNextDeadlineMs(this.connection);
      this.dispatch({ type: 'timerFired' });
    }
    this.nowMs = endMs;
    return this;
  }

  receiveFrame(kind: SourceKind) {
    return this.dispatch({ type: 'frameReceived', kind });
  }

  playStills(durationSec: number) {
    for (let second = 0; second < durationSec; second++)
      this.receiveFrame('stills').advanceTime(1000);
    return this;
  }
}

function openMachine(kinds = ALL_KINDS) {
  return new Machine().dispatch({ type: 'start' }).dispatch({ type: 'opened', kinds });
}

describe('connecting', () => {
  test('becomes live on a first frame within 10 s', () => {
    const machine = openMachine().advanceTime(9999);
    expect(machine.state).toBe('connecting');
    expect(machine.receiveFrame('stills').state).toBe('live');
  });

  test('fails after 10 s without a frame', () => {
    expect(openMachine().advanceTime(10_000).state).toBe('failed');
  });

  test('fails at once when the server refuses', () => {
    const machine = new Machine().dispatch({ type: 'start' }).dispatch({ type: 'openFailed' });
    expect(machine.state).toBe('failed');
  });

  test('fails at once when its last source fails', () => {
    expect(openMachine(['hls']).dispatch({ type: 'videoFailed', kind: 'hls' }).state).toBe(
      'failed',
    );
  });

  test('requests a fresh stream on Retry', () => {
    const machine = openMachine().advanceTime(20_000).dispatch({ type: 'start' });
    expect(machine.openTimesMs).toEqual([0, 20_000]);
  });
});

describe.each(ALL_KINDS)('a stall of %s', (kind) => {
  test('shows Reconnecting after 5 s', () => {
    const machine = openMachine([kind]).receiveFrame(kind).advanceTime(4999);
    expect(machine.state).toBe('live');
    expect(machine.advanceTime(1).state).toBe('reconnecting');
  });

  test('is retried after 1, 2 and 4 s, and then fails', () => {
    const machine = openMachine([kind]).receiveFrame(kind).advanceTime(5000);
    for (const delayMs of [1000, 2000, 4000])
      machine.advanceTime(delayMs).dispatch({ type: 'openFailed' });
    expect(machine.advanceTime(60_000).openTimesMs).toEqual([0, 6000, 8000, 12_000]);
    expect(machine.state).toBe('failed');
  });
});

test('a successful retry restores all three retries', () => {
  const machine = openMachine(['stills']).receiveFrame('stills').advanceTime(6000);
  machine.dispatch({ type: 'opened', kinds: ['stills'] }).receiveFrame('stills');
  machine.openTimesMs = [];
  expect(machine.advanceTime(60_000).openTimesMs).toHaveLength(3);
});

describe('source selection', () => {
  test('falls back to HLS when WebRTC is refused', () => {
    const machine = openMachine().dispatch({ type: 'videoFailed', kind: 'webrtc' });
    expect(machine.selection?.videoKind).toBe('hls');
  });

  test('falls back to HLS when WebRTC gives no frame, with stills on screen', () => {
    expect(openMachine().playStills(8).selection).toMatchObject({
      videoKind: 'hls',
      visibleKind: 'stills',
    });
  });

  test('leaves HLS half of the first-frame timeout when there are no stills', () => {
    expect(openMachine(['webrtc', 'hls']).advanceTime(5000).selection?.videoKind).toBe('hls');
  });

  test('reports stills only once all video has failed', () => {
    const machine = openMachine().dispatch({ type: 'videoFailed', kind: 'webrtc' });
    expect(machine.selection?.isStillsOnly).toBe(false);
    expect(machine.dispatch({ type: 'videoFailed', kind: 'hls' }).selection?.isStillsOnly).toBe(
      true,
    );
  });

  test('tries video again behind the stills', () => {
    const machine = openMachine(['hls', 'stills']).dispatch({ type: 'videoFailed', kind: 'hls' });
    machine.playStills(10).receiveFrame('hls');
    expect(machine.selection).toMatchObject({ visibleKind: 'hls', isStillsOnly: false });
  });

  test('does not count a late still once video is on screen', () => {
    expect(openMachine().receiveFrame('webrtc').playStills(5).state).toBe('reconnecting');
  });

  test('reconnects instead of falling back when the video on screen fails', () => {
    const machine = openMachine().receiveFrame('webrtc');
    expect(machine.dispatch({ type: 'videoFailed', kind: 'webrtc' }).state).toBe('reconnecting');
  });
});

describe('talking', () => {
  const startTalking = (kind: SourceKind) =>
    openMachine([kind]).receiveFrame(kind).dispatch({ type: 'talkChanged', isTalking: true });

  test('suspends the stall timeout of HLS until release', () => {
    const machine = startTalking('hls').advanceTime(30_000);
    machine.dispatch({ type: 'talkChanged', isTalking: false }).advanceTime(4999);
    expect(machine.state).toBe('live');
    expect(machine.advanceTime(1).state).toBe('reconnecting');
  });

  test('does not hide a WebRTC stall', () => {
    expect(startTalking('webrtc').advanceTime(5000).state).toBe('reconnecting');
  });
});

describe('after any sequence of events', () => {
  const eventArbitrary = fc.oneof(
    fc.record({ type: fc.constantFrom('start', 'stop', 'timerFired', 'openFailed') }),
    fc.record({ type: fc.constant('opened'), kinds: fc.subarray(ALL_KINDS) }),
    fc.record({ type: fc.constant('frameReceived'), kind: fc.constantFrom(...ALL_KINDS) }),
    fc.record({ type: fc.constant('videoFailed'), kind: fc.constantFrom('webrtc', 'hls') }),
  );
  const stepsArbitrary = fc.array(fc.tuple(eventArbitrary, fc.nat(3000)), {
    maxLength: 60,
    size: 'max',
  });

  function checkProperty(check: (machine: Machine, frameTimesMs: Map<unknown, number>) => void) {
    const property = fc.property(stepsArbitrary, (steps) => {
      const machine = openMachine();
      const frameTimesMs = new Map<SourceKind, number>();
      for (const [event, delayMs] of steps) {
        if (event.type === 'frameReceived') frameTimesMs.set(event.kind, machine.nowMs);
        machine.dispatch(event).advanceTime(delayMs);
      }
      check(machine, frameTimesMs);
    });
    fc.assert(property, { seed: 5, numRuns: 500 });
  }

  test('live means that the source on screen gave a frame within 5 s', () => {
    expect.hasAssertions();
    checkProperty(({ state, selection, nowMs }, frameTimesMs) => {
      if (state === 'live')
        expect(frameTimesMs.get(selection?.visibleKind)).toBeGreaterThan(nowMs - 5000);
    });
  });

  test('silence ends with no stream and no timer, within three retries', () => {
    checkProperty((machine) => {
      machine.openTimesMs = [];
      machine.advanceTime(42_000);
      expect(machine.selection).toBeNull();
      expect(getNextDeadlineMs(machine.connection)).toBe(Infinity);
      expect(machine.openTimesMs.length).toBeLessThanOrEqual(3);
    });
  });

  test('only an offered source runs or shows', () => {
    checkProperty(({ selection }) => {
      const allowedKinds = [undefined, null, ...(selection?.offeredKinds ?? [])];
      expect(allowedKinds).toContain(selection?.videoKind);
      expect(allowedKinds).toContain(selection?.visibleKind);
    });
  });
});
