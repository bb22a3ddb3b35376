import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ListBanners, ListPlaceholder, usePullToRefresh } from '../../components/listState';
import { Screen, SkeletonGroup, Spinner, TabHeader, useContentStyle } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { formatDateTime } from '../../utils/formatTime';
import { AlarmFilters } from './AlarmFilters';
import { AlarmRow, AlarmRowSkeleton } from './AlarmRow';
import { useAlarmList } from './useAlarmList';

const SKELETON_ROW_COUNT = 5;
const TIME_REFRESH_INTERVAL_MS = 60_000;

export function AlarmsScreen() {
  const { t } = useTranslation('alarms');
  const list = useAlarmList();
  const nowMs = useNow(TIME_REFRESH_INTERVAL_MS);
  const contentStyle = useContentStyle({ hasTabBar: true });
  const refreshControl = usePullToRefresh(list.state.refetch);

  const placeholder = (
    <ListPlaceholder
      list="alarms"
      state={list.state}
      skeleton={
        <SkeletonGroup>
          {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
            <AlarmRowSkeleton key={index} />
          ))}
        </SkeletonGroup>
      }
      noItems={{ icon: Bell, title: t('noItems.title'), message: t('noItems.message') }}
      noMatches={{
        title: t('noMatches.title'),
        message: t('noMatches.message'),
        action: { label: t('noMatches.action'), onPress: () => list.setFilter({}) },
      }}
    />
  );

  return (
    <Screen
      hasTabBar
      header={<TabHeader title={t('title')} subtitle={t('subtitle')} />}
      banners={<ListBanners state={list.state} />}
    >
      <FlatList
        data={list.alarms}
        extraData={nowMs}
        renderItem={({ item }) => <AlarmRow alarm={item} time={formatDateTime(item.occurredAt)} />}
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        onEndReached={list.loadNextPage}
        ListHeaderComponent={
          list.canFilter ? <AlarmFilters filter={list.filter} onChange={list.setFilter} /> : null
        }
        ListEmptyComponent={placeholder}
        ListFooterComponent={list.isLoadingNextPage ? <Spinner /> : null}
      />
    </Screen>
  );
}
