import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { ChildHeader, EmptyCard, InlineError, Screen, Spinner } from '../../components/ui';
import { useDeviceListQuery } from '../../hooks/useDevices';
import { useAppNavigation } from '../../navigation/routes';
import { describeError } from '../../services/requestError';

/** Shown while the device list has not loaded, or does not hold the device. */
export function MissingDevice() {
  const { t } = useTranslation('liveView');
  const navigation = useAppNavigation();
  const { isPending, isSuccess, error, refetch } = useDeviceListQuery();

  return (
    <Screen scrollable header={<ChildHeader title={t('title')} onBack={navigation.goBack} />}>
      {isPending && <Spinner />}
      {isSuccess && <EmptyCard icon={VideoOff} title={t('notOnAccount')} />}
      <InlineError message={error && describeError(error)} onRetry={() => void refetch()} />
    </Screen>
  );
}
