import type { Preset } from '@tiltwatch/contracts';
import { spacing } from '@tiltwatch/design-tokens';
import Route from 'lucide-react-native/icons/route';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText, IconTile, type Surface } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useSession } from '../../../hooks/useSession';
import type { Tour } from '../../../services/steering/steeringQueries';
import { DwellCountdown } from './DwellCountdown';
import { canResumeTour, summarizeTour } from './tourSummary';

interface TourStatusProps {
  tour: Tour;
  presets: Preset[];
  surface: Surface;
}

export function TourStatus({ tour, presets, surface }: TourStatusProps) {
  const isOffline = useIsOffline();
  const { title, detail } = summarizeTour(tour, presets, useSession().username);
  const currentPoint = presets.find(({ id }) => id === tour.currentPresetId);
  const isInterrupted = canResumeTour(tour, presets);
  // The row keeps its height from one point to the next, whatever their names.
  const lineCount = tour.running ? 1 : 2;

  useEffect(() => {
    if (isInterrupted) AccessibilityInfo.announceForAccessibility(title);
  }, [isInterrupted, title]);

  return (
    <>
      {tour.phase === 'dwelling' && currentPoint && !isOffline ? (
        <DwellCountdown tour={tour} dwellSec={currentPoint.dwellSec} surface={surface} />
      ) : (
        // The Resume button needs the icon's width.
        !isInterrupted && <IconTile icon={Route} />
      )}
      <View accessible style={styles.texts}>
        <AppText variant="label" surface={surface} numberOfLines={lineCount}>
          {title}
        </AppText>
        <AppText variant="caption" tone="secondary" surface={surface} numberOfLines={lineCount}>
          {detail}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, paddingLeft: spacing.xs },
});
