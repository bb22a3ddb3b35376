import type { Device } from '@tiltwatch/contracts';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatDateTime } from '../../utils/formatTime';
import { AppText, Pill } from '../ui';

interface ConnectionStatusProps {
  device: Device;
}

/** The status pill, followed by `lastSeenAt` for an offline device. The parent lays them out. */
export function ConnectionStatus({ device }: ConnectionStatusProps) {
  const { t } = useTranslation('devices');
  const isAppOffline = useIsOffline();

  if (!device.online)
    return (
      <>
        <Pill dot tone="danger" label={t('connection.offline')} />
        <AppText variant="caption" tone="secondary">
          {t('connection.lastSeen', { time: formatDateTime(device.lastSeenAt) })}
        </AppText>
      </>
    );
  if (isAppOffline) return <Pill dot label={t('connection.wasOnline')} />;
  if (device.asleep) return <Pill icon={Moon} tone="primary" label={t('connection.asleep')} />;
  return <Pill dot tone="good" label={t('connection.online')} />;
}
