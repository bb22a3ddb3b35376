import { opacity, radius, spacing } from '@tiltwatch/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Surface } from '../../../components/ui';
import { DEAD_ZONE_RATIO, PAD_DIRECTIONS } from './gestureAxes';
import { PadArrow } from './PadArrow';
import { PadBackground } from './PadBackground';
import { PadThumb } from './PadThumb';
import { TouchSurface } from './TouchSurface';
import { useHoldInput } from './useHoldInput';
import { usePadTouch } from './usePadTouch';
import type { Steering } from './useSteering';

interface PadProps {
  steering: Steering;
  size: number;
  surface: Surface;
  onGoHome: () => void;
}

/** Eight arrows and a joystick in one, with home at its centre. */
export function Pad({ steering: { sender, lock }, size, surface, onGoHome }: PadProps) {
  const { t } = useTranslation('steering');
  const input = useHoldInput(sender, 'pad');
  const disabled = lock !== null;
  const isOffline = lock?.reason === 'offline';
  const thumbSize = Math.round(size * DEAD_ZONE_RATIO) + spacing.xs;
  const { axes, thumbOffset, touchHandlers } = usePadTouch({
    input,
    padRadius: size / 2,
    maxThumbDistance: (size - thumbSize) / 2 - spacing.sm,
    disabled,
    onCenterTap: () => {
      if (!isOffline) onGoHome();
    },
  });

  return (
    <View role="group" aria-label={t('pad')} style={[styles.pad, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, disabled && styles.disabled]}>
        <PadBackground size={size} surface={surface} axes={axes} />
      </View>
      {PAD_DIRECTIONS.map((direction) => (
        <PadArrow
          key={direction}
          direction={direction}
          padSize={size}
          surface={surface}
          axes={axes}
          disabled={disabled}
          onNudge={input.nudgeInput}
        />
      ))}
      <PadThumb
        size={thumbSize}
        offset={thumbOffset}
        axes={axes}
        disabled={isOffline}
        onGoHome={onGoHome}
      />
      <TouchSurface {...touchHandlers} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  disabled: { opacity: opacity.disabled },
});
