import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '@tiltwatch/design-tokens';
import {
  ListBanners,
  ListPlaceholder,
  useListState,
  usePullToRefresh,
} from '../../components/listState';
import { ChildHeader, Screen, Skeleton, SkeletonGroup } from '../../components/ui';
import { useDeviceListQuery } from '../../hooks/useDevices';
import type { ScreenProps } from '../../navigation/routes';
import { hasProblem, sortProblemsFirst } from './deviceProblems';
import { LowSpaceBanner } from './LowSpaceBanner';
import { StatusTable } from './StatusTable';

const SKELETON_ROW_COUNT = 5;

function StatusSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} height={sizes.row} />
      ))}
    </SkeletonGroup>
  );
}

export function StatusOverviewScreen({ navigation }: ScreenProps<'StatusOverview'>) {
  const { t } = useTranslation('statusOverview');
  const { data } = useDeviceListQuery();
  const state = useListState();
  const refreshControl = usePullToRefresh(state.refetch);
  const devices = useMemo(() => sortProblemsFirst(data?.items ?? []), [data]);
  const hasContent = state.kind === 'content';
  const problemCount = devices.filter(hasProblem).length;
  const summary =
    problemCount > 0
      ? t('problems', { count: problemCount, deviceCount: devices.length })
      : t('noProblems', { count: devices.length });

  return (
    <Screen
      fullWidth={hasContent}
      scrollable={!hasContent}
      refreshControl={refreshControl}
      header={
        <ChildHeader
          title={t('title')}
          subtitle={hasContent ? summary : undefined}
          onBack={navigation.goBack}
        />
      }
      banners={
        <>
          <ListBanners state={state} />
          <LowSpaceBanner />
        </>
      }
    >
      {hasContent ? (
        <StatusTable devices={devices} refreshControl={refreshControl} />
      ) : (
        <ListPlaceholder list="status" state={state} skeleton={<StatusSkeleton />} />
      )}
    </Screen>
  );
}
