import type { Device } from '@tiltwatch/contracts';
import Activity from 'lucide-react-native/icons/activity';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { Selection } from '../../components/selection';
import { Button, IconButton, TabHeader } from '../../components/ui';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useCanManage } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { formatTime } from '../../utils/formatTime';

interface SelectionHeaderProps {
  devices: Device[];
  selection: Selection;
}

function SelectionHeader({ devices, selection }: SelectionHeaderProps) {
  const { t } = useTranslation('devices');
  const selectedCount = selection.selectedIds.size;
  const isAllSelected = selectedCount === devices.length;

  return (
    <TabHeader
      title={t('title')}
      subtitle={t('selection.summary', { selectedCount, deviceCount: devices.length })}
      actions={
        <Button
          label={t(isAllSelected ? 'selection.selectNone' : 'selection.selectAll')}
          variant="secondary"
          compact
          onPress={() => selection.selectItems(isAllSelected ? [] : devices.map(({ id }) => id))}
        />
      }
    />
  );
}

interface DevicesHeaderProps extends SelectionHeaderProps {
  /** When the server last sent the list, or 0 if it has not. */
  checkedAtMs: number;
}

export function DevicesHeader({ devices, selection, checkedAtMs }: DevicesHeaderProps) {
  const { t } = useTranslation(['devices', 'listStates', 'statusOverview']);
  const navigation = useAppNavigation();
  const canManage = useCanManage();
  const isOffline = useIsOffline();
  if (selection.isActive) return <SelectionHeader devices={devices} selection={selection} />;

  const subtitle =
    checkedAtMs > 0
      ? t('checkedAt', { time: formatTime(checkedAtMs, { withSeconds: true }) })
      : t('notChecked');

  return (
    <TabHeader
      title={t('title')}
      subtitle={subtitle}
      actions={
        <>
          <IconButton
            icon={Activity}
            label={t('statusOverview:title')}
            onPress={() => navigation.navigate('StatusOverview')}
          />
          {canManage && devices.length > 0 && (
            <>
              <IconButton
                icon={ListChecks}
                label={t('selection.start')}
                disabled={isOffline}
                onPress={() => selection.selectItems([])}
              />
              <IconButton
                icon={Plus}
                label={t('listStates:addDevice')}
                disabled={isOffline}
                onPress={() => navigation.navigate('AddDevice')}
              />
            </>
          )}
        </>
      }
    />
  );
}
