import { colors, radius, sizes } from '@tiltwatch/design-tokens';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

const MARK_SIZE = 24;

interface SelectionMarkProps {
  selected: boolean;
}

/** Decorative: the control that contains it carries the role and `aria-checked`. */
export function SelectionMark({ selected }: SelectionMarkProps) {
  return (
    <View aria-hidden style={[styles.mark, selected && styles.selected]}>
      {selected && <Check size={sizes.iconSmall} color={colors.textInverse} strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
