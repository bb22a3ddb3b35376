import BellOff from 'lucide-react-native/icons/bell-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useIsOffline } from '../hooks/useIsOffline';
import { feedStore } from '../services/eventFeed';
import { Banner } from './ui';

/** Says when the app is offline, or when the server answers but its event feed does not. */
export function ConnectionBanner() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isFeedDown = useStore(feedStore, (state) => state.isDown);

  if (isOffline)
    return (
      <Banner
        tone="warning"
        icon={WifiOff}
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  if (isFeedDown)
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title={t('feedDown.title')}
        message={t('feedDown.message')}
      />
    );
  return null;
}
