import { spacing } from '@tiltwatch/design-tokens';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui';
import { DeviceControls } from '../controls';
import { PresetsPanel } from '../presets/PresetsPanel';
import type { LiveView } from '../useLiveView';
import { SteeringCard } from './SteeringCard';

export function TabletControls({ view }: { view: LiveView }) {
  const { device, presets, visible, mode } = view;
  if (!visible.deviceControls) return null;

  const cards = (
    <>
      {visible.steering && <SteeringCard view={view} />}
      <Card style={styles.deviceControls}>
        <DeviceControls device={device} surface="light" onTalkingChange={view.setIsTalking} />
      </Card>
    </>
  );

  if (mode === 'tabletLandscape' || !visible.panTilt)
    return <View style={styles.row}>{cards}</View>;

  return (
    <View style={[styles.row, styles.fill]}>
      <View style={[styles.column, styles.fill]}>{cards}</View>
      <PresetsPanel controls={presets} style={styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.md },
  column: { flexDirection: 'column-reverse', gap: spacing.md },
  fill: { flex: 1 },
  deviceControls: { flex: 1, justifyContent: 'center' },
});
