import type { TimelapseDay } from '@tiltwatch/contracts';
import { colors, radius, spacing } from '@tiltwatch/design-tokens';
import { useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui';
import { useLayout } from '../../../theme/useLayout';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { FrameStack } from './FrameStack';
import { FRAME_INTERVAL_MS, INITIAL_PLAYER_STATE, reducePlayerState } from './playerState';
import { TimelapseControls } from './TimelapseControls';

export const FRAME_ASPECT_RATIO = 16 / 9;

interface TimelapsePlayerProps {
  frames: TimelapseDay['frames'];
}

export function TimelapsePlayer({ frames }: TimelapsePlayerProps) {
  const { isLandscape, isTablet } = useLayout();
  const isScreenVisible = useIsScreenVisible();
  const [state, dispatch] = useReducer(reducePlayerState, INITIAL_PLAYER_STATE);
  const { isPlaying } = state;
  const lastIndex = frames.length - 1;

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
        <TimelapseControls frames={frames} state={state} dispatch={dispatch} />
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
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
