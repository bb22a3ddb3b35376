import { colors, spacing } from '@tiltwatch/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, InlineError } from '../../../components/ui';
import { describeError } from '../../../services/requestError';
import type { SettingsForm } from './useSettingsForm';

interface SaveBarProps {
  form: SettingsForm;
}

export function SaveBar({ form }: SaveBarProps) {
  const { t } = useTranslation('settings');

  // An invalid field may be scrolled out of view, so the bar names it.
  function describeFailure(): string | null {
    if (form.errors.name) return t('checkField', { field: t('general.name') });
    if (form.errors.sleepIdleText) return t('checkField', { field: t('sleep.idleTimeout') });
    return form.saveError && describeError(form.saveError);
  }
  const reason = describeFailure();

  return (
    <>
      <InlineError message={reason && t('notSaved', { reason })} />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('discard.action')}
          onPress={form.discardEdits}
          disabled={form.isSaving}
          style={[styles.button, styles.discard]}
        />
        <Button
          label={t('save')}
          onPress={form.submitEdits}
          loading={form.isSaving}
          disabled={form.isReadOnly}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
  // The secondary tint does not show on the screen's wash.
  discard: { backgroundColor: colors.surface },
});
