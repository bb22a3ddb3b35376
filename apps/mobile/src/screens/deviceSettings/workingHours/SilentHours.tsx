import type { WorkingRange } from '@tiltwatch/contracts';
import { spacing } from '@tiltwatch/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, SectionItem } from '../../../components/ui';
import { formatDays, formatTimeRange } from './formatHours';
import { groupRanges, listSilentRanges } from './weeklyRanges';

interface SilentHoursProps {
  /** The working hours. */
  ranges: WorkingRange[];
  timeZone: string;
}

/** Lists the times at which motion notifies nobody. */
export function SilentHours({ ranges, timeZone }: SilentHoursProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'hours' });
  const groups = groupRanges(listSilentRanges(ranges));

  return (
    <SectionItem>
      <AppText role="heading" aria-level={3} variant="label">
        {t('silentTitle')}
      </AppText>
      <View style={styles.lines}>
        {groups.length === 0 && <AppText tone="secondary">{t('noSilentHours')}</AppText>}
        {groups.map((group) => (
          <View key={formatTimeRange(group)} accessible style={styles.line}>
            <AppText>{formatDays(group.days)}</AppText>
            <AppText tone="secondary">{formatTimeRange(group)}</AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" tone="secondary">
        {t('timeZone', { timeZone })}
      </AppText>
    </SectionItem>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
