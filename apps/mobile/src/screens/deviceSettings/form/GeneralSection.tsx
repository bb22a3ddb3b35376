import Cctv from 'lucide-react-native/icons/cctv';
import { useTranslation } from 'react-i18next';
import { Field, Row, Section, SectionItem } from '../../../components/ui';
import type { SettingsForm } from './useSettingsForm';

interface GeneralSectionProps {
  form: SettingsForm;
  model: string;
}

export function GeneralSection({ form, model }: GeneralSectionProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'general' });

  return (
    <Section title={t('title')}>
      <SectionItem>
        <Field
          label={t('name')}
          value={form.values.name}
          error={form.errors.name}
          onChangeText={(name) => form.editValues({ name })}
          readOnly={form.isReadOnly}
          enterKeyHint="done"
        />
      </SectionItem>
      <Row icon={Cctv} title={t('model')} value={model} />
    </Section>
  );
}
