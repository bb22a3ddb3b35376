import { colors, sizes, spacing, tones } from '@tiltwatch/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: colors.textInverse, background: colors.primary },
  secondary: tones.primary,
  danger: { foreground: colors.textInverse, background: colors.danger },
  ghost: { foreground: colors.primary, background: 'transparent' },
};

export interface ButtonProps extends AccessibilityProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  compact,
  loading,
  disabled,
  style,
  ...accessibilityProps
}: ButtonProps) {
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      {...accessibilityProps}
      onPress={() => onPress()}
      disabled={disabled || loading}
      style={[
        styles.button,
        compact && styles.compact,
        loading && styles.loading,
        { backgroundColor: background },
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={foreground} />}
      {Icon && !loading && (
        <View aria-hidden>
          <Icon size={compact ? sizes.iconSmall : sizes.icon} color={foreground} />
        </View>
      )}
      <AppText variant="button" centered style={[styles.label, { color: foreground }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
    borderRadius: sizes.control / 2,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  loading: { opacity: 1 },
  label: { flexShrink: 1 },
});
