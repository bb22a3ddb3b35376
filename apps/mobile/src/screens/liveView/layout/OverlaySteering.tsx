import { radius, spacing } from '@tiltwatch/design-tokens';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui';
import { LockNotice } from '../steering/LockNotice';
import { SpeedSlider } from '../steering/SpeedSlider';
import type { LiveView } from '../useLiveView';
import { PadAndZoom } from './PadAndZoom';

/** Leaves the speed slider a usable track on a camera with only a pad or only zoom. */
const MIN_WIDTH = 216;

export function OverlaySteering({ view }: { view: LiveView }) {
  const { steering, isDrawerOpen } = view;

  return (
    <View style={styles.steering}>
      <View style={styles.padAndZoom}>
        <PadAndZoom view={view} />
      </View>
      {!isDrawerOpen && (
        <Card surface="dark" style={styles.speed}>
          <SpeedSlider steering={steering} surface="dark" />
        </Card>
      )}
      {steering.lock && <LockNotice lock={steering.lock} surface="dark" />}
    </View>
  );
}

const styles = StyleSheet.create({
  steering: {
    minWidth: MIN_WIDTH,
    marginLeft: 'auto',
    paddingTop: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  padAndZoom: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  speed: { paddingVertical: 0, borderRadius: radius.pill },
});
