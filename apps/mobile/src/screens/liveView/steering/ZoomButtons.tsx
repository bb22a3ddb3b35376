import { radius, spacing } from '@tiltwatch/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText, type Surface } from '../../../components/ui';
import { CONTROL_COLORS } from './controlColors';
import type { Point } from './gestureAxes';
import { TouchSurface, type TouchHandlers } from './TouchSurface';
import { playHaptic, useHoldInput } from './useHoldInput';
import type { Steering } from './useSteering';
import { ZoomButton } from './ZoomButton';

interface ZoomButtonsProps {
  steering: Steering;
  /** The height, or the width when `horizontal`. */
  length: number;
  horizontal: boolean;
  surface: Surface;
}

/** Plus and minus on one track. Each takes half of it, and a finger can slide between them. */
export function ZoomButtons({ steering, length, horizontal, surface }: ZoomButtonsProps) {
  const { t } = useTranslation('steering');
  const { sender, lock, zoomAxis } = steering;
  const { pressInput, updateInput, releaseInput, nudgeInput } = useHoldInput(sender, 'zoomButtons');
  const disabled = lock !== null;
  const { background, border } = CONTROL_COLORS[surface];
  const buttonProps = { zoomAxis, surface, disabled, onNudge: nudgeInput };

  function getZoomAt(point: Point): number {
    'worklet';
    const isOnPlus = horizontal ? point.x > length / 2 : point.y < length / 2;
    return isOnPlus ? 1 : -1;
  }

  const touchHandlers: TouchHandlers = {
    onTouchStart: (point) => {
      'worklet';
      if (disabled) return;
      zoomAxis.set(getZoomAt(point));
      scheduleOnRN(pressInput, { zoom: zoomAxis.get() });
      scheduleOnRN(playHaptic);
    },
    onTouchMove: (point) => {
      'worklet';
      if (disabled || getZoomAt(point) === zoomAxis.get()) return;
      zoomAxis.set(getZoomAt(point));
      scheduleOnRN(updateInput, { zoom: zoomAxis.get() });
    },
    onTouchEnd: () => {
      'worklet';
      zoomAxis.set(0);
      scheduleOnRN(releaseInput);
    },
  };

  return (
    <View
      style={[
        styles.track,
        horizontal ? [styles.horizontal, { width: length }] : { height: length },
        { backgroundColor: background, borderColor: border },
      ]}
    >
      <ZoomButton zoom={1} {...buttonProps} />
      <AppText
        aria-hidden
        variant="small"
        tone="secondary"
        surface={surface}
        allowFontScaling={false}
      >
        {t('zoom')}
      </AppText>
      <ZoomButton zoom={-1} {...buttonProps} />
      <TouchSurface {...touchHandlers} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  horizontal: { flexDirection: 'row-reverse' },
});
