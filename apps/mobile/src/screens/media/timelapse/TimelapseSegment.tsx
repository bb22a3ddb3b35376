import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { endpoints, hasCapability } from '@tiltwatch/contracts';
import { spacing } from '@tiltwatch/design-tokens';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DevicePicker } from '../../../components/device';
import {
  ListBanners,
  ListPlaceholder,
  useListState,
  usePullToRefresh,
} from '../../../components/listState';
import { EmptyCard, useContentStyle, type Option } from '../../../components/ui';
import { deviceListOptions } from '../../../services/deviceList';
import { getQueryOptions } from '../../../services/queryCache';
import { useLayout } from '../../../theme/useLayout';
import { DayPicker } from '../DayPicker';
import type { DaySelection } from '../useDaySelection';
import { TimelapseSkeleton } from './TimelapseCard';
import { TimelapsePlayer } from './TimelapsePlayer';

interface TimelapseSegmentProps {
  daySelection: DaySelection;
}

function useDeviceOptions(): Option<string>[] {
  const { data } = useQuery({
    ...deviceListOptions,
    select: (page) =>
      page.items
        .filter((device) => hasCapability(device, 'timelapse'))
        .map(({ id, name }) => ({ value: id, label: name })),
  });
  return data ?? [];
}

export function TimelapseSegment({ daySelection }: TimelapseSegmentProps) {
  const { t } = useTranslation('media');
  const { isLandscape, isTablet } = useLayout();
  const deviceOptions = useDeviceOptions();
  const [selectedId, setSelectedId] = useState<string>();
  const device = deviceOptions.find(({ value }) => value === selectedId) ?? deviceOptions[0];
  const isFocused = useIsFocused();
  const query = useQuery({
    ...getQueryOptions(endpoints.getTimelapseDay, {
      query: { deviceId: device?.value ?? '', ...daySelection.dayQuery },
    }),
    enabled: isFocused && device !== undefined,
  });
  const frames = query.data?.frames ?? [];
  const state = useListState(device && { query, itemCount: frames.length });

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle({ hasTabBar: true, fullWidth: true })}
      refreshControl={usePullToRefresh(state.refetch)}
    >
      <ListBanners state={state} />
      {device && (
        <View style={[styles.pickers, (isLandscape || isTablet) && styles.row]}>
          <DevicePicker options={deviceOptions} selectedOption={device} onSelect={setSelectedId} />
          <DayPicker selection={daySelection} />
        </View>
      )}
      {state.kind === 'content' && device && (
        <TimelapsePlayer key={frames[0]?.url} frames={frames} />
      )}
      {state.kind === 'content' && !device && (
        <EmptyCard
          icon={Timer}
          title={t('timelapse.unsupportedTitle')}
          message={t('timelapse.unsupportedMessage')}
        />
      )}
      <ListPlaceholder
        list="timelapse"
        state={state}
        skeleton={<TimelapseSkeleton />}
        noItems={{
          icon: Timer,
          title: t('timelapse.emptyTitle'),
          message: t('timelapse.emptyMessage'),
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pickers: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  row: { flexDirection: 'row' },
});
