import { useQuery } from '@tanstack/react-query';
import { endpoints, PATROL, type Preset } from '@tiltwatch/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { callApi } from '../../../services/api';
import { queryClient } from '../../../services/queryCache';
import { getPresetsOptions } from '../../../services/steering/steeringQueries';
import { showCommandError } from '../showCommandError';
import { findUsableHome, listPatrolPoints } from './presetList';

type PresetSheet = { kind: 'saveHome' | 'addPoint' } | { kind: 'editPoint'; presetId: string };

export type PresetControls = ReturnType<typeof usePresets>;

/** The screen holds this state, so that an open sheet survives a change of layout. */
export function usePresets(deviceId: string, enabled: boolean) {
  const { t } = useTranslation('errors');
  const [sheet, setSheet] = useState<PresetSheet | null>(null);
  const { data, error, refetch } = useQuery({ ...getPresetsOptions(deviceId), enabled });
  const presets = data?.items;

  function goToPreset({ id: presetId }: Preset): void {
    callApi(endpoints.goToPreset, { params: { deviceId, presetId } }).catch(showCommandError);
  }

  function runWithPresets(action: (loadedPresets: Preset[]) => void): void {
    queryClient
      .ensureQueryData(getPresetsOptions(deviceId))
      .then(({ items }) => action(items), showCommandError);
  }

  function goHome(): void {
    runWithPresets((loadedPresets) => {
      const home = findUsableHome(loadedPresets);
      if (home) goToPreset(home);
      else setSheet({ kind: 'saveHome' });
    });
  }

  function startAddingPoint(): void {
    runWithPresets((loadedPresets) => {
      const isFull = listPatrolPoints(loadedPresets).length >= PATROL.maxPointCount;
      if (isFull) showToast(t('preset_limit_reached'), 'warning');
      else setSheet({ kind: 'addPoint' });
    });
  }

  return {
    deviceId,
    /** Undefined until loaded. */
    presets,
    loadError: error,
    reloadPresets: () => void refetch(),
    sheet,
    openSheet: (nextSheet: PresetSheet) => setSheet(nextSheet),
    closeSheet: () => setSheet(null),
    goToPreset,
    goHome,
    startAddingPoint,
  };
}
