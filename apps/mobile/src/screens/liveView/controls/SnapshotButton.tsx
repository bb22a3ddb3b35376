import { useMutation } from '@tanstack/react-query';
import { endpoints } from '@tiltwatch/contracts';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { callApi } from '../../../services/api';
import { showCommandError } from '../showCommandError';
import { ControlButton, type ControlAppearance } from './ControlButton';

interface SnapshotButtonProps extends ControlAppearance {
  deviceId: string;
}

export function SnapshotButton({ deviceId, ...appearance }: SnapshotButtonProps) {
  const { t } = useTranslation('controls');
  const snapshot = useMutation({
    mutationFn: () => callApi(endpoints.takeSnapshot, { params: { deviceId } }),
    onSuccess: () => showToast(t('snapshot.saved'), 'good'),
    onError: showCommandError,
  });

  return (
    <ControlButton
      {...appearance}
      icon={Camera}
      label={t('snapshot.label')}
      loading={snapshot.isPending}
      onPress={() => snapshot.mutate()}
    />
  );
}
