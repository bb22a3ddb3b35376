import { sizes, spacing } from '@tiltwatch/design-tokens';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui';
import { DeviceControls } from '../controls';
import { PresetsPanel } from '../presets/PresetsPanel';
import { TourRow } from '../presets/TourRow';
import type { LiveView } from '../useLiveView';
import { SteeringCard } from './SteeringCard';

/** Steering is pinned to the bottom, under the thumb. What is above it scrolls if it must. */
export function PhoneControls({ view }: { view: LiveView }) {
  const { device, presets, visible } = view;

  if (view.isDrawerOpen)
    return (
      <PresetsPanel
        controls={presets}
        onClose={() => view.setIsDrawerOpen(false)}
        style={styles.drawer}
      />
    );

  return (
    <>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {visible.deviceControls && (
          <DeviceControls device={device} surface="light" onTalkingChange={view.setIsTalking} />
        )}
        {visible.panTilt && (
          <Card style={styles.tour}>
            <TourRow controls={presets} />
          </Card>
        )}
      </ScrollView>
      {visible.steering && (
        <View style={styles.steering}>
          <SteeringCard view={view} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  drawer: { flex: 1, marginTop: spacing.sm, marginHorizontal: spacing.sm },
  scroller: { flex: 1, minHeight: sizes.row + spacing.lg },
  content: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  tour: { paddingVertical: spacing.xs, paddingHorizontal: spacing.sm },
  steering: { paddingHorizontal: spacing.lg },
});
