import { formatPairingCode, LIMITS, nameSchema, timeZoneSchema } from '@tiltwatch/contracts';
import type { CameraConnection } from '../cameras/cameraDriver';
import { createConnection, type ProbedCamera } from '../cameras/connectCamera';
import {
  decryptConnection,
  encryptConnection,
  insertDevice,
  listDeviceRecords,
  updateDevice,
  type DeviceChange,
  type DeviceRecord,
} from '../devices/deviceQueries';
import type { AdminContext, CommandResult } from './adminContext';
import { AdminError } from './adminError';
import { parseArgument, requireDevice } from './arguments';
import {
  parseConnectionOptions,
  verifyConnection,
  type ConnectionOptions,
} from './deviceConnection';
import { convertDeviceToJson } from './deviceListing';
import { renderTerminalQrCode } from './label';
import { readPassword } from './terminal';

interface AddOptions extends ConnectionOptions {
  username: string;
  name?: string;
  allowSameSerial?: boolean;
}

interface SetOptions extends ConnectionOptions {
  name?: string;
  password?: boolean;
  timeZone?: string;
  recording?: boolean;
}

function assertNewAddress(devices: DeviceRecord[], { url, channel }: CameraConnection): void {
  const existing = devices.find((device) => device.url === url && device.channel === channel);
  if (existing)
    throw new AdminError(
      'already_exists',
      `That camera is already added, as "${existing.name}" (${existing.id}).`,
    );
}

/** One camera can answer under a host name and under an IP address. */
function assertNewSerialNumber(
  devices: DeviceRecord[],
  { connection, description }: ProbedCamera,
): void {
  const { serialNumber, model } = description;
  const existing = devices.find(
    (device) =>
      device.channel === connection.channel &&
      device.description.serialNumber === serialNumber &&
      device.description.model === model,
  );
  if (!existing || serialNumber === '') return;
  throw new AdminError(
    'already_exists',
    `A camera with this serial number is already added, as "${existing.name}" (${existing.id}). If this is another camera, give --allow-same-serial.`,
  );
}

export async function addDevice(
  context: AdminContext,
  url: string,
  options: AddOptions,
): Promise<CommandResult> {
  const { database, secrets, terminal } = context;
  const givenName =
    options.name === undefined ? undefined : parseArgument('--name', nameSchema, options.name);
  const connection = createConnection(
    { url, username: options.username, password: '' },
    parseConnectionOptions({ ...options, url }),
  );
  const devices = await listDeviceRecords(database);
  assertNewAddress(devices, connection);

  const camera = await verifyConnection(context, {
    ...connection,
    password: await readPassword(terminal, 'Camera password:'),
  });
  if (!options.allowSameSerial) assertNewSerialNumber(devices, camera);
  const { model, capabilities, relayTokens } = camera.description;
  const name =
    givenName ?? nameSchema.safeParse(model.slice(0, LIMITS.maxNameLength)).data ?? 'Camera';
  const device = await insertDevice(database, secrets, { name, ...camera });
  if (!device) throw new AdminError('already_exists', 'That camera is already added.');

  const lines = [
    `Added "${name}" (${model}).`,
    `Id:            ${device.id}`,
    `Capabilities:  ${capabilities.join(', ') || 'none'}`,
    `Relays:        ${relayTokens.join(', ') || 'none'}`,
    `Pairing code:  ${formatPairingCode(device.pairingCode)}`,
    await renderTerminalQrCode(device.pairingCode),
    `A manager can scan this code in the app. Or run: device assign ${device.id} NAME`,
  ];
  return { json: { ...device, capabilities }, text: lines.join('\n') };
}

async function buildConnectionChange(
  context: AdminContext,
  device: DeviceRecord,
  options: SetOptions,
): Promise<DeviceChange> {
  const change = parseConnectionOptions(options);
  if (options.password || change.username !== undefined)
    change.password = await readPassword(context.terminal, 'Camera password:');
  if (Object.keys(change).length === 0) return {};

  // The vendor API of the old address does not belong to the new one.
  if (change.url !== undefined) change.vendorApiUrl ??= null;
  const connection = { ...decryptConnection(device, context.secrets), ...change };
  assertNewAddress(
    (await listDeviceRecords(context.database)).filter(({ id }) => id !== device.id),
    connection,
  );
  const camera = await verifyConnection(context, connection);
  return {
    ...encryptConnection(camera.connection, context.secrets),
    driverKind: camera.kind,
    description: camera.description,
  };
}

export async function changeDevice(
  context: AdminContext,
  reference: string,
  options: SetOptions,
): Promise<CommandResult> {
  const { name, timeZone, recording } = options;
  if (Object.keys(options).length === 0)
    throw new AdminError('invalid_input', 'Give at least one option. See: device set --help');
  if (recording && !context.settings.mediaMtx)
    throw new AdminError('failed', 'Recording needs MediaMTX, and MEDIAMTX_PASSWORD is not set.');

  const device = await requireDevice(context, reference);
  await updateDevice(context.database, device.id, {
    name: name === undefined ? undefined : parseArgument('--name', nameSchema, name),
    timeZone:
      timeZone === undefined ? undefined : parseArgument('--time-zone', timeZoneSchema, timeZone),
    recordingEnabled: recording,
    ...(await buildConnectionChange(context, device, options)),
  });

  const json = convertDeviceToJson(await requireDevice(context, device.id));
  return {
    json,
    text: `Changed "${json.name}". Capabilities: ${json.capabilities.join(', ') || 'none'}`,
  };
}
