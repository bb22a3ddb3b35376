import type { WorkingRange } from '@tiltwatch/contracts';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Section } from '../../../components/ui';
import { formatDays, formatTimeRange } from './formatHours';
import { HoursSheet } from './HoursSheet';
import { SilentHours } from './SilentHours';
import { groupRanges, removeGroup, type RangeGroup } from './weeklyRanges';

interface WorkingHoursSectionProps {
  ranges: WorkingRange[];
  timeZone: string;
  readOnly: boolean;
  onChange: (ranges: WorkingRange[]) => void;
}

export function WorkingHoursSection({ readOnly, ...sheetProps }: WorkingHoursSectionProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'hours' });
  const [sheet, setSheet] = useState<{ editedGroup: RangeGroup | null } | null>(null);
  const { ranges, timeZone, onChange } = sheetProps;

  function renderGroup(group: RangeGroup) {
    const days = formatDays(group.days);
    const times = formatTimeRange(group);
    if (readOnly) return <Row key={times} icon={Clock} title={days} value={times} />;

    return (
      <Row
        key={times}
        icon={Clock}
        title={days}
        value={times}
        trailing={null}
        accessibilityHint={t('edit')}
        onPress={() => setSheet({ editedGroup: group })}
        actions={
          <IconButton
            ghost
            icon={X}
            label={t('remove', { days, times })}
            onPress={() => onChange(removeGroup(ranges, group))}
          />
        }
      />
    );
  }

  return (
    <>
      <Section title={t('title')} footnote={t('footnote')}>
        {ranges.length === 0 && <Row icon={Clock} title={t('always')} subtitle={t('alwaysHint')} />}
        {groupRanges(ranges).map(renderGroup)}
        {!readOnly && (
          <Row icon={Plus} title={t('add')} onPress={() => setSheet({ editedGroup: null })} />
        )}
        {ranges.length > 0 && <SilentHours ranges={ranges} timeZone={timeZone} />}
      </Section>
      {sheet && <HoursSheet {...sheetProps} {...sheet} onClose={() => setSheet(null)} />}
    </>
  );
}
