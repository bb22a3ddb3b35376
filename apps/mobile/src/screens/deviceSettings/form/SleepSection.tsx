import { SLEEP_IDLE_SEC, SLEEP_MODES } from '@tiltwatch/contracts';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { Field, Section, SectionItem } from '../../../components/ui';
import { ChoiceRow } from './ChoiceRow';
import type { SettingsForm } from './useSettingsForm';

interface SleepSectionProps {
  form: SettingsForm;
}

export function SleepSection({ form }: SleepSectionProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'sleep' });
  const { sleepMode, sleepIdleText } = form.values;
  if (!sleepMode) return null;

  return (
    <Section title={t('title')} footnote={t('footnote')}>
      <ChoiceRow
        icon={Moon}
        title={t('mode')}
        options={SLEEP_MODES.map((value) => ({
          value,
          label: t(`modes.${value}`),
          description: t(`descriptions.${value}`),
        }))}
        value={sleepMode}
        readOnly={form.isReadOnly}
        onSelect={(value) => form.editValues({ sleepMode: value })}
      />
      <SectionItem>
        <Field
          label={t('idleTimeout')}
          hint={t('idleHint', SLEEP_IDLE_SEC)}
          error={form.errors.sleepIdleText}
          value={sleepIdleText}
          onChangeText={(text) => form.editValues({ sleepIdleText: text })}
          readOnly={form.isReadOnly}
          inputMode="numeric"
          enterKeyHint="done"
        />
      </SectionItem>
    </Section>
  );
}
