import { isBatteryLow, type Device } from '@tiltwatch/contracts';
import { colors, opacity, spacing } from '@tiltwatch/design-tokens';
import Route from 'lucide-react-native/icons/route';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { BatteryIndicator, ConnectionStatus, SignalIndicator } from '../../components/device';
import { AppText, Card, Pill, SelectionMark } from '../../components/ui';
import { DeviceThumbnail } from './DeviceThumbnail';

interface DeviceCardProps {
  device: Device;
  width: number;
  /** Undefined outside multi-select. */
  selected?: boolean;
  onPress: (device: Device) => void;
  onLongPress?: (device: Device) => void;
}

/** Each list reply has a new `lastSeenAt` for every online device, whose card does not show it. */
function arePropsEqual(previous: DeviceCardProps, next: DeviceCardProps): boolean {
  const getShownValues = ({ device, ...props }: DeviceCardProps) => ({
    ...props,
    ...device,
    lastSeenAt: device.online ? null : device.lastSeenAt,
  });
  return shallow(getShownValues(previous), getShownValues(next));
}

export const DeviceCard = memo(function DeviceCard({
  device,
  width,
  selected,
  onPress,
  onLongPress,
}: DeviceCardProps) {
  const { t } = useTranslation('devices');
  const isSelectable = selected !== undefined;

  return (
    <Pressable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={selected}
      onPress={() => onPress(device)}
      onLongPress={onLongPress && (() => onLongPress(device))}
      // In multi-select, the selection mark is the feedback for a press.
      style={({ pressed }) => [{ width }, pressed && !isSelectable && styles.pressed]}
    >
      <Card padded={false} style={[styles.card, selected && styles.selected]}>
        <View style={styles.details}>
          <AppText variant="heading">{device.name}</AppText>

          <View style={styles.statuses}>
            <ConnectionStatus device={device} />
            {device.touring && <Pill icon={Route} tone="primary" label={t('touring')} />}
            {isBatteryLow(device) && <Pill tone="warning" label={t('battery.low')} />}
            <View style={styles.indicators}>
              <BatteryIndicator device={device} />
              <SignalIndicator device={device} />
            </View>
          </View>
        </View>
        <DeviceThumbnail device={device} />
        {isSelectable && (
          <View style={styles.mark}>
            <SelectionMark selected={selected} />
          </View>
        )}
      </Card>
    </Pressable>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  // Reversed, so that a screen reader reads the name before the thumbnail's text.
  card: { flexGrow: 1, flexDirection: 'column-reverse' },
  pressed: { opacity: opacity.pressed },
  selected: { outlineWidth: 3, outlineStyle: 'solid', outlineColor: colors.primary },
  details: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
  },

  indicators: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: 'auto' },
  statuses: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  mark: { position: 'absolute', top: spacing.md, right: spacing.md },
});
