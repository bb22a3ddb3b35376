import type { TimelapseDay } from '@tiltwatch/contracts';
import { colors, radius, spacing } from '@tiltwatch/design-tokens';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconButton, LabeledSlider } from '../../../components/ui';
import { useLayout } from '../../../theme/useLayout';
import { formatDateTime } from '../../../utils/formatTime';
import { PlayButton } from '../PlayButton';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { FrameStack } from './FrameStack';
import { FRAME_INTERVAL_MS, INITIAL_PLAYER_STATE, reducePlayerState } from './playerState';

export const FRAME_ASPECT_RATIO = 16 / 9;

interface TimelapsePlayerProps {
  frames: TimelapseDay['frames'];
}

export function TimelapsePlayer({ frames }: TimelapsePlayerProps) {
  const { t } = useTranslation('media');
  const { isLandscape, isTablet } = useLayout();
  const isScreenVisible = useIsScreenVisible();
  const [state, dispatch] = useReducer(reducePlayerState, INITIAL_PLAYER_STATE);
  const { targetIndex, visibleIndex, isPlaying } = state;
  const lastIndex = frames.length - 1;
  const visibleFrame = frames[visibleIndex ?? targetIndex];
  const seekTo = (index: number) => dispatch({ type: 'seek', index });

  useEffect(() => {
    if (!isPlaying || !isScreenVisible) return;
    const timer = setInterval(() => dispatch({ type: 'tick', lastIndex }), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, isScreenVisible, lastIndex]);

  return (
    <Card style={[styles.player, isLandscape && styles.sideBySide]}>
      <View
        style={[styles.stage, isLandscape && (isTablet ? styles.wideColumn : styles.narrowColumn)]}
      >
        <FrameStack
          frames={frames}
          state={state}
          onLoadEnd={(index, result) => dispatch({ type: 'finishLoad', index, result })}
        />
      </View>
      <View style={[styles.controls, isLandscape && styles.remainingWidth]}>
        <AppText variant="heading" centered style={styles.timestamp}>
          {visibleFrame && formatDateTime(visibleFrame.at, { withSeconds: true })}
        </AppText>
        <View style={styles.buttons}>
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
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  player: { gap: 0, padding: spacing.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  stage: {
    aspectRatio: FRAME_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.stage,
  },
  narrowColumn: { width: '42%' },
  wideColumn: { width: '72%' },
  remainingWidth: { flex: 1 },
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  timestamp: { fontVariant: ['tabular-nums'] },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
});
