import { AddPointSheet } from './AddPointSheet';
import { EditPointSheet } from './EditPointSheet';
import { SaveHomeSheet } from './SaveHomeSheet';
import type { PresetControls } from './usePresets';

export function PresetSheets({ controls }: { controls: PresetControls }) {
  const { sheet, presets, closeSheet } = controls;

  switch (sheet?.kind) {
    case 'saveHome':
      return <SaveHomeSheet controls={controls} />;
    case 'addPoint':
      return <AddPointSheet controls={controls} />;
    case 'editPoint': {
      const point = presets?.find(({ id }) => id === sheet.presetId);
      return point ? <EditPointSheet point={point} onClose={closeSheet} /> : null;
    }
    default:
      return null;
  }
}
