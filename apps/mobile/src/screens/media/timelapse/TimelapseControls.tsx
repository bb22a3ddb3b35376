import type { TimelapseDay } from '@tiltwatch/contracts';
import { spacing } from '@tiltwatch/design-tokens';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, LabeledSlider } from '../../../components/ui';
import { formatTime } from '../../../utils/formatTime';
import { PlayButton } from '../PlayButton';
import type { PlayerAction, PlayerState } from './playerState';

interface TimelapseControlsProps {
  frames: TimelapseDay['frames'];
  state: PlayerState;
  dispatch: (action: PlayerAction) => void;
}

export function TimelapseControls({ frames, state, dispatch }: TimelapseControlsProps) {
  const { t } = useTranslation('media');
  const { targetIndex, visibleIndex, isPlaying } = state;
  const lastIndex = frames.length - 1;
  const visibleFrame = frames[visibleIndex ?? targetIndex];
  const seekTo = (index: number) => dispatch({ type: 'seek', index });

  return (
    <>
      <View style={styles.row}>
        <AppText variant="heading" style={styles.timestamp}>
          {visibleFrame && formatTime(visibleFrame.at, { withSeconds: true })}
        </AppText>
        <View style={styles.row}>
          <IconButton
            icon={StepBack}
            label={t('timelapse.previous')}
            disabled={targetIndex === 0}
            onPress={() => seekTo(targetIndex - 1)}
          />
          <PlayButton
            isPlaying={isPlaying}
            disabled={lastIndex === 0}
            onPress={() => dispatch({ type: 'toggle', lastIndex })}
          />
          <IconButton
            icon={StepForward}
            label={t('timelapse.next')}
            disabled={targetIndex >= lastIndex}
            onPress={() => seekTo(targetIndex + 1)}
          />
        </View>
      </View>
      {lastIndex > 0 && (
        <LabeledSlider
          label={t('timelapse.frame')}
          value={targetIndex}
          min={0}
          max={lastIndex}
          formatValue={(index) =>
            t('timelapse.frameNumber', { number: index + 1, frameCount: frames.length })
          }
          onChange={seekTo}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  timestamp: { fontVariant: ['tabular-nums'] },
});
