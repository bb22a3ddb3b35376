import { sizes, spacing } from '@tiltwatch/design-tokens';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui';
import { useLayout } from '../../../theme/useLayout';
import { DeviceControls } from '../controls';
import { PresetsPanel } from '../presets/PresetsPanel';
import { TourRow } from '../presets/TourRow';
import type { LiveView } from '../useLiveView';
import { SteeringCard } from './SteeringCard';

/** A shorter window has no room for both the pad and the labels of the device controls. */
const MIN_HEIGHT_FOR_LABELS = 690;

/** Steering is pinned to the bottom, under the thumb. What is above it scrolls if it must. */
export function PhoneControls({ view }: { view: LiveView }) {
  const { device, presets, visible, surface } = view;
  const { height } = useLayout();

  if (view.isDrawerOpen)
    return (
      <PresetsPanel
        controls={presets}
        onClose={() => view.setIsDrawerOpen(false)}
        style={styles.drawer}
      />
    );

  const deviceControls = visible.deviceControls && (
    <DeviceControls
      device={device}
      surface={surface}
      compact={visible.panTilt && height < MIN_HEIGHT_FOR_LABELS}
      onTalkingChange={view.setIsTalking}
    />
  );

  return (
    <>
      {visible.panTilt ? (
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          style={styles.scroller}
          contentContainerStyle={styles.scrollerContent}
        >
          {deviceControls}
          <Card style={styles.tour}>
            <TourRow controls={presets} />
          </Card>
        </ScrollView>
      ) : (
        <View style={styles.deviceControls}>{deviceControls}</View>
      )}
      {visible.steering && <SteeringCard view={view} />}
    </>
  );
}

const styles = StyleSheet.create({
  drawer: { flex: 1, marginTop: spacing.sm, marginHorizontal: spacing.sm },
  scroller: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget + 2 * spacing.sm },
  scrollerContent: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  tour: { paddingVertical: spacing.xs, paddingHorizontal: spacing.sm },
  deviceControls: { padding: spacing.lg },
});
