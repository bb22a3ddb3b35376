import type { CameraState } from '../cameraState';
import type { SimulatedPreset } from '../types';
import { requirePtzProfile } from './profiles';
import { requireReadyMotor } from './ptz';
import type { Operations } from './services';
import { createActionFault, createArgumentFault, escapeXml, renderFields } from './soap';

const REBOOT_SLOT_NUMBER = 94;

interface Slot {
  /** One-based. */
  number: number;
  token: string;
  isCommand: boolean;
  preset: SimulatedPreset | undefined;
}

function formatToken(camera: CameraState, slotNumber: number): string {
  switch (camera.config.quirks.presetTokenFormat) {
    case 'padded':
      return String(slotNumber).padStart(3, '0');
    case 'zeroBased':
      return String(slotNumber - 1);
    case 'decimal':
      return `${slotNumber}.10`;
    case 'uuid':
      return `7f3c9a52-1e4b-4d86-a0c7-${String(slotNumber).padStart(12, '0')}`;
    default:
      return String(slotNumber);
  }
}

function listSlots(camera: CameraState): Slot[] {
  const { features, quirks } = camera.config;
  return Array.from({ length: features.maximumPresets }, (_, index) => {
    const number = index + 1;
    const token = formatToken(camera, number);
    const isInCommandRange = (number >= 33 && number <= 44) || (number >= 92 && number <= 105);
    return {
      number,
      token,
      isCommand: isInCommandRange && quirks.hasCommandPresets === true,
      preset: camera.stored.presets.find((preset) => preset.token === token),
    };
  });
}

function isSlotUsed(slot: Slot): boolean {
  return slot.isCommand || slot.preset !== undefined;
}

function requireUsedSlot(camera: CameraState, presetToken: string | undefined): Slot {
  const slot = listSlots(camera).find(({ token }) => token === presetToken);
  if (slot && isSlotUsed(slot)) return slot;
  throw createArgumentFault('NoToken', 'The requested preset token does not exist');
}

function requireFreeSlot(camera: CameraState): Slot {
  const freeSlot = listSlots(camera).find((slot) => !isSlotUsed(slot));
  if (!freeSlot) throw createActionFault('TooManyPresets', 'Maximum number of presets reached');
  return freeSlot;
}

function renderSlot({ number, token, preset }: Slot): string {
  const name = escapeXml(preset?.name ?? `Preset ${number}`);
  return `<tptz:Preset token="${token}"><tt:Name>${name}</tt:Name></tptz:Preset>`;
}

export const presetOperations: Operations = {
  GetPresets(call) {
    requirePtzProfile(call);
    return listSlots(call.camera)
      .filter((slot) => isSlotUsed(slot) || call.camera.config.quirks.listsEmptyPresetSlots)
      .map(renderSlot)
      .join('');
  },

  SetPreset(call) {
    requireReadyMotor(call);
    const { camera, parameters } = call;
    const { quirks } = camera.config;
    if (quirks.refusesSetPresetWhileMoving && camera.motor.isMoving()) {
      throw createActionFault('MovingPTZ', 'Preset cannot be set while the PTZ unit is moving');
    }

    const requestedToken = parameters.readText('PresetToken');
    const { token, number, preset } =
      requestedToken === undefined
        ? requireFreeSlot(camera)
        : requireUsedSlot(camera, requestedToken);
    const givenName = quirks.ignoresPresetNames ? undefined : parameters.readText('PresetName');
    const name = givenName ?? preset?.name ?? `Preset${number}`;
    if (quirks.refusesSpecialPresetNames && !/^[\w-]+$/.test(name)) {
      throw createArgumentFault('InvalidPresetName', 'The preset name has invalid characters');
    }
    const otherPresets = camera.stored.presets.filter((other) => other !== preset);
    if (otherPresets.some((other) => other.name === name)) {
      throw createArgumentFault('PresetExist', 'The name already exists for another preset');
    }

    const position = camera.motor.getPosition();
    camera.updateStoredState({ presets: [...otherPresets, { token, name, position }] });
    return renderFields('tptz', { PresetToken: token });
  },

  GotoPreset(call) {
    requireReadyMotor(call);
    const { camera, parameters } = call;
    const slot = requireUsedSlot(camera, parameters.readText('PresetToken'));
    if (slot.isCommand && slot.number === REBOOT_SLOT_NUMBER) camera.scheduleReboot();
    if (!slot.isCommand && slot.preset) camera.motor.goToPosition(slot.preset.position);
  },

  RemovePreset(call) {
    requirePtzProfile(call);
    const { camera, parameters } = call;
    const { token } = requireUsedSlot(camera, parameters.readText('PresetToken'));
    if (camera.config.quirks.removePresetRemovesAll) camera.updateStoredState({ presets: [] });
    else camera.removePreset(token);
  },
};
