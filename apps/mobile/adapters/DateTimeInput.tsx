import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { colors, opacity, radius, sizes, spacing } from '@tiltwatch/design-tokens';
import { format } from 'date-fns/format';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { AppText } from '../src/components/ui';
import type { DateTimeInputProps } from '../src/platform';
import { formatTime } from '../src/utils/formatTime';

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
  const text = mode === 'date' ? format(value, 'd MMM yyyy') : formatTime(value);

  function openPicker() {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: uses24HourClock(),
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
      <AppText variant="bodyStrong">{text}</AppText>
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
});
