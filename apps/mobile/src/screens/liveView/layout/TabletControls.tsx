import { spacing } from '@tiltwatch/design-tokens';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui';
import { DeviceControls } from '../controls';
import { PresetsPanel } from '../presets/PresetsPanel';
import { LockNotice } from '../steering/LockNotice';
import { SpeedSlider } from '../steering/SpeedSlider';
import type { LiveView } from '../useLiveView';
import { PadAndZoom } from './PadAndZoom';

export function TabletControls({ view }: { view: LiveView }) {
  const { device, presets, steering, visible, mode } = view;
  if (!visible.deviceControls && !visible.steering) return null;

  return (
    <>
      {mode === 'tabletPortrait' && visible.panTilt && (
        <PresetsPanel controls={presets} style={styles.panel} />
      )}
      <Card style={styles.card}>
        <PadAndZoom view={view} surface="light" />
        <View style={styles.column}>
          {visible.steering && <SpeedSlider steering={steering} surface="light" />}
          <DeviceControls device={device} surface="light" onTalkingChange={view.setIsTalking} />
        </View>
        {visible.steering && steering.lock && <LockNotice lock={steering.lock} surface="light" />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, marginTop: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    marginTop: spacing.md,
    padding: spacing.xxl,
  },
  column: { flex: 1, gap: spacing.xxl, paddingLeft: spacing.xl },
});
