import { hasCapability, SNAPSHOT_CAPABILITY, type Device } from '@tiltwatch/contracts';
import { spacing } from '@tiltwatch/design-tokens';
import { StyleSheet, View } from 'react-native';
import type { ControlAppearance } from './ControlButton';
import { OutputSwitches } from './OutputSwitches';
import { SnapshotButton } from './SnapshotButton';
import { TalkButton } from './TalkButton';
import { VolumeButton } from './VolumeButton';

interface DeviceControlsProps extends ControlAppearance {
  device: Device;
  onTalkingChange: (isTalking: boolean) => void;
}

/** The controls that never depend on the picture. Each needs its capability. */
export function DeviceControls({ device, onTalkingChange, ...appearance }: DeviceControlsProps) {
  const hasTalk = hasCapability(device, 'talk');
  const hasOutput = hasCapability(device, 'siren') || hasCapability(device, 'light');

  return (
    <View style={[styles.row, appearance.compact && styles.compactRow]}>
      {hasTalk && (
        <TalkButton {...appearance} deviceId={device.id} onTalkingChange={onTalkingChange} />
      )}
      {hasTalk && <VolumeButton {...appearance} deviceId={device.id} />}
      {hasOutput && <OutputSwitches {...appearance} device={device} />}
      {hasCapability(device, SNAPSHOT_CAPABILITY) && (
        <SnapshotButton {...appearance} deviceId={device.id} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  compactRow: { gap: spacing.sm },
});
