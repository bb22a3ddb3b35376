import { endpoints } from '@tiltwatch/contracts';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { usePresetCommand } from './usePresetCommand';
import type { PresetControls } from './usePresets';

export function useSaveHome(
  { deviceId, closeSheet }: PresetControls,
  onError?: (error: unknown) => void,
) {
  const { t } = useTranslation('presets');
  const { mutate, isPending, error } = usePresetCommand(deviceId, endpoints.createPreset);

  function confirmSaved(): void {
    closeSheet();
    showToast(t('home.saved'), 'good');
  }

  function saveHome(): void {
    const body = { kind: 'home', name: t('home.name') } as const;
    mutate({ params: { deviceId }, body }, { onSuccess: confirmSaved, onError });
  }

  return { saveHome, isPending, error };
}
