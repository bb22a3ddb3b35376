import { colors, elevation, radius, spacing } from '@tiltwatch/design-tokens';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { Option, OptionValue } from './options';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends OptionValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            disabled={disabled}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" tone={isSelected ? 'primary' : 'secondary'} centered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xxs,
    borderRadius: radius.control + spacing.xxs,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    padding: spacing.sm,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.surface, boxShadow: elevation.control },
});
