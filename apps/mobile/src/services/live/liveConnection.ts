import type { SourceKind } from '@tiltwatch/contracts';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { getMonotonicTimeMs } from '../../utils/monotonicTime';
import {
  getNextDeadlineMs,
  reduceConnection,
  STOPPED_CONNECTION,
  type Connection,
  type ConnectionEvent,
  type ConnectionState,
} from './connectionMachine';
import { isSourceRunning } from './sourceSelection';
import { StreamPlayback, type StillsOutput } from './streamPlayback';
import type { VideoOutput } from './videoSource';

export interface PictureState {
  state: ConnectionState;
  /** The source on screen. Null unless live. */
  sourceKind: SourceKind | null;
  /** Stills are on screen, and video is not expected soon. */
  isStillsOnly: boolean;
  /** The source on screen has an audio track. */
  hasSound: boolean;
  /** Why the server did not open the last stream, or null. */
  openError: unknown;
  stills: StillsOutput | null;
  video: VideoOutput | null;
}

function getPictureState(
  { state, selection }: Connection,
  playback: StreamPlayback | null,
  openError: unknown,
): PictureState {
  const sourceKind = selection?.visibleKind ?? null;
  const video = playback?.video;
  return {
    state,
    sourceKind,
    isStillsOnly: sourceKind === 'stills' && selection?.isStillsOnly === true,
    hasSound: video?.kind === sourceKind && video.hasSound,
    openError,
    stills: selection && playback && isSourceRunning(selection, 'stills') ? playback.stills : null,
    video: video?.output ?? null,
  };
}

/** Runs the connection machine for one device. Its store does not change from frame to frame. */
export function createLiveConnection(deviceId: string) {
  let connection = STOPPED_CONNECTION;
  let playback: StreamPlayback | null = null;
  let openError: unknown = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const store = createStore(() => getPictureState(connection, playback, openError));

  function publishState(): void {
    const pictureState = getPictureState(connection, playback, openError);
    if (!shallow(pictureState, store.getState())) store.setState(pictureState);
  }

  function syncPlayback(): void {
    if (connection.selection) {
      playback ??= new StreamPlayback(deviceId, {
        onEvent: dispatch,
        onOutputChange: publishState,
      });
      playback.selectVideo(connection.selection.videoKind);
    } else if (playback) {
      openError = playback.openError;
      playback.close();
      playback = null;
    }
  }

  function dispatch(event: ConnectionEvent): void {
    const nowMs = getMonotonicTimeMs();
    connection = reduceConnection(connection, event, nowMs);
    clearTimeout(timer);
    const delayMs = Math.ceil(getNextDeadlineMs(connection) - nowMs);
    if (delayMs < Infinity) timer = setTimeout(() => dispatch({ type: 'timerFired' }), delayMs);
    syncPlayback();
    publishState();
  }

  return {
    store,
    /** Opens a fresh stream if the connection has stopped or failed. */
    start: () => dispatch({ type: 'start' }),
    stop: () => dispatch({ type: 'stop' }),
    setTalking: (isTalking: boolean) => dispatch({ type: 'talkChanged', isTalking }),
  };
}

export type LiveConnection = ReturnType<typeof createLiveConnection>;
