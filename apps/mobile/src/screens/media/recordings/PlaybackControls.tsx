import { spacing } from '@tiltwatch/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, LabeledSlider } from '../../../components/ui';
import { useLayout } from '../../../theme/useLayout';
import { PlayButton } from '../PlayButton';
import { formatDuration } from './formatDuration';

interface PlaybackControlsProps {
  isPlaying: boolean;
  positionSec: number;
  durationSec: number;
  onToggle: () => void;
  onSeek: (positionSec: number) => void;
}

export function PlaybackControls({
  isPlaying,
  positionSec,
  durationSec,
  onToggle,
  onSeek,
}: PlaybackControlsProps) {
  const { t } = useTranslation('media');
  const { isLandscape } = useLayout();
  const duration = formatDuration(durationSec);

  return (
    <Card surface="dark" style={[styles.controls, isLandscape && styles.singleLine]}>
      <PlayButton surface="dark" isPlaying={isPlaying} onPress={onToggle} />
      <View style={styles.slider}>
        <LabeledSlider
          surface="dark"
          label={t('recordings.position')}
          inline={isLandscape}
          value={positionSec}
          min={0}
          max={Math.max(durationSec, 1)}
          formatValue={(valueSec) =>
            t('recordings.progress', { position: formatDuration(valueSec), duration })
          }
          onChange={onSeek}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  singleLine: { paddingTop: spacing.xs, paddingLeft: spacing.xs },
  slider: { flex: 1 },
});
