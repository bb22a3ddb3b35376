import { colors, radius, sizes, spacing } from '@tiltwatch/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps extends AccessibilityProps {
  label: string;
  onPress: () => void;
  /** A `button` opens a picker and shows a chevron. A `checkbox` reports `selected` as checked. */
  role?: 'button' | 'checkbox';
  icon?: LucideIcon;
  selected?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'checkbox',
  icon: Icon,
  selected = false,
  ...touchableProps
}: ChipProps) {
  const opensPicker = role === 'button';
  const color = selected ? colors.textInverse : colors.ink;

  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={opensPicker ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.chip, opensPicker && styles.picker, selected && styles.selected]}
    >
      {Icon && (
        <View aria-hidden>
          <Icon size={sizes.iconSmall} color={color} />
        </View>
      )}
      <AppText variant="label" numberOfLines={1} style={[styles.label, { color }]}>
        {label}
      </AppText>
      {opensPicker && (
        <View aria-hidden>
          <ChevronDown size={sizes.iconSmall} color={color} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  picker: { paddingHorizontal: spacing.md },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
