import { colors, radius, sizes, spacing } from '@tiltwatch/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type PressableProps } from 'react-native';
import { AppText, Touchable, type Surface } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';

const MAX_LABEL_FONT_SCALE = 1.15;

export interface ControlAppearance {
  surface: Surface;
  /** Shows the icon alone. */
  compact?: boolean;
}

interface ControlButtonProps extends ControlAppearance, Omit<PressableProps, 'style'> {
  icon: LucideIcon;
  label: string;
  /** The fill while the control is on. */
  activeColor?: string;
  loading?: boolean;
  children?: ReactNode;
}

export function ControlButton({
  icon: Icon,
  label,
  activeColor,
  loading,
  surface,
  compact,
  disabled,
  children,
  ...pressableProps
}: ControlButtonProps) {
  const isOffline = useIsOffline();
  const iconColor = activeColor || surface === 'dark' ? colors.textInverse : colors.primary;

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      {...pressableProps}
      disabled={disabled || loading || isOffline}
      style={[styles.button, !compact && styles.labeledButton]}
    >
      <View
        style={[
          styles.disc,
          styles[surface],
          activeColor ? { backgroundColor: activeColor } : null,
        ]}
      >
        {loading ? (
          <ActivityIndicator aria-hidden color={iconColor} />
        ) : (
          <Icon size={sizes.icon} color={iconColor} />
        )}
      </View>
      {!compact && (
        <AppText
          variant="small"
          tone="secondary"
          surface={surface}
          centered
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {label}
        </AppText>
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.xxs },
  labeledButton: { flexGrow: 1, flexShrink: 1, maxWidth: 2 * sizes.touchTarget },
  disc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  light: { backgroundColor: colors.surface, borderColor: colors.hairline },
  dark: { backgroundColor: colors.glass, borderColor: colors.glassBorder },
});
