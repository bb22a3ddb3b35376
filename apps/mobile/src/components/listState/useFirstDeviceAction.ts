import ScanLine from 'lucide-react-native/icons/scan-line';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useCanManage, useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { getPlatform } from '../../platform';
import { runInBackground } from '../../services/appLog';
import type { ButtonProps } from '../ui';

/** Returns the next step of an account with no devices: add one, or ask the administrator. */
export function useFirstDeviceAction(): ButtonProps {
  const { t } = useTranslation('listStates');
  const navigation = useAppNavigation();
  const { username, serverUrl } = useSession();
  const canManage = useCanManage();
  const isOffline = useIsOffline();

  function shareRequest() {
    const text = t('request.text', { username, serverUrl });
    runInBackground('Sharing the device request', getPlatform().sharing.shareText(text));
  }

  if (!canManage) return { label: t('request.action'), icon: Send, onPress: shareRequest };
  return {
    label: t('addDevice'),
    icon: ScanLine,
    disabled: isOffline,
    onPress: () => navigation.navigate('AddDevice'),
  };
}
