import { colors, elevation, radius, sizes } from '@tiltwatch/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { TEXT_COLORS } from './AppText';
import type { Surface } from './surface';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  surface?: Surface;
  /** Draws no background, for use inside a card, header or field. */
  ghost?: boolean;
  /** When defined, the button has the switch role and this state. */
  selected?: boolean;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  surface = 'light',
  ghost,
  selected,
  loading,
  disabled,
  style,
}: IconButtonProps) {
  const color = selected ? colors.textInverse : TEXT_COLORS[surface].default;

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={selected}
      aria-busy={loading}
      onPress={() => onPress()}
      disabled={disabled || loading}
      style={[styles.button, !ghost && styles[surface], selected && styles.selected, style]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon size={sizes.icon} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  light: { backgroundColor: colors.surface, boxShadow: elevation.control },
  dark: { backgroundColor: colors.glass, borderWidth: 1, borderColor: colors.glassBorder },
  selected: { backgroundColor: colors.primary },
});
