import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { CardList, ListBanners } from '../../components/listState';
import { Screen, TabHeader } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { formatDateTime } from '../../utils/formatTime';
import { AlarmFilters } from './AlarmFilters';
import { AlarmRow, AlarmRowSkeleton } from './AlarmRow';
import { useAlarmList } from './useAlarmList';

const TIME_REFRESH_INTERVAL_MS = 60_000;

export function AlarmsScreen() {
  const { t } = useTranslation('alarms');
  const list = useAlarmList();
  // Renders again, so that "Today" becomes "Yesterday" at midnight.
  useNow(TIME_REFRESH_INTERVAL_MS);
  const filters = list.canFilter && <AlarmFilters filter={list.filter} onChange={list.setFilter} />;

  return (
    <Screen
      hasTabBar
      header={<TabHeader title={t('title')} subtitle={t('subtitle')} controls={filters} />}
      banners={<ListBanners state={list.state} />}
    >
      <CardList
        // A new filter starts at the top of the list.
        key={`${list.filter.deviceId}:${list.filter.type}`}
        list="alarms"
        state={list.state}
        items={list.alarms}
        renderItem={(alarm) => <AlarmRow alarm={alarm} time={formatDateTime(alarm.occurredAt)} />}
        itemSkeleton={<AlarmRowSkeleton />}
        noItems={{ icon: Bell, title: t('noItems.title'), message: t('noItems.message') }}
        noMatches={{
          title: t('noMatches.title'),
          message: t('noMatches.message'),
          action: { label: t('noMatches.action'), onPress: () => list.setFilter({}) },
        }}
        isLoadingNextPage={list.isLoadingNextPage}
        onEndReached={list.loadNextPage}
      />
    </Screen>
  );
}
