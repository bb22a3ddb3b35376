import {
  endpoints,
  FEED_HEARTBEAT_INTERVAL_MS,
  feedEventSchema,
  type FeedEvent,
  type FeedEventOf,
  type FollowSteeringMessage,
} from '@tiltwatch/contracts';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { openApiSocket } from './apiSocket';
import { verifySession } from './api';
import { subscribeToReconnect } from './connectivity';

const SILENCE_TIMEOUT_MS = FEED_HEARTBEAT_INTERVAL_MS * 2.5;
const INITIAL_RETRY_MS = 250;
const MAX_RETRY_MS = 10_000;
// A brief disconnection, such as a token refresh, shows no banner.
const FAILURES_UNTIL_DOWN = 3;

export const feedStore = createStore(() => ({ isDown: false }));

const listeners = new Set<(event: FeedEvent) => void>();

/** `feed.ready` marks the end of a gap, in which events may have been missed. */
export function subscribeToFeed<Type extends FeedEvent['type']>(
  type: Type,
  handleEvent: (event: FeedEventOf<Type>) => void,
): () => void {
  const listener = (event: FeedEvent) => {
    if (event.type === type) handleEvent(event as FeedEventOf<Type>);
  };
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

// One entry for each open Live View.
const steeringFollowers = new Set<{ deviceId: string }>();
let readySocket: WebSocket | null = null;

function sendFollowedDevices(): void {
  const deviceIds = [...new Set([...steeringFollowers].map(({ deviceId }) => deviceId))];
  readySocket?.send(
    JSON.stringify({ type: 'steering.follow', deviceIds } satisfies FollowSteeringMessage),
  );
}

/** A hundred tours make dozens of events a second, so the app gets only those that it follows. */
export function followSteering(deviceId: string): () => void {
  const follower = { deviceId };
  steeringFollowers.add(follower);
  sendFollowedDevices();
  return () => {
    steeringFollowers.delete(follower);
    sendFollowedDevices();
  };
}

function discardSocket(socket: WebSocket): void {
  socket.onmessage = null;
  socket.onclose = null;
  // Android ignores close() while the socket is connecting, and opens it anyway.
  socket.onopen = () => socket.close();
  socket.close();
}

/** Keeps the feed connected until the returned function is called. */
export function startEventFeed(): () => void {
  let socket: WebSocket | null = null;
  // The silence timeout while there is a socket, and the retry delay while there is none.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function setFailureCount(count: number): void {
    failureCount = count;
    feedStore.setState({ isDown: count >= FAILURES_UNTIL_DOWN });
  }

  function disconnect(): void {
    clearTimeout(timer);
    if (socket) discardSocket(socket);
    socket = null;
    readySocket = null;
  }

  function handleFailure(): void {
    disconnect();
    restartTimer(connect, Math.min(INITIAL_RETRY_MS * 2 ** failureCount, MAX_RETRY_MS));
    setFailureCount(failureCount + 1);
    void verifySession();
  }

  function handleMessage(message: { data?: unknown }): void {
    restartTimer(handleFailure, SILENCE_TIMEOUT_MS);
    // A newer server may send event types that this app does not know.
    const event = feedEventSchema.safeParse(JSON.parse(String(message.data))).data;
    if (!event) return;
    if (event.type === 'feed.ready') {
      setFailureCount(0);
      readySocket = socket;
      sendFollowedDevices();
    }
    listeners.forEach((listener) => listener(event));
  }

  function connect(): void {
    disconnect();
    socket = openApiSocket(endpoints.openEventFeed.path);
    socket.onmessage = handleMessage;
    socket.onclose = handleFailure;
    restartTimer(handleFailure, SILENCE_TIMEOUT_MS);
  }

  connect();
  const unsubscribeFromReconnect = subscribeToReconnect(connect);
  // A socket that the system suspended still looks open.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') connect();
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromReconnect();
    disconnect();
    setFailureCount(0);
  };
}
