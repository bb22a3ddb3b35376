import BellOff from 'lucide-react-native/icons/bell-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useIsOffline } from '../hooks/useIsOffline';
import { feedStore } from '../services/eventFeed';
import { Banner } from './ui';

interface ConnectionBannerProps {
  /** Shows the title alone. */
  compact?: boolean;
}

/** Says when the app is offline, or when the server answers but its event feed does not. */
export function ConnectionBanner({ compact }: ConnectionBannerProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isFeedDown = useStore(feedStore, (state) => state.isDown);

  if (isOffline)
    return (
      <Banner
        tone="warning"
        icon={WifiOff}
        title={t('offline.title')}
        message={compact ? undefined : t('offline.message')}
      />
    );
  if (isFeedDown)
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title={t('feedDown.title')}
        message={compact ? undefined : t('feedDown.message')}
      />
    );
  return null;
}
