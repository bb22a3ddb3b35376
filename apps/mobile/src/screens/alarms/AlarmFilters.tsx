import { alarmTypeSchema, type AlarmType } from '@tiltwatch/contracts';
import { spacing } from '@tiltwatch/design-tokens';
import Cctv from 'lucide-react-native/icons/cctv';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, OptionSheet, SegmentedControl, type Option } from '../../components/ui';
import { useDeviceListQuery } from '../../hooks/useDevices';
import type { AlarmFilter } from '../../services/alarms/alarmPages';

const TYPE_CONTROL_MIN_WIDTH = 192;

interface AlarmFiltersProps {
  filter: AlarmFilter;
  onChange: (filter: AlarmFilter) => void;
}

export function AlarmFilters({ filter, onChange }: AlarmFiltersProps) {
  const { t } = useTranslation('alarms');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const devices = useDeviceListQuery().data?.items ?? [];
  const deviceLabel =
    devices.find(({ id }) => id === filter.deviceId)?.name ?? t('filters.allDevices');

  const typeOptions: Option<AlarmType | null>[] = [
    { value: null, label: t('filters.allTypes') },
    ...alarmTypeSchema.options.map((type) => ({ value: type, label: t(`types.${type}`) })),
  ];
  const deviceOptions: Option<string | null>[] = [
    { value: null, label: t('filters.allDevices') },
    ...devices.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <View style={styles.filters}>
      <View style={styles.typeControl}>
        <SegmentedControl
          label={t('filters.type')}
          options={typeOptions}
          value={filter.type ?? null}
          onChange={(type) => onChange({ ...filter, type: type ?? undefined })}
        />
      </View>
      {devices.length > 1 && (
        <Chip
          role="button"
          icon={Cctv}
          label={deviceLabel}
          aria-label={t('filters.deviceLabel', { value: deviceLabel })}
          selected={filter.deviceId !== undefined}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <OptionSheet
        visible={isPickerOpen}
        title={t('filters.device')}
        options={deviceOptions}
        value={filter.deviceId ?? null}
        onSelect={(deviceId) => onChange({ ...filter, deviceId: deviceId ?? undefined })}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  typeControl: { flexGrow: 1, flexShrink: 1, minWidth: TYPE_CONTROL_MIN_WIDTH },
});
