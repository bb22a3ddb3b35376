import { pictureAspectRatio, radius, sizes } from '@tiltwatch/design-tokens';
import BellOff from 'lucide-react-native/icons/bell-off';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { EmptyCard, Skeleton, SkeletonGroup } from '../../components/ui';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppNavigation } from '../../navigation/routes';
import { describeError, hasErrorCode } from '../../services/requestError';

interface AlarmPlaceholderProps {
  error: Error | null;
  onRetry: () => void;
}

/** Alarm Detail without an alarm: deleted, offline, failed or loading. */
export function AlarmPlaceholder({ error, onRetry }: AlarmPlaceholderProps) {
  const { t } = useTranslation(['alarms', 'ui']);
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();

  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyCard
        icon={BellOff}
        tone="neutral"
        title={t('detail.goneTitle')}
        message={t('detail.goneMessage')}
        action={{
          label: t('detail.goneAction'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Alarms' }),
        }}
      />
    );
  }
  if (isOffline) {
    return (
      <EmptyCard
        icon={CloudOff}
        tone="neutral"
        title={t('detail.offlineTitle')}
        message={t('detail.offlineMessage')}
      />
    );
  }
  if (error) {
    return (
      <EmptyCard
        icon={CloudAlert}
        tone="danger"
        title={t('detail.failedTitle')}
        message={describeError(error)}
        action={{ label: t('ui:retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton aspectRatio={pictureAspectRatio} borderRadius={radius.card} />
      <Skeleton height={sizes.control} borderRadius={radius.pill} />
    </SkeletonGroup>
  );
}
