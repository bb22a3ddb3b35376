import { MOTION_SENSITIVITY } from '@tiltwatch/contracts';
import Activity from 'lucide-react-native/icons/activity';
import { useTranslation } from 'react-i18next';
import { LabeledSlider, Row, Section, SectionItem } from '../../../components/ui';
import type { SettingsForm } from './useSettingsForm';

interface MotionSectionProps {
  form: SettingsForm;
}

export function MotionSection({ form }: MotionSectionProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'motion' });
  const { motionSensitivity } = form.values;
  if (motionSensitivity === undefined) return null;

  const formatLevel = (level: number) => t('value', { level, max: MOTION_SENSITIVITY.max });

  return (
    <Section title={t('title')} footnote={t('footnote')}>
      {form.isReadOnly ? (
        <Row icon={Activity} title={t('level')} value={formatLevel(motionSensitivity)} />
      ) : (
        <SectionItem>
          <LabeledSlider
            {...MOTION_SENSITIVITY}
            label={t('level')}
            value={motionSensitivity}
            formatValue={formatLevel}
            onChange={(level) => form.editValues({ motionSensitivity: level })}
          />
        </SectionItem>
      )}
    </Section>
  );
}
