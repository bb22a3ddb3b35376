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

  const deviceControls = (
    <DeviceControls device={device} surface="light" onTalkingChange={view.setIsTalking} />
  );
  const speedSlider = visible.steering && <SpeedSlider steering={steering} surface="light" />;
  const lockNotice = visible.steering && steering.lock && (
    <LockNotice lock={steering.lock} surface="light" />
  );

  if (mode === 'tabletPortrait' && visible.panTilt)
    return (
      <View style={styles.columns}>
        <Card style={styles.tallCard}>
          <View style={styles.tallCardTop}>{deviceControls}</View>
          <View style={styles.padAndZoom}>
            <PadAndZoom view={view} />
            {lockNotice}
          </View>
          {speedSlider}
        </Card>
        <PresetsPanel controls={presets} style={styles.panel} />
      </View>
    );

  return (
    <Card style={styles.wideCard}>
      {visible.steering && (
        <View style={styles.wideCardStart}>
          <PadAndZoom view={view} />
          {lockNotice}
        </View>
      )}
      <View style={styles.wideCardEnd}>
        {speedSlider}
        {deviceControls}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.md, marginTop: spacing.md },
  panel: { width: '50%' },
  tallCard: { flex: 1, gap: spacing.xxxl, paddingBottom: spacing.xxxl },
  // The five controls need most of the card's padding on the narrowest tablet.
  tallCardTop: { flex: 1, justifyContent: 'center', marginHorizontal: -spacing.md },
  padAndZoom: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingTop: spacing.xl,
  },
  wideCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    marginTop: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingVertical: 0,
  },
  wideCardStart: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  wideCardEnd: {
    flex: 1,
    gap: spacing.xxl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxl,
  },
});
