import { describe, expect, test } from 'vitest';
import { connectClient, connectTestCamera, startTestCamera } from './support';

describe('logins', () => {
  async function readIdentity(camera, password) {
    const client = await connectClient({ ...camera, password });
    return client.getDeviceInformation();
  }

  test('refuses a wrong password', async () => {
    const { camera } = await startTestCamera();
    await expect(readIdentity(camera, 'wrong')).rejects.toThrow('not Authorized');
  });

  test('refuses a token created outside the clock window', async () => {
    const { client, camera } = await connectTestCamera();
    camera.setQuirks({ clockOffsetMs: 3_600_000 });
    await expect(client.getDeviceInformation()).rejects.toThrow('not Authorized');
  });

  test('refuses the correct password during a lockout', async () => {
    const { client, camera } = await connectTestCamera({ quirks: { lockoutAfterFailedLogins: 1 } });
    await expect(readIdentity(camera, 'wrong')).rejects.toThrow();
    await expect(client.getDeviceInformation()).rejects.toThrow('not Authorized');
  });
});

test.each([{}, { faultsOnGetServices: true }, { onvifAuthentication: 'httpDigest' }])(
  'names its stream to a client, with quirks %j',
  async (quirks) => {
    const { client, camera } = await connectTestCamera({ quirks });
    expect(await client.getStreamUri({})).toMatchObject({ uri: camera.rtspUrl });
  },
);

test('reports its identity with XML characters intact', async () => {
  const { client } = await connectTestCamera({ model: 'Dome <R&D>' });
  expect(await client.getDeviceInformation()).toMatchObject({ model: 'Dome <R&D>' });
});

test('is unreachable for rebootDowntimeMs after a reboot', async () => {
  const { client, camera, clock } = await connectTestCamera({ rebootDowntimeMs: 30_000 });
  camera.reboot();
  await clock.advance(29_000);
  await expect(fetch(camera.origin)).rejects.toThrow();
  await clock.advance(1000);
  expect(await client.getDeviceInformation()).toMatchObject({ model: 'PTZ Dome' });
});

test('turns night mode on when the infrared filter is off', async () => {
  const { client, camera } = await connectTestCamera();
  await client.setImagingSettings({ irCutFilter: 'OFF' });
  expect(camera.getSettings().nightMode).toBe('on');
});

describe('events', () => {
  async function pullEvents(client) {
    const { notificationMessage } = await client.pullMessages({ messageLimit: 10 });
    return [notificationMessage].flat().map(({ topic, message: { message } }) => ({
      topic: topic._,
      operation: message.$.PropertyOperation,
      value: message.data.simpleItem.$.Value,
    }));
  }

  test('starts a subscription with the current states', async () => {
    const { client, camera } = await connectTestCamera();
    camera.setOutput('light', true);
    await client.createPullPointSubscription();
    expect(await pullEvents(client)).toContainEqual({
      topic: 'tns1:Device/Trigger/Relay',
      operation: 'Initialized',
      value: 'active',
    });
  });

  test('answers a pending pull when the sensor changes', async () => {
    const { client, camera } = await connectTestCamera();
    await client.createPullPointSubscription();
    await pullEvents(client);
    const pendingPull = pullEvents(client);
    await expect.poll(() => camera.getRequests('PullMessages')).toHaveLength(2);
    camera.setSensor(true);
    expect(await pendingPull).toEqual([
      { topic: 'tns1:Device/Trigger/DigitalInput', operation: 'Changed', value: true },
    ]);
  });

  test('expires a subscription that is not renewed', async () => {
    const { client, clock } = await connectTestCamera();
    await client.createPullPointSubscription();
    await clock.advance(121_000);
    await expect(pullEvents(client)).rejects.toThrow('No such subscription');
  });

  test('extends a subscription on Renew', async () => {
    const { client, camera, clock } = await connectTestCamera();
    await client.createPullPointSubscription();
    await clock.advance(100_000);
    await client.renew({});
    await clock.advance(100_000);
    expect(camera.getCounters().openSubscriptions).toBe(1);
  });
});
