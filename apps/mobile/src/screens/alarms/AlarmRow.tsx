import type { Alarm } from '@tiltwatch/contracts';
import { colors, radius, sizes, spacing } from '@tiltwatch/design-tokens';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowSkeleton } from '../../components/RowSkeleton';
import { ServerImage } from '../../components/ServerImage';
import { AppText, Touchable } from '../../components/ui';
import { useAppNavigation } from '../../navigation/routes';
import { ALARM_TYPE_ICONS } from './alarmTypeIcons';

const THUMBNAIL_SIZE = { width: 112, height: 63 };

interface AlarmRowProps {
  alarm: Alarm;
  /** Formatted by the list, so that a memoised row still changes from "Today" at midnight. */
  time: string;
}

export const AlarmRow = memo(function AlarmRow({ alarm, time }: AlarmRowProps) {
  const { t } = useTranslation('alarms');
  const navigation = useAppNavigation();
  const { deviceName } = alarm;
  const [firstFrame] = alarm.frames;
  const type = t(`types.${alarm.type}`);
  const TypeIcon = ALARM_TYPE_ICONS[alarm.type];

  return (
    <Touchable
      aria-label={t(alarm.read ? 'row.label' : 'row.unreadLabel', { deviceName, type, time })}
      onPress={() => navigation.navigate('AlarmDetail', { alarmId: alarm.id })}
      style={styles.row}
    >
      <View style={styles.thumbnail}>
        <TypeIcon size={sizes.icon} color={colors.textSecondary} />
        {firstFrame && (
          <ServerImage url={firstFrame.thumbnailUrl} alt="" style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {deviceName}
        </AppText>
        <AppText variant="label" tone={alarm.type === 'sensor' ? 'warning' : 'secondary'}>
          {type}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {time}
        </AppText>
      </View>
      {!alarm.read && <View style={styles.unreadDot} />}
    </Touchable>
  );
});

export function AlarmRowSkeleton() {
  return <RowSkeleton thumbnailSize={THUMBNAIL_SIZE} />;
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  thumbnail: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1 },
  unreadDot: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
