import { getPlatform } from '../platform';
import { requireSession } from './session';

/** Opens a WebSocket to a path of the API, as the signed-in user. */
export function openApiSocket(path: string): WebSocket {
  const { serverUrl, vmsToken } = requireSession();
  return getPlatform().openSocket(serverUrl.replace(/^http/, 'ws') + path, vmsToken);
}
