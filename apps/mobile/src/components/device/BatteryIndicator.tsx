import { isBatteryLow, type Device } from '@tiltwatch/contracts';
import { colors, spacing } from '@tiltwatch/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { AppText } from '../ui';

const FULL_LEVEL_WIDTH = 17;

interface BatteryIndicatorProps {
  device: Device;
}

function getLevelColor(device: Device): string {
  if (device.charging) return colors.good;
  return isBatteryLow(device) ? colors.danger : colors.ink;
}

/** Renders nothing for a device that reports no battery level. */
export function BatteryIndicator({ device }: BatteryIndicatorProps) {
  const { t } = useTranslation('devices');
  const { batteryPct, charging } = device;
  if (batteryPct === null) return null;
  const levelWidth = (FULL_LEVEL_WIDTH * batteryPct) / 100;

  return (
    <View
      role="img"
      aria-label={t(charging ? 'battery.chargingLabel' : 'battery.label', { batteryPct })}
      style={styles.indicator}
    >
      <Svg width={25} height={16}>
        <Rect x={0.5} y={2.5} width={21} height={11} rx={3.5} fill="none" stroke={colors.outline} />
        <Path d="M23 6a2.1 2.1 0 0 1 0 4z" fill={colors.outline} />
        <Rect x={2.5} y={4.5} width={levelWidth} height={7} rx={1.6} fill={getLevelColor(device)} />
        {charging && (
          <Path
            d="M13.5 0L6 9.3h4.2L8.5 16L16 6.7h-4.2z"
            fill={colors.ink}
            stroke={colors.surface}
          />
        )}
      </Svg>
      <AppText variant="label">{t('battery.level', { batteryPct })}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
