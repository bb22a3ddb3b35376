import type { SourceKind } from '@tiltwatch/contracts';
import {
  EMPTY_SELECTION,
  isSourceRunning,
  selectNextVideo,
  showSource,
  type SourceSelection,
  type VideoKind,
} from './sourceSelection';

const FIRST_FRAME_TIMEOUT_MS = 10_000;
const STALL_TIMEOUT_MS = 5000;
const RETRY_DELAYS_MS = [1000, 2000, 4000];

export type ConnectionState = 'stopped' | 'connecting' | 'live' | 'reconnecting' | 'failed';

export interface Connection {
  state: ConnectionState;
  /** The open stream. Null when stopped, when failed, and between retries. */
  selection: SourceSelection | null;
  /** When the wait for a frame ends, or with no open stream, the wait for the next retry. */
  deadlineMs: number;
  retryCount: number;
  isTalking: boolean;
}

export type ConnectionEvent =
  | { type: 'start' | 'stop' | 'timerFired' | 'openFailed' }
  | { type: 'opened'; kinds: SourceKind[] }
  | { type: 'frameReceived'; kind: SourceKind }
  | { type: 'videoFailed'; kind: VideoKind }
  | { type: 'talkChanged'; isTalking: boolean };

export const STOPPED_CONNECTION: Connection = {
  state: 'stopped',
  selection: null,
  deadlineMs: Infinity,
  retryCount: 0,
  isTalking: false,
};

/** When `timerFired` is next due. Infinity means never. */
export function getNextDeadlineMs({ deadlineMs, selection }: Connection): number {
  return Math.min(deadlineMs, selection?.videoDeadlineMs ?? Infinity);
}

function startAttempt(connection: Connection, nowMs: number): Connection {
  return { ...connection, selection: EMPTY_SELECTION, deadlineMs: nowMs + FIRST_FRAME_TIMEOUT_MS };
}

function failAttempt(connection: Connection, nowMs: number): Connection {
  const retryDelayMs = RETRY_DELAYS_MS[connection.retryCount];
  if (connection.state === 'connecting' || retryDelayMs === undefined)
    return { ...connection, state: 'failed', selection: null, deadlineMs: Infinity };
  return {
    ...connection,
    state: 'reconnecting',
    selection: null,
    deadlineMs: nowMs + retryDelayMs,
    retryCount: connection.retryCount + 1,
  };
}

function tryNextVideo(connection: Connection, current: SourceSelection, nowMs: number): Connection {
  const selection = selectNextVideo(current, nowMs);
  const hasSource = selection.offeredKinds.some((kind) => isSourceRunning(selection, kind));
  return hasSource ? { ...connection, selection } : failAttempt(connection, nowMs);
}

/** iOS may pause its HLS player while the microphone is open, which is no stall. */
function restartStallTimeout(connection: Connection, nowMs: number): Connection {
  const mayBePaused = connection.isTalking && connection.selection?.visibleKind === 'hls';
  return { ...connection, deadlineMs: mayBePaused ? Infinity : nowMs + STALL_TIMEOUT_MS };
}

function handleTimer(connection: Connection, nowMs: number): Connection {
  const { selection, deadlineMs } = connection;
  if (nowMs >= deadlineMs)
    return selection ? failAttempt(connection, nowMs) : startAttempt(connection, nowMs);
  if (selection && nowMs >= selection.videoDeadlineMs)
    return tryNextVideo(connection, selection, nowMs);
  return connection;
}

/** The live connection's state machine. An event that does not apply changes nothing. */
export function reduceConnection(
  connection: Connection,
  event: ConnectionEvent,
  nowMs: number,
): Connection {
  const { state, selection, isTalking } = connection;
  switch (event.type) {
    case 'start':
      if (state !== 'stopped' && state !== 'failed') return connection;
      return startAttempt({ ...connection, state: 'connecting', retryCount: 0 }, nowMs);
    case 'stop':
      return { ...STOPPED_CONNECTION, isTalking };
    case 'timerFired':
      return handleTimer(connection, nowMs);
    case 'opened':
      if (selection !== EMPTY_SELECTION) return connection;
      return tryNextVideo(connection, { ...selection, offeredKinds: event.kinds }, nowMs);
    case 'openFailed':
      return selection === EMPTY_SELECTION ? failAttempt(connection, nowMs) : connection;
    case 'frameReceived':
      if (!selection || !isSourceRunning(selection, event.kind)) return connection;
      return restartStallTimeout(
        {
          ...connection,
          state: 'live',
          selection: showSource(selection, event.kind),
          retryCount: 0,
        },
        nowMs,
      );
    case 'videoFailed':
      if (selection?.videoKind !== event.kind) return connection;
      if (selection.visibleKind === event.kind) return failAttempt(connection, nowMs);
      return tryNextVideo(connection, selection, nowMs);
    case 'talkChanged': {
      if (event.isTalking === isTalking) return connection;
      const updated = { ...connection, isTalking: event.isTalking };
      return selection?.visibleKind === 'hls' ? restartStallTimeout(updated, nowMs) : updated;
    }
  }
}
