import type { NightMode } from '@tiltwatch/contracts';
import { requireFeature } from '../cameraError';
import type { Discovery } from './discovery';
import type { Setting } from './setting';
import type { SoapClient } from './soapClient';
import { ignoreRefusal } from './soapResponse';
import { createElement, findText, findTexts } from './xml';

/** The filter blocks infrared, so night mode is on when the filter is off. */
const MODES: { nightMode: NightMode; filterMode: string }[] = [
  { nightMode: 'auto', filterMode: 'AUTO' },
  { nightMode: 'on', filterMode: 'OFF' },
  { nightMode: 'off', filterMode: 'ON' },
];

export async function loadNightMode(
  soap: SoapClient,
  { endpoints: { imaging }, videoProfile }: Discovery,
): Promise<Setting<NightMode> | undefined> {
  if (!imaging) return undefined;
  const source = { VideoSourceToken: videoProfile.sourceToken };
  const options = await ignoreRefusal(soap.callOperation(imaging, 'GetOptions', source));
  const filterModes = findTexts(options, 'ImagingOptions/IrCutFilterModes');
  const supportedModes = MODES.filter(({ filterMode }) => filterModes.includes(filterMode));
  if (supportedModes.length < 2) return undefined;

  const settings = await ignoreRefusal(soap.callOperation(imaging, 'GetImagingSettings', source));
  const currentFilterMode = findText(settings, 'ImagingSettings/IrCutFilter');
  const currentMode = MODES.find(({ filterMode }) => filterMode === currentFilterMode);
  if (!currentMode) return undefined;

  return {
    value: currentMode.nightMode,
    async writeValue(value) {
      const { filterMode } = requireFeature(
        supportedModes.find(({ nightMode }) => nightMode === value),
        `night mode "${value}"`,
      );
      await soap.callOperation(imaging, 'SetImagingSettings', {
        ...source,
        ImagingSettings: [createElement('tt:IrCutFilter', filterMode)],
        ForcePersistence: 'true',
      });
    },
  };
}
