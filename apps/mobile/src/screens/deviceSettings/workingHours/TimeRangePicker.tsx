import { DAY_END, DAY_START } from '@tiltwatch/contracts';
import { sizes, spacing } from '@tiltwatch/design-tokens';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Toggle } from '../../../components/ui';
import { getPlatform } from '../../../platform';
import { convertTimeToDate } from './timeOfDay';
import { isAllDay, type TimeRange } from './weeklyRanges';

export const DEFAULT_TIMES: TimeRange = { start: '18:00', end: '07:00' };

function LabeledLine({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.line}>
      <AppText variant="bodyStrong">{label}</AppText>
      {children}
    </View>
  );
}

interface TimeRangePickerProps {
  times: TimeRange;
  onChange: (change: Partial<TimeRange>) => void;
}

export function TimeRangePicker({ times, onChange }: TimeRangePickerProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'hours' });
  const { DateTimeInput } = getPlatform();
  // Not derived from `times`, or an open picker would unmount as it passes midnight.
  const [isAllDayChosen, setIsAllDayChosen] = useState(isAllDay(times));

  function changeAllDay(isChosen: boolean): void {
    setIsAllDayChosen(isChosen);
    onChange(isChosen ? { start: DAY_START, end: DAY_END } : DEFAULT_TIMES);
  }

  function changeTime(field: keyof TimeRange, date: Date): void {
    const time = format(date, 'HH:mm');
    onChange({ [field]: field === 'end' && time === DAY_START ? DAY_END : time });
  }

  return (
    <View style={styles.lines}>
      <LabeledLine label={t('allDay')}>
        <Toggle label={t('allDay')} value={isAllDayChosen} onChange={changeAllDay} />
      </LabeledLine>
      {!isAllDayChosen &&
        (['start', 'end'] as const).map((field) => (
          <LabeledLine key={field} label={t(field)}>
            <DateTimeInput
              mode="time"
              accessibilityLabel={t(field)}
              value={convertTimeToDate(times[field])}
              onChange={(date) => changeTime(field, date)}
            />
          </LabeledLine>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
  },
});
