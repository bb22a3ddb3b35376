import { ApiError } from './apiError';
import { ACKNOWLEDGEMENT, type CommandHandlers, type Hub } from './hub';

export function createFirmwareCommands({ camera, state, clock }: Hub): CommandHandlers {
  let downloadStartMs: number | null = null;

  function findUpdateVersion() {
    const version = state.availableFirmwareVersion;
    return version === camera.getFirmwareVersion() ? null : version;
  }

  function finishDownload(version: string) {
    downloadStartMs = null;
    if (state.firmwareFailure === 'download') return;
    if (state.firmwareFailure !== 'install') camera.setFirmwareVersion(version);
    camera.reboot();
  }

  return {
    CheckFirmware: () => ({ newFirmware: findUpdateVersion() ?? 0 }),
    UpgradeOnline() {
      const version = findUpdateVersion();
      if (version === null) throw new ApiError('same version');
      if (downloadStartMs !== null) throw new ApiError('busy');
      downloadStartMs = clock.now();
      clock.setTimeout(() => finishDownload(version), state.firmwareDownloadMs);
      return ACKNOWLEDGEMENT;
    },
    UpgradeStatus() {
      if (downloadStartMs === null) throw new ApiError('get upgrade status failed');
      const fraction = (clock.now() - downloadStartMs) / Math.max(state.firmwareDownloadMs, 1);
      return { Status: { Persent: Math.min(Math.floor(fraction * 100), 100), code: 0 } };
    },
  };
}
