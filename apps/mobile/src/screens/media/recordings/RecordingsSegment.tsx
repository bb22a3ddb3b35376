import Film from 'lucide-react-native/icons/film';
import { useTranslation } from 'react-i18next';
import { CardList, ListBanners, useListState } from '../../../components/listState';
import { RowSkeleton } from '../../../components/RowSkeleton';
import { Banner } from '../../../components/ui';
import { DayPicker } from '../DayPicker';
import type { DaySelection } from '../useDaySelection';
import { useDeviceName } from '../useDeviceName';
import { usePagedItems } from '../../../hooks/usePagedItems';
import { RecordingRow } from './RecordingRow';
import { useRecordingsQuery } from './useRecordingsQuery';

interface RecordingsSegmentProps {
  daySelection: DaySelection;
}

export function RecordingsSegment({ daySelection }: RecordingsSegmentProps) {
  const { t } = useTranslation('media');
  const query = useRecordingsQuery(daySelection.dayQuery);
  const { items: recordings, loadNextPage } = usePagedItems(query);
  const state = useListState({ query, itemCount: recordings.length });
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
    <CardList
      list="recordings"
      state={state}
      items={recordings}
      renderItem={(recording) => <RecordingRow recording={recording} />}
      itemSkeleton={<RowSkeleton />}
      noItems={isComplete ? noItems : undefined}
      isLoadingNextPage={query.isFetchingNextPage}
      onEndReached={loadNextPage}
      header={
        <>
          <ListBanners state={state} />
          {state.hasDevices && <DayPicker selection={daySelection} />}
          {!isComplete && (
            <UnavailableDevicesBanner
              deviceIds={unavailableIds}
              isRetrying={query.isFetching}
              onRetry={state.refetch}
            />
          )}
        </>
      }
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
