import { useMutation } from '@tanstack/react-query';
import type { Device } from '@tiltwatch/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ConfirmSheet, useAnnouncement } from '../../components/ui';
import { useIsOffline } from '../../hooks/useIsOffline';
import { describeError } from '../../services/requestError';
import { DELETE_DEVICES_MUTATION_KEY, deleteDevices, type DeletionFailure } from './deleteDevices';

const MAX_LISTED_NAMES = 8;

function DeviceNames({ devices }: { devices: Device[] }) {
  const { t } = useTranslation('devices');
  const names = devices.slice(0, MAX_LISTED_NAMES).map(({ name }) => name);
  const unlistedCount = devices.length - names.length;
  const lines = unlistedCount > 0 ? [...names, t('delete.unlisted', { unlistedCount })] : names;

  return <AppText variant="bodyStrong">{lines.join('\n')}</AppText>;
}

function FailureList({ failures }: { failures: DeletionFailure[] }) {
  const { t } = useTranslation('devices');
  useAnnouncement(t('delete.failedTitle', { count: failures.length }));

  return failures.map(({ device, error }) => (
    <View key={device.id} accessible>
      <AppText variant="bodyStrong">{device.name}</AppText>
      <AppText variant="caption" tone="danger">
        {describeError(error)}
      </AppText>
    </View>
  ));
}

interface DeleteDevicesSheetProps {
  devices: Device[];
  onAllDeleted: () => void;
  onClose: () => void;
}

/** Confirms a bulk deletion, then lists each device that failed and offers a retry. */
export function DeleteDevicesSheet({ devices, onAllDeleted, onClose }: DeleteDevicesSheetProps) {
  const { t } = useTranslation(['devices', 'ui']);
  const isOffline = useIsOffline();
  const [failures, setFailures] = useState<DeletionFailure[]>([]);
  const { mutate, isPending } = useMutation({
    mutationKey: DELETE_DEVICES_MUTATION_KEY,
    mutationFn: deleteDevices,
    onSuccess(newFailures) {
      setFailures(newFailures);
      if (newFailures.length > 0) return;
      onAllDeleted();
      onClose();
    },
  });
  const sheetProps = { visible: true, pending: isPending, confirmDisabled: isOffline, onClose };

  if (failures.length > 0)
    return (
      <ConfirmSheet
        {...sheetProps}
        title={t('delete.failedTitle', { count: failures.length })}
        message={t('delete.failedMessage', {
          deletedCount: devices.length - failures.length,
          deviceCount: devices.length,
        })}
        confirmLabel={t('ui:retry')}
        onConfirm={() => mutate(failures.map(({ device }) => device))}
      >
        <FailureList failures={failures} />
      </ConfirmSheet>
    );

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('delete.title', { count: devices.length, name: devices[0]?.name })}
      message={t('delete.message', { count: devices.length })}
      confirmLabel={t('delete.confirm')}
      onConfirm={() => mutate(devices)}
    >
      {devices.length > 1 && <DeviceNames devices={devices} />}
    </ConfirmSheet>
  );
}
