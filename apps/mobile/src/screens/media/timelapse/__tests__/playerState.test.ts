import { expect, test } from 'vitest';
import {
  INITIAL_PLAYER_STATE,
  isFrameMounted,
  reducePlayerState,
  type PlayerAction,
} from '../playerState';

const LAST_INDEX = 99;
const TOGGLE: PlayerAction = { type: 'toggle', lastIndex: LAST_INDEX };
const TICK: PlayerAction = { type: 'tick', lastIndex: LAST_INDEX };
const seekTo = (index: number): PlayerAction => ({ type: 'seek', index });
const loadFrame = (index: number): PlayerAction => ({
  type: 'finishLoad',
  index,
  result: 'loaded',
});
const runActions = (...actions: PlayerAction[]) =>
  actions.reduce(reducePlayerState, INITIAL_PLAYER_STATE);

test('keeps the visible frame mounted until the target has loaded', () => {
  const state = runActions(loadFrame(0), seekTo(50));
  expect(state.visibleIndex).toBe(0);
  expect(isFrameMounted(state, 0)).toBe(true);
});

test('unmounts the previous frame once the target has loaded', () => {
  const state = runActions(loadFrame(0), seekTo(50), loadFrame(50));
  expect(state.visibleIndex).toBe(50);
  expect(isFrameMounted(state, 0)).toBe(false);
});

test('waits again for a frame that was unmounted', () => {
  expect(runActions(loadFrame(0), seekTo(50), loadFrame(50), seekTo(0)).visibleIndex).toBe(50);
});

test('shows one preloaded frame for each tick', () => {
  expect(runActions(loadFrame(0), loadFrame(1), loadFrame(2), TOGGLE, TICK).visibleIndex).toBe(1);
});

test('skips no frame while the next one is loading', () => {
  expect(runActions(loadFrame(0), TOGGLE, TICK, TICK, TICK, loadFrame(1)).visibleIndex).toBe(1);
});

test('plays past a frame that failed to load', () => {
  const failure: PlayerAction = { type: 'finishLoad', index: 1, result: 'failed' };
  expect(runActions(loadFrame(0), failure, loadFrame(2), TOGGLE, TICK, TICK).visibleIndex).toBe(2);
});

test('stops at the last frame', () => {
  const state = runActions(seekTo(LAST_INDEX - 1), loadFrame(LAST_INDEX - 1), TOGGLE, TICK);
  expect(state).toMatchObject({ targetIndex: LAST_INDEX, isPlaying: false });
});

test('restarts when played from the last frame', () => {
  expect(runActions(seekTo(LAST_INDEX), TOGGLE)).toMatchObject({ targetIndex: 0, isPlaying: true });
});

test('pauses on a seek', () => {
  expect(runActions(TOGGLE, seekTo(3)).isPlaying).toBe(false);
});
