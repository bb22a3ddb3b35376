import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';
import type { CameraState } from './cameraState';

/** Listens on loopback. An offline camera resets connections, so no other process gets its port. */
export async function startListener(camera: CameraState, server: Server, port: number) {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    if (!camera.isOnline()) socket.resetAndDestroy();
  });
  camera.events.on('disconnect', () => sockets.forEach((socket) => socket.destroy()));

  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    // A listening TCP server always has an AddressInfo.
    port: (server.address() as AddressInfo).port,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
