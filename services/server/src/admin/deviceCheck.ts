import { once } from 'node:events';
import { connect } from 'node:net';
import { urlToHttpOptions } from 'node:url';
import { hasCapability, SNAPSHOT_CAPABILITY } from '@tiltwatch/contracts';
import type { CameraDescription, CameraDriver } from '../cameras/cameraDriver';
import { isCameraError } from '../cameras/cameraError';
import { createCameraDriver } from '../cameras/connectCamera';
import { toCameraError } from '../cameras/networkError';
import { decryptConnection, updateDevice } from '../devices/deviceQueries';
import type { AdminContext, CommandResult } from './adminContext';
import { requireDevice } from './arguments';
import { formatTable } from './terminal';

const DEFAULT_RTSP_PORT = 554;
const CONNECT_TIMEOUT_MS = 5000;

/** Returns what it found, or throws a `CameraError`. No check moves the camera. */
type Check = (driver: CameraDriver) => Promise<string>;

const checkStream: Check = async (driver) => {
  const url = new URL(await driver.getStreamUrl());
  const socket = connect(
    Number(url.port || DEFAULT_RTSP_PORT),
    String(urlToHttpOptions(url).hostname),
  );
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
    return `${url.host} accepts connections`;
  } catch (error) {
    throw toCameraError(error, url.host);
  } finally {
    socket.destroy();
  }
};

const checkSnapshot: Check = async (driver) => `${(await driver.takeSnapshot()).length} bytes`;

const checkPtz: Check = async (driver) =>
  (await driver.getPtzStatus()).position ? 'reports its position' : 'reports no position';

const checkEvents: Check = async (driver) => {
  const subscription = await driver.subscribeToEvents();
  await subscription.close();
  return 'accepts a subscription';
};

function selectChecks(description: CameraDescription): Record<string, Check> {
  return {
    'RTSP port': checkStream,
    ...(hasCapability(description, SNAPSHOT_CAPABILITY) && { Snapshot: checkSnapshot }),
    ...(hasCapability(description, 'ptz') && { PTZ: checkPtz }),
    ...(description.alarmTypes.length > 0 && { Alarms: checkEvents }),
  };
}

async function runCheck(driver: CameraDriver, name: string, check: Check) {
  try {
    return { name, passed: true, detail: await check(driver) };
  } catch (error) {
    if (!isCameraError(error)) throw error;
    return { name, passed: false, detail: error.message };
  }
}

/** Also stores what the camera now supports. */
export async function checkDevice(
  context: AdminContext,
  reference: string,
): Promise<CommandResult> {
  const device = await requireDevice(context, reference);
  const driver = createCameraDriver(
    device.driverKind,
    decryptConnection(device, context.secrets),
    context.clock,
  );
  try {
    const description = await driver.describeCamera();
    await updateDevice(context.database, device.id, { description });
    const { model, firmwareVersion, capabilities } = description;
    const checks = [
      { name: 'Login', passed: true, detail: `${model}, firmware ${firmwareVersion}` },
    ];
    for (const [name, check] of Object.entries(selectChecks(description)))
      checks.push(await runCheck(driver, name, check));

    const rows = checks.map(({ name, passed, detail }) => [name, passed ? 'ok' : 'FAILED', detail]);
    return {
      json: { id: device.id, capabilities, checks },
      text: `${formatTable(['Check', 'Result', 'Detail'], rows)}\nCapabilities: ${capabilities.join(', ') || 'none'}`,
      hasFailed: checks.some(({ passed }) => !passed),
    };
  } finally {
    await driver.close();
  }
}
