export const FRAME_INTERVAL_MS = 200;
const PRELOAD_FRAME_COUNT = 4;

export type LoadResult = 'loaded' | 'failed';

export interface PlayerState {
  /** The frame that the user or the timer asked for. */
  targetIndex: number;
  /** The frame on screen. It changes only once the target has loaded, so the picture never blanks. */
  visibleIndex: number | null;
  isPlaying: boolean;
  /** By index, for the mounted frames only. */
  loadResults: ReadonlyMap<number, LoadResult>;
}

export type PlayerAction =
  | { type: 'seek'; index: number }
  | { type: 'toggle'; lastIndex: number }
  | { type: 'tick'; lastIndex: number }
  | { type: 'finishLoad'; index: number; result: LoadResult };

export const INITIAL_PLAYER_STATE: PlayerState = {
  targetIndex: 0,
  visibleIndex: null,
  isPlaying: false,
  loadResults: new Map(),
};

/** Frames next to the target are mounted invisibly, so that they are decoded before their turn. */
export function isFrameMounted({ targetIndex, visibleIndex }: PlayerState, index: number): boolean {
  return (
    index === visibleIndex ||
    (index >= targetIndex - 1 && index <= targetIndex + PRELOAD_FRAME_COUNT)
  );
}

function applyAction(state: PlayerState, action: PlayerAction): PlayerState {
  const { targetIndex, visibleIndex, isPlaying } = state;
  switch (action.type) {
    case 'seek':
      return { ...state, targetIndex: action.index, isPlaying: false };
    case 'toggle':
      if (isPlaying) return { ...state, isPlaying: false };
      return {
        ...state,
        isPlaying: true,
        targetIndex: targetIndex < action.lastIndex ? targetIndex : 0,
      };
    case 'tick': {
      if (!isPlaying || visibleIndex !== targetIndex) return state;
      const nextIndex = Math.min(targetIndex + 1, action.lastIndex);
      return { ...state, targetIndex: nextIndex, isPlaying: nextIndex < action.lastIndex };
    }
    case 'finishLoad':
      return { ...state, loadResults: new Map(state.loadResults).set(action.index, action.result) };
  }
}

export function reducePlayerState(previousState: PlayerState, action: PlayerAction): PlayerState {
  const state = applyAction(previousState, action);
  const visibleIndex = state.loadResults.has(state.targetIndex)
    ? state.targetIndex
    : state.visibleIndex;
  const nextState = { ...state, visibleIndex };
  const mountedResults = [...state.loadResults].filter(([index]) =>
    isFrameMounted(nextState, index),
  );
  return { ...nextState, loadResults: new Map(mountedResults) };
}
