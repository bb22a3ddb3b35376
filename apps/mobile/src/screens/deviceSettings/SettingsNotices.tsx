import type { Device } from '@tiltwatch/contracts';
import Lock from 'lucide-react-native/icons/lock';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui';
import { useCanManage } from '../../hooks/useSession';
import { formatDateTime } from '../../utils/formatTime';

interface SettingsNoticesProps {
  device: Device;
  isNewDevice: boolean;
}

export function SettingsNotices({ device, isNewDevice }: SettingsNoticesProps) {
  const { t } = useTranslation('settings');
  const canManage = useCanManage();

  return (
    <>
      {isNewDevice && (
        <Banner
          tone="good"
          title={t('added.title', { name: device.name })}
          message={t('added.message')}
        />
      )}
      {!device.online && (
        <Banner
          tone="warning"
          icon={VideoOff}
          title={t('deviceOffline.title')}
          message={t('deviceOffline.message', { time: formatDateTime(device.lastSeenAt) })}
        />
      )}
      {!canManage && (
        <Banner icon={Lock} title={t('readOnly.title')} message={t('readOnly.message')} />
      )}
    </>
  );
}
