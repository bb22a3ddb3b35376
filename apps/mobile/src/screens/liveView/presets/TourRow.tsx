import { sizes, spacing } from '@tiltwatch/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, InlineError, Toggle, type Surface } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { describeError } from '../../../services/requestError';
import { canTour } from './presetList';
import { TourStatus } from './TourStatus';
import { canResumeTour } from './tourSummary';
import type { PresetControls } from './usePresets';
import { useTour } from './useTour';

interface TourRowProps {
  controls: PresetControls;
  surface?: Surface;
}

/** The tour's status and switch, and the button that resumes it after a manual input. */
export function TourRow({ controls: { deviceId, presets }, surface = 'light' }: TourRowProps) {
  const { t } = useTranslation('presets');
  const isOffline = useIsOffline();
  const { tour, loadError, reloadTour, setTour, isPending } = useTour(deviceId);
  const isRunning = tour?.running ?? false;

  if (!tour && loadError && !isOffline)
    return <InlineError message={describeError(loadError)} onRetry={reloadTour} />;

  return (
    <View style={styles.row}>
      {tour && presets ? (
        <TourStatus tour={tour} presets={presets} surface={surface} />
      ) : (
        <AppText variant="label" tone="secondary" surface={surface} style={styles.placeholder}>
          {t('tour.title')}
        </AppText>
      )}
      {tour && presets && canResumeTour(tour, presets) && (
        <Button
          compact
          variant={surface === 'dark' ? 'primary' : 'secondary'}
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
        disabled={isOffline || (!isRunning && !canTour(presets ?? []))}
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
  placeholder: { flex: 1, paddingLeft: spacing.xs },
  resume: { paddingHorizontal: spacing.md },
});
