import { spacing } from '@tiltwatch/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, SegmentedControl } from '../../../components/ui';
import { formatDay } from './formatHours';
import { WEEK_DAYS } from './weeklyRanges';

const PRESET_NAMES = ['weekdays', 'weekend', 'everyDay'] as const;
export const DAY_PRESETS = { weekdays: [1, 2, 3, 4, 5], weekend: [6, 0], everyDay: WEEK_DAYS };

interface DayPickerProps {
  /** In the order of `WEEK_DAYS`. */
  days: number[];
  onChange: (days: number[]) => void;
}

export function DayPicker({ days, onChange }: DayPickerProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'hours' });
  const selectedPreset = PRESET_NAMES.find((name) => DAY_PRESETS[name].join() === days.join());

  function toggleDay(toggledDay: number): void {
    if (days.includes(toggledDay)) onChange(days.filter((day) => day !== toggledDay));
    else onChange(WEEK_DAYS.filter((day) => day === toggledDay || days.includes(day)));
  }

  function renderDay(day: number) {
    return (
      <Chip
        key={day}
        label={formatDay(day)}
        aria-label={formatDay(day, 'long')}
        selected={days.includes(day)}
        onPress={() => toggleDay(day)}
      />
    );
  }

  return (
    <>
      <SegmentedControl
        label={t('days')}
        options={PRESET_NAMES.map((value) => ({ value, label: t(`presets.${value}`) }))}
        value={selectedPreset ?? null}
        onChange={(name) => name && onChange(DAY_PRESETS[name])}
      />
      <View style={styles.days}>
        {DAY_PRESETS.weekdays.map(renderDay)}
        {/* The weekend wraps to the next line as a pair. */}
        <View style={styles.days}>{DAY_PRESETS.weekend.map(renderDay)}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
