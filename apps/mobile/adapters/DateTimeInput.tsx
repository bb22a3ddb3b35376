import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { colors, opacity, radius, sizes, spacing, typography } from '@tiltwatch/design-tokens';
import { format } from 'date-fns/format';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import type { DateTimeInputProps } from '../src/platform';

function IosDateTimeInput({ onChange, ...pickerProps }: DateTimeInputProps) {
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accentColor={colors.primary}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android's picker is only a dialog, so this draws the control that opens it. */
function AndroidDateTimeInput({
  mode,
  value,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DateTimeInputProps) {
  const text = format(value, mode === 'date' ? 'd MMM yyyy' : 'HH:mm');

  function openPicker() {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: true,
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-valuetext={text}
      style={({ pressed }) => [styles.control, pressed && styles.pressed]}
      onPress={openPicker}
    >
      <Text style={styles.text}>{text}</Text>
    </Pressable>
  );
}

export const DateTimeInput = Platform.OS === 'ios' ? IosDateTimeInput : AndroidDateTimeInput;

const styles = StyleSheet.create({
  control: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  pressed: { opacity: opacity.pressed },
  text: { ...typography.bodyStrong, color: colors.ink },
});
