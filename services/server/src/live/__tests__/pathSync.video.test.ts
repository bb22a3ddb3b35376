import { expect, onTestFinished, test } from 'vitest';
import * as z from 'zod';
import { startMediaMtx } from '../../../../../dev/mediamtx';
import { createManualClock } from '../../../../../test/support/manualClock';
import { startTestServer } from '../../../../../test/support/testServer';
import { createMediaMtxClient, getPathName } from '../mediaMtxClient';

const START_BATCH_SIZE = 10;

test('a restart keeps the path of a camera that is waiting to start', async () => {
  const mediaMtx = await startMediaMtx();
  onTestFinished(mediaMtx.close);
  const server = await startTestServer({
    clock: createManualClock(),
    environment: mediaMtx.environment,
  });
  onTestFinished(server.close);
  const client = createMediaMtxClient(server.context.settings.mediaMtx!);
  const listPaths = () => client.listItems('/v3/config/paths/list', z.object({ name: z.string() }));
  const user = await server.addUser();
  const startedDevice = await server.addCamera({ users: [user] });
  await Promise.all(Array.from({ length: START_BATCH_SIZE }, () => server.addCamera()));
  const waitingDevice = await server.addCamera({ users: [user] });
  await expect.poll(listPaths).toContainEqual({ name: getPathName(waitingDevice.deviceId) });

  await server.restart();
  // Its removal shows that the new server has synchronised the paths.
  await server.unassignDevice(startedDevice.deviceId, user);
  await expect.poll(listPaths).not.toContainEqual({ name: getPathName(startedDevice.deviceId) });

  expect(await listPaths()).toContainEqual({ name: getPathName(waitingDevice.deviceId) });
});
