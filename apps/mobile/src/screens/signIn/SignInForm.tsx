import { LIMITS } from '@tiltwatch/contracts';
import { spacing } from '@tiltwatch/design-tokens';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { Button, Card, Field, InlineError } from '../../components/ui';
import { useSignInForm } from './useSignInForm';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;
const NEXT_KEY = { returnKeyType: 'next', submitBehavior: 'submit' } as const;

export function SignInForm() {
  const { t } = useTranslation('signIn');
  const form = useSignInForm();
  const usernameRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);

  return (
    <Card style={styles.card}>
      <Field
        {...form.getFieldProps('address')}
        {...VERBATIM_INPUT}
        {...NEXT_KEY}
        label={t('serverAddress')}
        placeholder={t('serverAddressPlaceholder')}
        inputMode="url"
        onSubmitEditing={() => usernameRef.current?.focus()}
      />
      <Field
        {...form.getFieldProps('username')}
        {...VERBATIM_INPUT}
        {...NEXT_KEY}
        ref={usernameRef}
        label={t('username')}
        autoComplete="username"
        maxLength={LIMITS.maxUsernameLength}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <Field
        {...form.getFieldProps('password')}
        {...VERBATIM_INPUT}
        ref={passwordRef}
        label={t('password')}
        secure
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <InlineError
        message={form.errorMessage}
        onRetry={form.canRetry ? form.submitForm : undefined}
      />
      <Button label={t('submit')} loading={form.isPending} onPress={form.submitForm} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
