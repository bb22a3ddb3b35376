import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { ChildHeader, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { formatDateTime } from '../../utils/formatTime';
import { AlarmContent } from './AlarmContent';
import { AlarmPlaceholder } from './AlarmPlaceholder';
import { useAlarmDetail } from './useAlarmDetail';

export function AlarmDetailScreen({ navigation, route }: ScreenProps<'AlarmDetail'>) {
  const { t } = useTranslation('alarms');
  const { alarmId, deviceId } = route.params;
  const { alarm, error, refetch } = useAlarmDetail(alarmId);
  const subtitle =
    alarm &&
    t('detail.subtitle', {
      type: t(`types.${alarm.type}`),
      time: formatDateTime(alarm.occurredAt),
    });

  // `useDeviceMembership` closes a screen whose `deviceId` leaves the account.
  useEffect(() => {
    if (alarm && alarm.deviceId !== deviceId) navigation.setParams({ deviceId: alarm.deviceId });
  }, [alarm, deviceId, navigation]);

  return (
    <Screen
      scrollable
      fullWidth={alarm !== undefined}
      header={
        <ChildHeader
          title={alarm?.deviceName ?? t('detail.title')}
          subtitle={subtitle}
          onBack={navigation.goBack}
        />
      }
      banners={<ConnectionBanner />}
    >
      {alarm ? (
        <AlarmContent key={alarm.id} alarm={alarm} />
      ) : (
        <AlarmPlaceholder error={error} onRetry={() => void refetch()} />
      )}
    </Screen>
  );
}
