import { spacing } from '@tiltwatch/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { InlineError } from './InlineError';

export interface Confirmation {
  /** A question that names the object of the action. */
  title: string;
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  confirmDisabled?: boolean;
  /** The request is in flight. The sheet cannot be closed, so that a failure is always seen. */
  pending?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmationContent({
  message,
  confirmLabel,
  confirmVariant = 'danger',
  confirmDisabled,
  pending,
  error,
  onConfirm,
  onClose,
  children,
}: Confirmation) {
  const { t } = useTranslation('ui');

  return (
    <>
      <AppText tone="secondary">{message}</AppText>
      {children}
      <InlineError message={error} />
      <View style={styles.buttons}>
        <Button
          label={t('cancel')}
          variant="secondary"
          onPress={onClose}
          disabled={pending}
          style={styles.button}
        />
        <Button
          label={confirmLabel}
          variant={confirmVariant}
          onPress={onConfirm}
          loading={pending}
          disabled={confirmDisabled}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, paddingTop: spacing.xs },
  button: { flexGrow: 1, minWidth: '45%' },
});
