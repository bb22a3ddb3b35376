import type { TimelapseDay } from '@tiltwatch/contracts';
import { useEffect, useReducer } from 'react';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { FrameStack } from './FrameStack';
import { FRAME_INTERVAL_MS, INITIAL_PLAYER_STATE, reducePlayerState } from './playerState';
import { TimelapseCard } from './TimelapseCard';
import { TimelapseControls } from './TimelapseControls';

interface TimelapsePlayerProps {
  frames: TimelapseDay['frames'];
}

export function TimelapsePlayer({ frames }: TimelapsePlayerProps) {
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
    <TimelapseCard
      picture={
        <FrameStack
          frames={frames}
          state={state}
          onLoadEnd={(index, result) => dispatch({ type: 'finishLoad', index, result })}
        />
      }
    >
      <TimelapseControls frames={frames} state={state} dispatch={dispatch} />
    </TimelapseCard>
  );
}
