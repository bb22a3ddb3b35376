import { alarmTypeSchema, type AlarmType } from '@tiltwatch/contracts';
import { maxFontScales, spacing } from '@tiltwatch/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DevicePicker } from '../../components/device';
import { SegmentedControl, type Option } from '../../components/ui';
import { useDeviceListQuery } from '../../hooks/useDevices';
import type { AlarmFilter } from '../../services/alarms/alarmPages';

/** At a font scale of 1. With less room the picker takes a line of its own. */
const MIN_PICKER_WIDTH = 146;

interface AlarmFiltersProps {
  filter: AlarmFilter;
  onChange: (filter: AlarmFilter) => void;
}

export function AlarmFilters({ filter, onChange }: AlarmFiltersProps) {
  const { t } = useTranslation('alarms');
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales.header);
  const devices = useDeviceListQuery().data?.items ?? [];

  const typeOptions: Option<AlarmType | null>[] = [
    { value: null, label: t('filters.allTypes') },
    ...alarmTypeSchema.options.map((type) => ({ value: type, label: t(`types.${type}`) })),
  ];
  const allDevicesOption = { value: null, label: t('filters.allDevices') };
  const deviceOptions: Option<string | null>[] = [
    allDevicesOption,
    ...devices.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <View style={styles.filters}>
      <View style={styles.control}>
        <SegmentedControl
          label={t('filters.type')}
          options={typeOptions}
          value={filter.type ?? null}
          onChange={(type) => onChange({ ...filter, type: type ?? undefined })}
        />
      </View>
      {devices.length > 1 && (
        <View style={[styles.control, { flexBasis: MIN_PICKER_WIDTH * fontScale }]}>
          <DevicePicker
            options={deviceOptions}
            selectedOption={
              deviceOptions.find(({ value }) => value === filter.deviceId) ?? allDevicesOption
            }
            highlighted={filter.deviceId !== undefined}
            onSelect={(deviceId) => onChange({ ...filter, deviceId: deviceId ?? undefined })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  control: { flexGrow: 1, maxWidth: '100%' },
});
