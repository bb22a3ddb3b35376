import { spacing } from '@tiltwatch/design-tokens';
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui';
import { getPlatform } from '../../platform';
import type { DaySelection } from './useDaySelection';

interface DayPickerProps {
  selection: DaySelection;
}

export function DayPicker({ selection: { day, today, selectDay } }: DayPickerProps) {
  const { t } = useTranslation('media');
  const { DateTimeInput } = getPlatform();

  return (
    <View style={styles.picker}>
      <IconButton
        icon={ChevronLeft}
        label={t('day.previous')}
        onPress={() => selectDay(addDays(day, -1))}
      />
      <DateTimeInput
        mode="date"
        value={day}
        maximumDate={endOfDay(today)}
        accessibilityLabel={t('day.label')}
        onChange={selectDay}
      />
      <IconButton
        icon={ChevronRight}
        label={t('day.next')}
        disabled={day >= today}
        onPress={() => selectDay(addDays(day, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
