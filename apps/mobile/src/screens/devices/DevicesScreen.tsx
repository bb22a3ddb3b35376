import type { Device } from '@tiltwatch/contracts';
import { useState } from 'react';
import { ListBanners, useListState } from '../../components/listState';
import { SelectionBar, useSelection } from '../../components/selection';
import { Screen } from '../../components/ui';
import { useDeviceListQuery } from '../../hooks/useDevices';
import { useCanManage } from '../../hooks/useSession';
import { DeleteDevicesSheet } from './DeleteDevicesSheet';
import { DeviceGrid } from './DeviceGrid';
import { DevicesHeader } from './DevicesHeader';

const NO_DEVICES: Device[] = [];

export function DevicesScreen() {
  const { data, dataUpdatedAt } = useDeviceListQuery();
  const devices = data?.items ?? NO_DEVICES;
  const state = useListState();
  const canManage = useCanManage();
  const selection = useSelection(canManage ? devices : NO_DEVICES);
  // A copy of the selection, which itself shrinks as each device is deleted.
  const [devicesToDelete, setDevicesToDelete] = useState<Device[] | null>(null);

  function confirmDeletion() {
    setDevicesToDelete(devices.filter(({ id }) => selection.selectedIds.has(id)));
  }

  return (
    <Screen
      fullWidth
      hasTabBar
      header={<DevicesHeader devices={devices} selection={selection} checkedAtMs={dataUpdatedAt} />}
      banners={<ListBanners state={state} />}
      footer={
        selection.isActive && <SelectionBar selection={selection} onDelete={confirmDeletion} />
      }
    >
      <DeviceGrid devices={devices} state={state} selection={selection} />
      {devicesToDelete && (
        <DeleteDevicesSheet
          devices={devicesToDelete}
          onAllDeleted={selection.exitSelection}
          onClose={() => setDevicesToDelete(null)}
        />
      )}
    </Screen>
  );
}
