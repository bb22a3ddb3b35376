import { createServer } from 'node:http';
import { describe, expect, test } from 'vitest';
import { listenOnLoopback } from '../../__tests__/loopbackServer';
import {
  ADVERTISED_ORIGIN,
  createFaultReply,
  renderProfile,
  renderServices,
  startScriptedDriver,
} from './scriptedDriver';
import { PAN_RIGHT, startSimulatedDriver } from './simulatedDriver';

describe('describeCamera', () => {
  test('reports the identity and features of a full dome', async () => {
    const identity = {
      manufacturer: 'A & B',
      model: 'Dôme',
      serialNumber: '007',
      firmwareVersion: '1.10',
    };
    const { driver } = await startSimulatedDriver(identity);

    expect(await driver.describeCamera()).toEqual({
      ...identity,
      capabilities: ['ptz', 'zoom', 'talk', 'siren', 'light', 'timelapse'],
      alarmTypes: ['motion', 'sensor'],
      relayTokens: ['AlarmOut_0', 'AlarmOut_1'],
      canUpdateFirmware: false,
    });
  });

  test('reports no feature for a bare camera', async () => {
    const { driver } = await startSimulatedDriver({
      features: {
        ptz: false,
        zoom: false,
        talk: false,
        relays: false,
        snapshots: false,
        motion: false,
        sensor: false,
      },
    });

    expect(await driver.describeCamera()).toMatchObject({ capabilities: [], alarmTypes: [] });
  });

  test('omits an output whose relay is unassigned or unknown', async () => {
    const { driver } = await startSimulatedDriver(
      {},
      { sirenRelayToken: null, lightRelayToken: 'unknown' },
    );

    expect((await driver.describeCamera()).capabilities).toEqual([
      'ptz',
      'zoom',
      'talk',
      'timelapse',
    ]);
  });

  test.each([
    'GetConfigurationOptions',
    'GetRelayOutputs',
    'GetAudioOutputs',
    'GetSnapshotUri',
    'GetEventProperties',
  ])('fails when the connection breaks during %s', async (operation) => {
    const { driver } = await startScriptedDriver({ [operation]: (response) => response.destroy() });

    await expect(driver.describeCamera()).rejects.toMatchObject({ kind: 'unreachable' });
  });

  test.each([200, 302, 404])('reports a web page with status %i as not ONVIF', async (status) => {
    const { driver } = await startScriptedDriver({
      GetSystemDateAndTime: (response) =>
        response.writeHead(status).end('<!DOCTYPE html><p>Router'),
    });

    await expect(driver.describeCamera()).rejects.toMatchObject({ kind: 'not_onvif' });
  });
});

describe('discovery', () => {
  const TWO_CHANNELS = renderProfile('first', 'source0') + renderProfile('second', 'source1');

  test('is shared between concurrent calls', async () => {
    const { driver, camera } = await startSimulatedDriver();
    await Promise.all([driver.getStatus(), driver.takeSnapshot(), driver.getPtzStatus()]);

    expect(camera.getRequests('GetServices')).toHaveLength(1);
  });

  test('runs again after a failure', async () => {
    const { driver, camera } = await startSimulatedDriver();
    camera.setOffline(true);
    await expect(driver.getStatus()).rejects.toMatchObject({ kind: 'unreachable' });
    camera.setOffline(false);

    expect(await driver.getStatus()).toEqual({ asleep: false });
  });

  test('runs again after the profile is deleted', async () => {
    const { driver, replies, getBodies } = await startScriptedDriver({
      GotoPreset: createFaultReply('NoProfile'),
    });
    await expect(driver.goToPreset('1')).rejects.toThrow('NoProfile');
    replies.GetProfiles = renderProfile('replacement', 'source');
    await driver.startMove(PAN_RIGHT);

    expect(getBodies('ContinuousMove')[0]).toContain('ProfileToken>replacement<');
  });

  test("selects the channel's profile", async () => {
    const { driver, getBodies } = await startScriptedDriver(
      { GetProfiles: TWO_CHANNELS },
      { channel: 1 },
    );
    await driver.startMove(PAN_RIGHT);

    expect(getBodies('ContinuousMove')[0]).toContain('ProfileToken>second<');
  });

  test('names a channel that does not exist', async () => {
    const { driver } = await startScriptedDriver({ GetProfiles: TWO_CHANNELS }, { channel: 2 });

    await expect(driver.describeCamera()).rejects.toThrow('no video profile for channel 2');
  });
});

describe('getStreamUrl', () => {
  test('uses the configured host, port and login', async () => {
    const { driver } = await startScriptedDriver(
      { GetStreamUri: '<MediaUri><Uri>rtsp://localhost:554/live?a=1&amp;b=2</Uri></MediaUri>' },
      { rtspPort: 8554, password: '50%@/é' },
    );

    expect(await driver.getStreamUrl()).toBe(
      'rtsp://admin:50%25%40%2F%C3%A9@127.0.0.1:8554/live?a=1&b=2',
    );
  });

  test('finds an H.265 profile in Media2', async () => {
    const { driver } = await startScriptedDriver({
      GetServices: renderServices('ver10/media', 'ver20/media'),
      GetProfiles: `<Profiles token="hevc"><Configurations>
        <VideoSource token="s"><SourceToken>source</SourceToken></VideoSource>
        <VideoEncoder token="e"><Encoding>H265</Encoding></VideoEncoder></Configurations></Profiles>`,
      GetStreamUri: '<Uri>rtsp://localhost/hevc</Uri>',
    });

    expect(await driver.getStreamUrl()).toBe('rtsp://admin:secret@127.0.0.1/hevc');
  });
});

describe('takeSnapshot', () => {
  test('follows no redirect', async () => {
    const { driver } = await startSimulatedDriver({ quirks: { redirectsSnapshots: true } });

    await expect(driver.takeSnapshot()).rejects.toThrow('HTTP 302');
  });

  test("uses the vendor API's port for a snapshot that is not on the ONVIF port", async () => {
    const jpeg = Buffer.from('ffd8ffda00ffd90000', 'hex');
    const { host } = await listenOnLoopback(
      createServer((_request, response) => response.end(jpeg)),
    );
    const { driver } = await startScriptedDriver(
      { GetSnapshotUri: `<MediaUri><Uri>http://${host}/snap</Uri></MediaUri>` },
      { vendorApiUrl: `http://${host}` },
    );

    expect(await driver.takeSnapshot()).toEqual(jpeg);
  });

  test('rejects a truncated JPEG that contains a whole thumbnail', async () => {
    const { driver } = await startScriptedDriver({
      GetSnapshotUri: `<MediaUri><Uri>${ADVERTISED_ORIGIN}/snap</Uri></MediaUri>`,
      Snapshot: (response) => response.end(Buffer.from('ffd8ffd8ffda00ffd9ffda00', 'hex')),
    });

    await expect(driver.takeSnapshot()).rejects.toMatchObject({ kind: 'bad_reply' });
  });
});

describe('a misbehaving camera', () => {
  test.each([
    ['truncate', 'getStatus', 'unreachable'],
    ['brokenXml', 'getStatus', 'bad_reply'],
    ['hugeXml', 'getStatus', 'bad_reply'],
    ['brokenJpeg', 'takeSnapshot', 'bad_reply'],
    ['hugeJpeg', 'takeSnapshot', 'bad_reply'],
  ] as const)('%s fails %s as %s', async (misbehaviour, method, kind) => {
    const { driver, camera } = await startSimulatedDriver();
    camera.setMisbehaviour(misbehaviour);

    await expect(driver[method]()).rejects.toMatchObject({ kind });
  });

  test.each(['hang', 'drip'] as const)('%s times out after 5 s', async (misbehaviour) => {
    const { driver, camera, clock } = await startSimulatedDriver();
    camera.setMisbehaviour(misbehaviour);
    const result = driver.getStatus().catch((error) => error);
    await clock.advance(5000);

    expect(await result).toMatchObject({ kind: 'timeout' });
  });
});
