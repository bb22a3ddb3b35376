import { colors, radius, sizes, spacing } from '@tiltwatch/design-tokens';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
  disabled?: boolean;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
  disabled,
}: StepperProps) {
  const { t } = useTranslation('ui');

  function changeValue(delta: number) {
    const nextValue = Math.min(max, Math.max(min, value + delta));
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <View style={styles.stepper}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.controls}>
        <IconButton
          icon={Minus}
          label={t('decrease', { label })}
          onPress={() => changeValue(-step)}
          disabled={disabled || value <= min}
        />
        <AppText variant="bodyStrong" centered style={styles.value}>
          {formatValue(value)}
        </AppText>
        <IconButton
          icon={Plus}
          label={t('increase', { label })}
          onPress={() => changeValue(step)}
          disabled={disabled || value >= max}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  controls: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  value: { flexShrink: 1, minWidth: sizes.control, fontVariant: ['tabular-nums'] },
});
