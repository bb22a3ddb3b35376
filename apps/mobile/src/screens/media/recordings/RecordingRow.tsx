import type { Recording } from '@tiltwatch/contracts';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useAppNavigation } from '../../../navigation/routes';
import { formatTime } from '../../../utils/formatTime';
import { useDeviceName } from '../useDeviceName';
import { formatDuration } from './formatDuration';

interface RecordingRowProps {
  recording: Recording;
}

export const RecordingRow = memo(function RecordingRow({ recording }: RecordingRowProps) {
  const { t } = useTranslation('media');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const deviceName = useDeviceName(recording.deviceId);
  const time = formatTime(recording.startAt, { withSeconds: true });
  const duration = formatDuration(recording.durationSec);

  return (
    <Row
      icon={Play}
      title={time}
      subtitle={deviceName}
      value={duration}
      aria-label={t('recordings.rowLabel', { time, deviceName, duration })}
      disabled={isOffline}
      onPress={() => navigation.navigate('RecordingPlayer', { recording })}
    />
  );
});
