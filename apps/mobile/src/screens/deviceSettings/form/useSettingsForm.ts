import { useMutation } from '@tanstack/react-query';
import { endpoints, SLEEP_IDLE_SEC, type Device, type DeviceSettings } from '@tiltwatch/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showToast } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useCanManage } from '../../../hooks/useSession';
import { i18n } from '../../../i18n';
import { callApi } from '../../../services/api';
import { storeDevice } from '../../../services/deviceList';
import { updateQueryData } from '../../../services/queryCache';
import { getNameError } from '../../../utils/nameError';
import { getSettingsOptions } from '../settingsQueries';
import {
  buildFormValues,
  buildRequestBodies,
  omitUnchangedEdits,
  parseIdleTimeout,
  type FormEdits,
} from './settingsDraft';

// The server writes each setting to the camera with several requests.
const SAVE_TIMEOUT_MS = 45_000;

async function saveEdits(deviceId: string, edits: FormEdits): Promise<void> {
  const { renameBody, settingsBody } = buildRequestBodies(edits);
  const params = { deviceId };
  if (settingsBody) {
    const settings = await callApi(endpoints.updateDeviceSettings, {
      params,
      body: settingsBody,
      timeoutMs: SAVE_TIMEOUT_MS,
    });
    updateQueryData(getSettingsOptions(deviceId).queryKey, () => settings);
  }
  if (renameBody) storeDevice(await callApi(endpoints.renameDevice, { params, body: renameBody }));
}

function validateEdits({ name, sleepIdleText }: FormEdits) {
  const isIdleInvalid =
    sleepIdleText !== undefined && parseIdleTimeout(sleepIdleText) === undefined;
  return {
    name: name === undefined ? null : getNameError(name),
    sleepIdleText: isIdleInvalid
      ? i18n.t('sleep.idleError', { ns: 'settings', ...SLEEP_IDLE_SEC })
      : null,
  };
}

/** Edits overlay the saved values, so neither a refetch nor a failed save loses them. */
export function useSettingsForm(device: Device, settings: DeviceSettings | undefined) {
  const { t } = useTranslation('settings');
  const canManage = useCanManage();
  const isOffline = useIsOffline();
  const [edits, setEdits] = useState<FormEdits>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const savedValues = buildFormValues(device.name, settings);
  const changes = omitUnchangedEdits(edits, savedValues);

  const save = useMutation({
    mutationFn: (submittedEdits: FormEdits) => saveEdits(device.id, submittedEdits),
    onSuccess(_result, submittedEdits) {
      // Edits made during the request remain unsaved.
      setEdits((currentEdits) => omitUnchangedEdits(currentEdits, submittedEdits));
      showToast(t('saved'), 'good');
    },
  });

  return {
    values: { ...savedValues, ...edits },
    errors: validateEdits(showsErrors ? changes : {}),
    isReadOnly: !canManage || isOffline || !device.online,
    isDirty: Object.keys(changes).length > 0,
    isSaving: save.isPending,
    saveError: save.error,
    editValues(newEdits: FormEdits): void {
      setEdits((currentEdits) => {
        const allEdits = { ...currentEdits, ...newEdits };
        // During a save, `savedValues` is about to change, so an edit that equals it still counts.
        return save.isPending ? allEdits : omitUnchangedEdits(allEdits, savedValues);
      });
      if (save.isError) save.reset();
    },
    discardEdits(): void {
      setEdits({});
      setShowsErrors(false);
    },
    submitEdits(): void {
      const hasErrors = Object.values(validateEdits(changes)).some(Boolean);
      setShowsErrors(hasErrors);
      if (hasErrors) return;
      Keyboard.dismiss();
      save.mutate(changes);
    },
  };
}

export type SettingsForm = ReturnType<typeof useSettingsForm>;
