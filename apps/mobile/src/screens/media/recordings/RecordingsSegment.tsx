import { radius, sizes, spacing } from '@tiltwatch/design-tokens';
import Film from 'lucide-react-native/icons/film';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  ListBanners,
  ListPlaceholder,
  useListState,
  usePullToRefresh,
} from '../../../components/listState';
import { Banner, Skeleton, SkeletonGroup, Spinner, useContentStyle } from '../../../components/ui';
import { useGridLayout } from '../../../hooks/useGridLayout';
import { DayPicker } from '../DayPicker';
import type { DaySelection } from '../useDaySelection';
import { useDeviceName } from '../useDeviceName';
import { usePagedItems } from '../../../hooks/usePagedItems';
import { RecordingRow } from './RecordingRow';
import { useRecordingsQuery } from './useRecordingsQuery';

const MIN_ROW_WIDTH = 320;
const SKELETON_ROW_COUNT = 5;

interface RecordingsSegmentProps {
  daySelection: DaySelection;
}

export function RecordingsSegment({ daySelection }: RecordingsSegmentProps) {
  const { t } = useTranslation('media');
  const query = useRecordingsQuery(daySelection.dayQuery);
  const { items: recordings, loadNextPage } = usePagedItems(query);
  const state = useListState({ query, itemCount: recordings.length });
  const { columnCount, cellWidth } = useGridLayout(MIN_ROW_WIDTH, spacing.md);
  const unavailableIds = [
    ...new Set(query.data?.pages.flatMap((page) => page.unavailableDeviceIds ?? [])),
  ];
  const isComplete = unavailableIds.length === 0;
  const noItems = {
    icon: Film,
    title: t('recordings.emptyTitle'),
    message: t('recordings.emptyMessage'),
  };

  return (
    <FlatList
      key={columnCount}
      numColumns={columnCount}
      data={state.kind === 'content' ? recordings : []}
      renderItem={({ item }) => <RecordingRow recording={item} width={cellWidth} />}
      contentContainerStyle={useContentStyle({ hasTabBar: true, fullWidth: true })}
      columnWrapperStyle={columnCount > 1 ? styles.spaced : undefined}
      refreshControl={usePullToRefresh(state.refetch)}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <View style={styles.spaced}>
          <ListBanners state={state} />
          {state.hasDevices && <DayPicker selection={daySelection} />}
          {!isComplete && (
            <UnavailableDevicesBanner
              deviceIds={unavailableIds}
              isRetrying={query.isFetching}
              onRetry={state.refetch}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <ListPlaceholder
          list="recordings"
          state={state}
          skeleton={<RecordingsSkeleton />}
          noItems={isComplete ? noItems : undefined}
        />
      }
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
    />
  );
}

interface UnavailableDevicesBannerProps {
  deviceIds: string[];
  isRetrying: boolean;
  onRetry: () => void;
}

function UnavailableDevicesBanner({
  deviceIds,
  isRetrying,
  onRetry,
}: UnavailableDevicesBannerProps) {
  const { t } = useTranslation(['media', 'ui']);
  const deviceName = useDeviceName(deviceIds[0]);
  const count = deviceIds.length;

  return (
    <Banner
      tone="warning"
      title={t('recordings.unavailableTitle', { count, deviceName })}
      message={t('recordings.unavailableMessage', { count })}
      action={{ label: t('ui:retry'), loading: isRetrying, onPress: onRetry }}
    />
  );
}

function RecordingsSkeleton() {
  return (
    <SkeletonGroup style={styles.spaced}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} height={sizes.row} borderRadius={radius.card} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: spacing.md },
});
