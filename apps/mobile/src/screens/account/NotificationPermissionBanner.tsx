import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui';
import { usePermission } from '../../hooks/usePermission';

export function NotificationPermissionBanner() {
  const { t } = useTranslation(['notifications', 'common']);
  const { status, requestPermission, openSettings } = usePermission('notifications');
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
          : { label: t('common:openSettings'), onPress: openSettings }
      }
    />
  );
}
