import { requireToken, VIDEO_SOURCE_TOKEN } from './profiles';
import type { Operations } from './services';
import { createArgumentFault, renderFields } from './soap';

/** The filter blocks infrared light, so it is off in night mode. */
const FILTER_MODES = [
  { filterMode: 'ON', nightMode: 'off' },
  { filterMode: 'OFF', nightMode: 'on' },
  { filterMode: 'AUTO', nightMode: 'auto' },
] as const;

export const imagingOperations: Operations = {
  GetImagingSettings(call) {
    requireToken(call, 'VideoSourceToken', VIDEO_SOURCE_TOKEN);
    const { config, stored } = call.camera;
    const mode = FILTER_MODES.find(({ nightMode }) => nightMode === stored.settings.nightMode);
    return renderFields('timg', {
      ImagingSettings: renderFields('tt', {
        Brightness: 50,
        IrCutFilter: config.features.nightMode ? mode?.filterMode : undefined,
      }),
    });
  },

  GetOptions(call) {
    requireToken(call, 'VideoSourceToken', VIDEO_SOURCE_TOKEN);
    const modes = FILTER_MODES.map(({ filterMode }) =>
      renderFields('tt', { IrCutFilterModes: filterMode }),
    );
    return renderFields('timg', {
      ImagingOptions: call.camera.config.features.nightMode ? modes.join('') : '',
    });
  },

  SetImagingSettings(call) {
    requireToken(call, 'VideoSourceToken', VIDEO_SOURCE_TOKEN);
    const requestedMode = call.parameters.readText('ImagingSettings/IrCutFilter');
    if (requestedMode === undefined) return;
    const mode = FILTER_MODES.find(({ filterMode }) => filterMode === requestedMode);
    if (!mode || !call.camera.config.features.nightMode) {
      throw createArgumentFault('SettingsInvalid', `IrCutFilter cannot be ${requestedMode}`);
    }
    call.camera.updateSettings({ nightMode: mode.nightMode });
  },
};
