import { endpoints, PATROL, type Preset } from '@tiltwatch/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { PointFormSheet, type PointValues } from './PointFormSheet';
import { suggestPointName } from './presetList';
import { usePresetCommand } from './usePresetCommand';
import type { PresetControls } from './usePresets';

export function AddPointSheet({ controls }: { controls: PresetControls }) {
  const { t } = useTranslation('presets');
  const { deviceId, presets = [], closeSheet } = controls;
  const { mutate, isPending, error } = usePresetCommand(deviceId, endpoints.createPreset);
  const [suggestedName] = useState(() =>
    suggestPointName(presets, (number) => t('point.suggestedName', { number })),
  );

  function confirmAdded({ name }: Preset): void {
    closeSheet();
    showToast(t('form.added', { name }), 'good');
  }

  function addPoint(values: PointValues): void {
    const body = { kind: 'patrol', ...values } as const;
    mutate({ params: { deviceId }, body }, { onSuccess: confirmAdded });
  }

  return (
    <PointFormSheet
      title={t('form.addTitle')}
      defaultValues={{ name: suggestedName, dwellSec: PATROL.defaultDwellSec }}
      isSaving={isPending}
      saveError={error}
      onSave={addPoint}
      onClose={closeSheet}
    />
  );
}
