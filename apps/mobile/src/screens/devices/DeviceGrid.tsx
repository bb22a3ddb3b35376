import type { Device } from '@tiltwatch/contracts';
import { useCallback } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { ListPlaceholder, usePullToRefresh, type ListState } from '../../components/listState';
import type { Selection } from '../../components/selection';
import { useContentStyle } from '../../components/ui';
import { useCanManage } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { prefetchStream } from '../../services/live/streamRequests';
import { DeviceCard } from './DeviceCard';
import { DeviceGridSkeleton } from './DeviceGridSkeleton';
import { GRID_GAP, useDeviceGrid } from './useDeviceGrid';

// Rows are tall, so three fill a screen, and mounting one a batch keeps scroll frames short.
const VIRTUALIZATION_PROPS = {
  initialNumToRender: 3,
  maxToRenderPerBatch: 1,
  updateCellsBatchingPeriod: 16,
  windowSize: 5,
};

interface DeviceGridProps {
  devices: Device[];
  state: ListState;
  selection: Selection;
}

export function DeviceGrid({ devices, state, selection }: DeviceGridProps) {
  const navigation = useAppNavigation();
  const canManage = useCanManage();
  const { columnCount, cellWidth } = useDeviceGrid();
  const { isActive: isSelecting, selectedIds, toggleItem } = selection;
  const contentStyle = useContentStyle({ fullWidth: true, hasTabBar: !isSelecting });
  const refreshControl = usePullToRefresh(state.refetch);

  const openLiveView = useCallback(
    (device: Device) => {
      prefetchStream(device);
      navigation.navigate('LiveView', { deviceId: device.id });
    },
    [navigation],
  );
  const toggleDevice = useCallback((device: Device) => toggleItem(device.id), [toggleItem]);
  const renderDevice: ListRenderItem<Device> = ({ item }) => (
    <DeviceCard
      device={item}
      width={cellWidth}
      selected={isSelecting ? selectedIds.has(item.id) : undefined}
      onPress={isSelecting ? toggleDevice : openLiveView}
      onLongPress={canManage ? toggleDevice : undefined}
    />
  );

  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      {...VIRTUALIZATION_PROPS}
      data={devices}
      renderItem={renderDevice}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      ListEmptyComponent={
        <ListPlaceholder list="devices" state={state} skeleton={<DeviceGridSkeleton />} />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: GRID_GAP },
});
