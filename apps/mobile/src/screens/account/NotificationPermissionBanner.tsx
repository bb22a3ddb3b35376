import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../components/ui';
import { getPlatform } from '../../platform';
import {
  notificationPermissionStore,
  requestNotificationPermission,
} from '../../services/alarms/notificationPermission';
import { runInBackground } from '../../services/appLog';

function requestPermission(): void {
  runInBackground('Requesting the notification permission', requestNotificationPermission());
}

function openSettings(): void {
  runInBackground('Opening Settings', getPlatform().permissions.openSettings());
}

export function NotificationPermissionBanner() {
  const { t } = useTranslation('notifications');
  const { status } = useStore(notificationPermissionStore);
  if (status === null || status === 'granted') return null;
  const canRequest = status === 'undetermined';

  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('permission.title')}
      message={t(canRequest ? 'permission.undeterminedMessage' : 'permission.deniedMessage')}
      action={
        canRequest
          ? { label: t('permission.allow'), onPress: requestPermission }
          : { label: t('permission.openSettings'), onPress: openSettings }
      }
    />
  );
}
