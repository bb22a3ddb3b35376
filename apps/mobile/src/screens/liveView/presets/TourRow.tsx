import { sizes, spacing } from '@tiltwatch/design-tokens';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  IconTile,
  InlineError,
  Toggle,
  type Surface,
} from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useSession } from '../../../hooks/useSession';
import { describeError } from '../../../services/requestError';
import { DwellCountdown } from './DwellCountdown';
import { canTour } from './presetList';
import { canResumeTour, summarizeTour } from './tourSummary';
import type { PresetControls } from './usePresets';
import { useTour } from './useTour';

interface TourRowProps {
  controls: PresetControls;
  surface?: Surface;
}

/** The tour's switch and progress, or why it stopped and the button that resumes it. */
export function TourRow({ controls, surface = 'light' }: TourRowProps) {
  const { t } = useTranslation('presets');
  const { username } = useSession();
  const isOffline = useIsOffline();
  const { deviceId, presets = [] } = controls;
  const { tour, loadError, reloadTour, setTour, isPending } = useTour(deviceId);

  if (!tour && loadError && !isOffline)
    return <InlineError message={describeError(loadError)} onRetry={reloadTour} />;

  const isRunning = tour?.running ?? false;
  const isLoaded = tour !== undefined && controls.presets !== undefined;
  const summary = isLoaded ? summarizeTour(tour, presets, username) : null;
  const canResume = isLoaded && canResumeTour(tour, presets);
  const currentPoint = presets.find(({ id }) => id === tour?.currentPresetId);

  return (
    <View style={styles.row}>
      {tour?.phase === 'dwelling' && currentPoint && !isOffline ? (
        <DwellCountdown tour={tour} dwellSec={currentPoint.dwellSec} surface={surface} />
      ) : (
        !canResume && <IconTile icon={Route} />
      )}
      <View accessible style={styles.texts}>
        <AppText variant="label" surface={surface} numberOfLines={2}>
          {summary?.title ?? t('tour.title')}
        </AppText>
        {summary?.detail ? (
          <AppText variant="caption" tone="secondary" surface={surface} numberOfLines={2}>
            {summary.detail}
          </AppText>
        ) : null}
      </View>
      {canResume && (
        <Button
          compact
          variant="secondary"
          label={t('tour.resume')}
          aria-label={t('tour.resumeLabel')}
          onPress={() => setTour({ running: true, resume: true })}
          disabled={isOffline || isPending}
          style={styles.resume}
        />
      )}
      <Toggle
        label={t('tour.title')}
        value={isRunning}
        onChange={(running) => setTour({ running })}
        loading={isPending}
        disabled={isOffline || (!isRunning && !canTour(presets))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  texts: { flex: 1, paddingLeft: spacing.xs },
  resume: { paddingHorizontal: spacing.md },
});
