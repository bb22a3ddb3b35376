import { useQuery } from '@tanstack/react-query';
import { spacing } from '@tiltwatch/design-tokens';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui';
import { getTourOptions } from '../../../services/steering/steeringQueries';
import { TourRow } from '../presets/TourRow';
import { canResumeTour } from '../presets/tourSummary';
import type { PresetControls } from '../presets/usePresets';

/** Covers part of the picture, so it shows only a tour that is running or was interrupted. */
export function OverlayTour({ controls }: { controls: PresetControls }) {
  const { deviceId, presets = [] } = controls;
  const { data: tour } = useQuery(getTourOptions(deviceId));
  if (!tour || !(tour.running || canResumeTour(tour, presets))) return null;

  return (
    <Card surface="dark" style={styles.card}>
      <TourRow controls={controls} surface="dark" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.sm },
});
