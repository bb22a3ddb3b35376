import { useIsFocused } from '@react-navigation/native';
import { sizes, spacing } from '@tiltwatch/design-tokens';
import { useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DeviceControls } from '../controls';
import type { LiveView } from '../useLiveView';
import { LiveBanners } from './LiveBanners';
import { OVERLAY_HEADER_HEIGHT, OverlayHeader } from './OverlayHeader';
import { OverlaySteering } from './OverlaySteering';
import { OverlayTour } from './OverlayTour';

const MIN_COLUMN_WIDTH = 252;
const MAX_COLUMN_WIDTH = 300;
/** Under the header and the picture's chips, and above its connection message. */
const BANNER_TOP = OVERLAY_HEADER_HEIGHT + sizes.touchTarget;

/** Dark glass over the picture: steering under the right thumb, and the rest under the left. */
export function OverlayControls({ view }: { view: LiveView }) {
  const { device, presets, visible, isDrawerOpen } = view;
  const isFocused = useIsFocused();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  const [areControlsShown, setAreControlsShown] = useState(true);

  return (
    <View style={[styles.overlay, { paddingBottom }]}>
      <StatusBar hidden={isFocused} />
      {!isDrawerOpen && (
        <OverlayHeader
          view={view}
          areControlsShown={areControlsShown}
          onToggleControls={() => setAreControlsShown(!areControlsShown)}
        />
      )}
      {!isDrawerOpen && (
        <View style={styles.banners}>
          <LiveBanners device={device} />
        </View>
      )}
      <View style={styles.columns}>
        {!isDrawerOpen && (
          <View style={styles.leftColumn}>
            {areControlsShown && visible.panTilt && <OverlayTour controls={presets} />}
            {areControlsShown && visible.deviceControls && (
              <View style={styles.deviceControls}>
                <DeviceControls
                  compact
                  device={device}
                  surface="dark"
                  onTalkingChange={view.setIsTalking}
                />
              </View>
            )}
          </View>
        )}
        {(areControlsShown || isDrawerOpen) && visible.steering && <OverlaySteering view={view} />}
      </View>
    </View>
  );
}

// The containers let touches through, so that the picture under them can be pinched.
const styles = StyleSheet.create({
  overlay: { flex: 1, padding: spacing.sm, pointerEvents: 'box-none' },
  banners: {
    position: 'absolute',
    top: BANNER_TOP,
    left: spacing.sm,
    width: MAX_COLUMN_WIDTH,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  // Wraps where the system refuses to rotate, as in a tablet's split view.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  leftColumn: {
    flexGrow: 1,
    flexBasis: MIN_COLUMN_WIDTH,
    maxWidth: MAX_COLUMN_WIDTH,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  deviceControls: { alignSelf: 'flex-start' },
});
