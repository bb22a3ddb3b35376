import { sizes, spacing } from '@tiltwatch/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { AppText, IconTile, Touchable } from '../../../components/ui';

// The button shares a row of fixed width with the pad.
const MAX_FONT_SCALE = 1.25;

interface ShortcutButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function ShortcutButton({ icon, label, onPress, disabled }: ShortcutButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.button}
    >
      <IconTile icon={icon} />
      <AppText variant="small" tone="secondary" centered maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget + spacing.lg, alignItems: 'center', gap: spacing.xs },
});
