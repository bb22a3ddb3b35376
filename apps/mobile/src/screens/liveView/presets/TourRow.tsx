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
export function TourRow({ controls, surface = 'light' }: TourRowProps) {
  const { t } = useTranslation('presets');
  const { deviceId, presets } = controls;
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
        <>
          <IconTile icon={Route} />
          <View accessible style={styles.placeholder}>
            <AppText variant="label" surface={surface}>
              {t('tour.title')}
            </AppText>
            <AppText variant="caption" tone="secondary" surface={surface}>
              {t(isOffline || controls.loadError ? 'tour.notLoaded' : 'tour.loading')}
            </AppText>
          </View>
        </>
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
