import {
  colors,
  elevation,
  fonts,
  radius,
  sizes,
  spacing,
  typography,
} from '@tiltwatch/design-tokens';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';

// The keyboard must not capitalise or correct a password while it is revealed.
const SECURE_INPUT_PROPS: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

interface FieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry' | 'editable'> {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string | null;
  /** Masks the text, and adds a button that reveals it. */
  secure?: boolean;
  mono?: boolean;
  /** Shows a search icon, and the label as the placeholder. */
  search?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({ label, hint, error, secure, mono, search, ...inputProps }: FieldProps) {
  const { t } = useTranslation('ui');
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      {!search && <AppText variant="label">{label}</AppText>}
      <View
        style={[
          styles.frame,
          inputProps.readOnly && styles.readOnly,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {search && (
          <View style={styles.searchIcon}>
            <Search size={sizes.icon} color={colors.textSecondary} />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholder={search ? label : undefined}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          {...(secure && SECURE_INPUT_PROPS)}
          {...inputProps}
          secureTextEntry={secure && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, mono && styles.mono]}
        />
        {secure && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            ghost
          />
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  readOnly: { borderColor: colors.hairline, backgroundColor: colors.surfaceMuted },
  focused: { borderColor: colors.primary, boxShadow: elevation.focusRing },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    color: colors.ink,
    // No lineHeight: iOS draws single-line input text off-centre with one.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The frame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  searchIcon: { marginLeft: spacing.lg, marginRight: -spacing.sm },
  mono: { fontFamily: fonts.mono },
});
