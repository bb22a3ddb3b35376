import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { ChildHeader, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useLayout } from '../../theme/useLayout';
import { formatDateTime } from '../../utils/formatTime';
import { AlarmContent } from './AlarmContent';
import { AlarmPlaceholder } from './AlarmPlaceholder';
import { useAlarmDetail } from './useAlarmDetail';

export function AlarmDetailScreen({ navigation, route }: ScreenProps<'AlarmDetail'>) {
  const { t } = useTranslation('alarms');
  const { isLandscape } = useLayout();
  const { alarm, error, refetch } = useAlarmDetail(route.params.alarmId);
  const subtitle =
    alarm &&
    t('detail.subtitle', {
      type: t(`types.${alarm.type}`),
      time: formatDateTime(alarm.occurredAt),
    });

  return (
    <Screen
      scrollable
      fullWidth={isLandscape && alarm !== undefined}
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
