import Slider from '@react-native-community/slider';
import { colors, sizes, spacing } from '@tiltwatch/design-tokens';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, TEXT_COLORS } from './AppText';
import type { Surface } from './surface';

interface LabeledSliderProps {
  label: string;
  /** An integer. After a release the thumb returns here, so a failed write reverts it. */
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  /** Called on release, and for each adjustment made with a screen reader. */
  onChange: (value: number) => void;
  /** Puts the label, the track and the value on one line. */
  inline?: boolean;
  surface?: Surface;
  disabled?: boolean;
}

export function LabeledSlider({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
  inline,
  surface = 'light',
  disabled = false,
}: LabeledSliderProps) {
  const dragProps = useSliderDrag(value, onChange);
  const valueText = formatValue(dragProps.value);
  const tintColor = disabled ? colors.outline : TEXT_COLORS[surface].primary;

  const slider = (
    <Slider
      {...dragProps}
      // The library passes props straight to its native view, which does not read aria-label.
      accessibilityLabel={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={dragProps.value}
      aria-disabled={disabled}
      minimumValue={min}
      maximumValue={max}
      step={step}
      disabled={disabled}
      tapToSeek
      thumbTintColor={tintColor}
      minimumTrackTintColor={tintColor}
      maximumTrackTintColor={surface === 'dark' ? colors.glassTrack : colors.track}
      style={[styles.slider, inline && styles.inlineSlider]}
    />
  );

  return (
    <View>
      <View style={styles.labelLine}>
        <AppText variant="label" surface={surface} style={styles.label}>
          {label}
        </AppText>
        {inline && slider}
        <AppText variant="mono" tone="secondary" surface={surface}>
          {valueText}
        </AppText>
      </View>
      {!inline && slider}
    </View>
  );
}

/** Holds the value under the finger during a drag, and reports it once on release. */
function useSliderDrag(value: number, onChange: (value: number) => void) {
  const [dragValue, setDragValue] = useState<number | null>(null);
  const isDragging = useRef(false);

  return {
    value: dragValue ?? value,
    onSlidingStart() {
      isDragging.current = true;
    },
    onValueChange(nextValue: number) {
      // A screen reader changes the value with no start or complete event.
      if (isDragging.current) setDragValue(nextValue);
      else if (nextValue !== value) onChange(nextValue);
    },
    onSlidingComplete(nextValue: number) {
      isDragging.current = false;
      setDragValue(null);
      if (nextValue !== value) onChange(nextValue);
    },
  };
}

const styles = StyleSheet.create({
  labelLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  label: { flexShrink: 1 },
  // As a row, the library's wrapper stretches Android's short SeekBar to the full touch target.
  slider: { flexDirection: 'row', height: sizes.touchTarget },
  inlineSlider: { flex: 1, minWidth: sizes.touchTarget },
});
