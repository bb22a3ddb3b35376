import type { Device } from '@tiltwatch/contracts';
import { spacing } from '@tiltwatch/design-tokens';
import Activity from 'lucide-react-native/icons/activity';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Selection } from '../../components/selection';
import { Button, IconButton, TabHeader } from '../../components/ui';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useCanManage } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { formatTime } from '../../utils/formatTime';

// The width, at a font scale of 1, that fits the title and a manager's actions on one line.
const MIN_INLINE_ACTIONS_WIDTH = 300;

interface ActionsProps {
  devices: Device[];
  selection: Selection;
}

function SelectAllButton({ devices, selection }: ActionsProps) {
  const { t } = useTranslation('devices');
  const isAllSelected = selection.selectedIds.size === devices.length;

  return (
    <Button
      label={t(isAllSelected ? 'selection.selectNone' : 'selection.selectAll')}
      variant="secondary"
      compact
      onPress={() => selection.selectItems(isAllSelected ? [] : devices.map(({ id }) => id))}
    />
  );
}

function ManageButtons({ selection }: Pick<ActionsProps, 'selection'>) {
  const { t } = useTranslation(['devices', 'listStates']);
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();

  return (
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
  );
}

interface DevicesHeaderProps extends ActionsProps {
  /** When the server last sent the list, or 0 if it has not. */
  checkedAtMs: number;
}

export function DevicesHeader({ devices, selection, checkedAtMs }: DevicesHeaderProps) {
  const { t } = useTranslation(['devices', 'statusOverview']);
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasManageButtons = useCanManage() && devices.length > 0;
  const hasInlineActions = !hasManageButtons || width / fontScale >= MIN_INLINE_ACTIONS_WIDTH;

  function getSubtitle(): string {
    if (selection.isActive)
      return t('selection.summary', {
        selectedCount: selection.selectedIds.size,
        deviceCount: devices.length,
      });
    if (checkedAtMs === 0) return t('subtitle');
    return t('checkedAt', { time: formatTime(checkedAtMs, { withSeconds: true }) });
  }

  const actions = selection.isActive ? (
    <SelectAllButton devices={devices} selection={selection} />
  ) : (
    <>
      <IconButton
        icon={Activity}
        label={t('statusOverview:title')}
        onPress={() => navigation.navigate('StatusOverview')}
      />
      {hasManageButtons && <ManageButtons selection={selection} />}
    </>
  );

  return (
    <>
      <TabHeader
        title={t('title')}
        subtitle={getSubtitle()}
        actions={hasInlineActions && actions}
      />
      {!hasInlineActions && <View style={styles.actionRow}>{actions}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  actionRow: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.xs },
});
