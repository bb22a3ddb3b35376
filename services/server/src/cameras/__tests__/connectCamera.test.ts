import { describe, expect, it, onTestFinished } from 'vitest';
import { type SimulatedCameraOptions, startSimulatedCamera } from '../../../../../dev/cameras';
import { startSimulatedBatteryCamera } from '../../../../../dev/cameras/reolink';
import { createManualClock } from '../../../../../test/support/manualClock';
import { createConnection, probeCamera } from '../connectCamera';

const clock = createManualClock();

async function startHub() {
  const hub = await startSimulatedBatteryCamera({ clock });
  onTestFinished(() => hub.close());
  return hub;
}

/** Starts an ONVIF camera that serves a web page at the path of the Reolink API. */
async function startCameraWithoutApi(options: SimulatedCameraOptions) {
  const requestBodies: string[] = [];
  const camera = await startSimulatedCamera({
    ...options,
    clock,
    handleVendorRequest({ body }) {
      requestBodies.push(body);
      return { contentType: 'text/html', body: '<h1>Welcome</h1>' };
    },
  });
  onTestFinished(() => camera.close());
  return { camera, requestBodies };
}

describe('probeCamera', () => {
  it("sends no Reolink request to another vendor's camera", async () => {
    const { camera, requestBodies } = await startCameraWithoutApi({ manufacturer: 'Other' });

    const { kind } = await probeCamera(createConnection(camera), clock);

    expect(kind).toBe('onvif');
    expect(requestBodies).toEqual([]);
  });

  it('finds the Reolink API at the ONVIF origin', async () => {
    const hub = await startHub();

    expect(await probeCamera(createConnection(hub), clock)).toMatchObject({
      kind: 'reolink',
      connection: { vendorApiUrl: hub.origin },
      description: { model: 'Battery Camera', canUpdateFirmware: true },
    });
  });

  it('finds the Reolink API at a configured port', async () => {
    const hub = await startHub();
    const { camera } = await startCameraWithoutApi({ manufacturer: 'Reolink' });
    const connection = createConnection(camera, { vendorApiUrl: hub.origin });

    expect(await probeCamera(connection, clock)).toMatchObject({ kind: 'reolink', connection });
  });

  it('uses ONVIF, and sends no password, when the Reolink API is absent', async () => {
    const { camera, requestBodies } = await startCameraWithoutApi({ manufacturer: 'Reolink' });

    const { kind } = await probeCamera(createConnection(camera), clock);

    expect(kind).toBe('onvif');
    expect(requestBodies).toEqual([expect.not.stringContaining(camera.password)]);
  });

  it('leaves no session open', async () => {
    const hub = await startHub();

    await probeCamera(createConnection(hub), clock);

    expect(hub.getSessionCount()).toBe(0);
  });

  it('fails as login_refused for a wrong password', async () => {
    const connection = createConnection(await startHub(), { password: 'wrong' });

    await expect(probeCamera(connection, clock)).rejects.toMatchObject({ kind: 'login_refused' });
  });
});
