import { randomBytes } from 'node:crypto';
import type { CameraPreset } from '../cameraDriver';
import { CameraError } from '../cameraError';
import { isStorableToken } from '../cameraText';
import type { Discovery } from './discovery';
import { callPtzOperation } from './ptzService';
import { LARGE_REPLY_OPTIONS, type SoapClient } from './soapClient';
import { ignoreRefusal } from './soapResponse';
import { findElements, findText } from './xml';

/** These Hikvision preset numbers run commands. Number 94 reboots the camera. */
const HIKVISION_COMMAND_SLOTS = [
  { min: 33, max: 44 },
  { min: 92, max: 105 },
];
const GENERATED_NAME = /^TW[\da-f]{8}$/i;

function isCommandSlot({ deviceInformation }: Discovery, token: string): boolean {
  const slot = Number(token);
  return (
    /hikvision/i.test(deviceInformation.manufacturer) &&
    HIKVISION_COMMAND_SLOTS.some(({ min, max }) => slot >= min && slot <= max)
  );
}

/** A stored token can name a command slot after the camera at an address is replaced. */
function assertPositionSlot(discovery: Discovery, token: string): void {
  if (isCommandSlot(discovery, token)) {
    throw new CameraError('preset_missing', 'The preset slot is a command on this camera.');
  }
}

export async function savePreset(
  soap: SoapClient,
  discovery: Discovery,
  token: string | null,
): Promise<string> {
  if (token !== null) assertPositionSlot(discovery, token);
  const response = await callPtzOperation(soap, discovery, 'SetPreset', {
    // Cameras refuse duplicate names, and many mishandle anything but ASCII letters and digits.
    PresetName: `TW${randomBytes(4).toString('hex')}`,
    PresetToken: token ?? undefined,
  });
  const savedToken = findText(response, 'PresetToken') || token;
  if (savedToken === null || !isStorableToken(savedToken)) {
    throw new CameraError('bad_reply', "The camera's reply to SetPreset has no valid PresetToken.");
  }
  if (isCommandSlot(discovery, savedToken)) {
    throw new CameraError(
      'presets_full',
      "The camera's next preset slot is reserved for a command.",
    );
  }
  return savedToken;
}

export async function listPresets(soap: SoapClient, discovery: Discovery): Promise<CameraPreset[]> {
  const response = await ignoreRefusal(
    callPtzOperation(soap, discovery, 'GetPresets', {}, LARGE_REPLY_OPTIONS),
  );
  return findElements(response, 'Preset').map((preset) => ({
    token: preset.attributes.token ?? '',
    hasGeneratedName: GENERATED_NAME.test(findText(preset, 'Name') ?? ''),
  }));
}

export async function goToPreset(
  soap: SoapClient,
  discovery: Discovery,
  token: string,
): Promise<void> {
  assertPositionSlot(discovery, token);
  await callPtzOperation(soap, discovery, 'GotoPreset', { PresetToken: token });
}
