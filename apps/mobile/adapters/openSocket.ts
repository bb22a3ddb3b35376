import type { OpenSocket } from '../src/platform';

export const openSocket: OpenSocket = (url, token) =>
  new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
