import type { OpenSocket } from '../../../apps/mobile/src/platform';

/** A browser cannot set WebSocket headers. The API proxy turns these subprotocols into one. */
export const openSocket: OpenSocket = (url, token) => new WebSocket(url, ['bearer', token]);
