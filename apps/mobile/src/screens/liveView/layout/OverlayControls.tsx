import { useIsFocused } from '@react-navigation/native';
import { radius, spacing } from '@tiltwatch/design-tokens';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../../components/ui';
import { DeviceControls } from '../controls';
import { LockNotice } from '../steering/LockNotice';
import { SpeedSlider } from '../steering/SpeedSlider';
import type { LiveView } from '../useLiveView';
import { LiveBanners } from './LiveBanners';
import { OverlayHeader } from './OverlayHeader';
import { OverlayTour } from './OverlayTour';
import { PadAndZoom } from './PadAndZoom';

const MAX_NOTICE_WIDTH = 320;

/** Dark glass over the picture: steering under the right thumb, and the rest under the left. */
export function OverlayControls({ view }: { view: LiveView }) {
  const { device, presets, steering, visible } = view;
  const isFocused = useIsFocused();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);

  return (
    <View style={[styles.overlay, { paddingBottom }]}>
      <StatusBar hidden={isFocused} />
      <OverlayHeader view={view} />
      <View style={styles.columns}>
        {!view.isDrawerOpen && (
          <View style={styles.leftColumn}>
            <LiveBanners device={device} />
            {visible.panTilt && <OverlayTour controls={presets} />}
            {visible.deviceControls && (
              <DeviceControls
                compact
                device={device}
                surface="dark"
                onTalkingChange={view.setIsTalking}
              />
            )}
          </View>
        )}
        {visible.steering && (
          <View style={styles.rightColumn}>
            <View style={styles.padAndZoom}>
              <PadAndZoom view={view} surface="dark" />
            </View>
            <Card surface="dark" style={styles.speed}>
              <SpeedSlider steering={steering} surface="dark" />
            </Card>
            {steering.lock && <LockNotice lock={steering.lock} surface="dark" />}
          </View>
        )}
      </View>
    </View>
  );
}

// The containers let touches through, so that the picture under them can be pinched.
const styles = StyleSheet.create({
  overlay: { flex: 1, padding: spacing.sm, pointerEvents: 'box-none' },
  columns: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  leftColumn: { flex: 1, maxWidth: MAX_NOTICE_WIDTH, gap: spacing.sm, pointerEvents: 'box-none' },
  rightColumn: { marginLeft: 'auto', gap: spacing.sm, pointerEvents: 'box-none' },
  padAndZoom: { flexDirection: 'row-reverse', alignItems: 'center', gap: spacing.sm },
  speed: { paddingVertical: 0, borderRadius: radius.pill },
});
