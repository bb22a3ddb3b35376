import {
  DAY_END,
  DAY_START,
  MAX_WORKING_RANGE_COUNT,
  type WorkingRange,
} from '@tiltwatch/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, Button, Sheet } from '../../../components/ui';
import { DAY_PRESETS, DayPicker } from './DayPicker';
import { formatDay, formatTimeRange } from './formatHours';
import { DEFAULT_TIMES, TimeRangePicker } from './TimeRangePicker';
import {
  addGroup,
  findGroupViolation,
  mergeRanges,
  removeGroup,
  type RangeGroup,
} from './weeklyRanges';

const DEFAULT_GROUP: RangeGroup = { days: DAY_PRESETS.weekdays, ...DEFAULT_TIMES };

interface HoursSheetProps {
  ranges: WorkingRange[];
  /** The group of `ranges` to replace, or null to add one. */
  editedGroup: RangeGroup | null;
  timeZone: string;
  onChange: (ranges: WorkingRange[]) => void;
  onClose: () => void;
}

export function HoursSheet({ ranges, editedGroup, timeZone, onChange, onClose }: HoursSheetProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'hours' });
  const [group, setGroup] = useState(editedGroup ?? DEFAULT_GROUP);
  const otherRanges = editedGroup ? removeGroup(ranges, editedGroup) : ranges;
  const violation = findGroupViolation(otherRanges, group);
  const isOverlapping = violation?.rule === 'overlap';

  function applyGroup(): void {
    const nextRanges = addGroup(otherRanges, group);
    onChange(isOverlapping ? mergeRanges(nextRanges) : nextRanges);
    onClose();
  }

  return (
    <Sheet visible title={t(editedGroup ? 'edit' : 'add')} onClose={onClose}>
      <DayPicker days={group.days} onChange={(days) => setGroup({ ...group, days })} />
      <TimeRangePicker times={group} onChange={(times) => setGroup({ ...group, ...times })} />
      {group.end < group.start && (
        <AppText variant="caption" tone="secondary">
          {t('overnight', {
            evening: formatTimeRange({ start: group.start, end: DAY_END }),
            morning: formatTimeRange({ start: DAY_START, end: group.end }),
          })}
        </AppText>
      )}
      <AppText variant="caption" tone="secondary">
        {t('timeZone', { timeZone })}
      </AppText>
      {violation && (
        <Banner
          tone="warning"
          title={
            violation.rule === 'overlap'
              ? t('overlap', { day: formatDay(violation.day, 'long') })
              : t(violation.rule, { maxCount: MAX_WORKING_RANGE_COUNT })
          }
        />
      )}
      <Button
        label={t(isOverlapping ? 'merge' : 'done')}
        onPress={applyGroup}
        disabled={violation !== null && !isOverlapping}
      />
    </Sheet>
  );
}
