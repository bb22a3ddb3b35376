import { useMutation } from '@tanstack/react-query';
import { endpoints, type Device, type JobKind } from '@tiltwatch/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ui';
import { getJobsOptions } from '../../../hooks/useDeviceJobs';
import { callApi } from '../../../services/api';
import { queryClient } from '../../../services/queryCache';
import { describeError } from '../../../services/requestError';

const JOB_ENDPOINTS = {
  firmware: endpoints.updateFirmware,
  format: endpoints.formatSdCard,
  reboot: endpoints.rebootDevice,
};

interface StartJobSheetProps {
  device: Device;
  kind: JobKind;
  confirmDisabled?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms a job and starts it. A refusal stays in the sheet. */
export function StartJobSheet({ device, kind, ...sheetProps }: StartJobSheetProps) {
  const { t } = useTranslation('maintenance');
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => callApi(JOB_ENDPOINTS[kind], { params: { deviceId: device.id } }),
    onSuccess: sheetProps.onClose,
    // A request that failed may still have started the job.
    onSettled: () => void queryClient.invalidateQueries(getJobsOptions(device.id)),
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      visible
      title={t(`confirm.${kind}.title`, { name: device.name })}
      message={t(`confirm.${kind}.message`)}
      confirmLabel={t(`confirm.${kind}.action`)}
      confirmVariant={kind === 'format' ? 'danger' : 'primary'}
      pending={isPending}
      error={error && describeError(error)}
      onConfirm={mutate}
    />
  );
}
