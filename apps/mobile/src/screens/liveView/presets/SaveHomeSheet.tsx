import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ui';
import { describeError } from '../../../services/requestError';
import { findUsableHome } from './presetList';
import type { PresetControls } from './usePresets';
import { useSaveHome } from './useSaveHome';

const TEXT_KEYS = {
  missing: { title: 'home.offerTitle', message: 'home.offerMessage', confirm: 'home.save' },
  lost: { title: 'home.lostTitle', message: 'home.offerMessage', confirm: 'home.save' },
  saved: { title: 'home.replaceTitle', message: 'home.replaceMessage', confirm: 'home.replace' },
} as const;

function getHomeState({ presets = [] }: PresetControls): keyof typeof TEXT_KEYS {
  if (findUsableHome(presets)) return 'saved';
  return presets.some((preset) => preset.kind === 'home') ? 'lost' : 'missing';
}

export function SaveHomeSheet({ controls }: { controls: PresetControls }) {
  const { t } = useTranslation('presets');
  const { saveHome, isPending, error } = useSaveHome(controls);
  // Read once, so that the question does not change as the save completes.
  const [textKeys] = useState(TEXT_KEYS[getHomeState(controls)]);

  return (
    <ConfirmSheet
      visible
      title={t(textKeys.title)}
      message={t(textKeys.message)}
      confirmLabel={t(textKeys.confirm)}
      confirmVariant="primary"
      pending={isPending}
      error={error && describeError(error)}
      onConfirm={saveHome}
      onClose={controls.closeSheet}
    />
  );
}
