import { NIGHT_MODES } from '@tiltwatch/contracts';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Proportions from 'lucide-react-native/icons/proportions';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { Row, Section, ToggleRow } from '../../../components/ui';
import { ChoiceRow } from './ChoiceRow';
import type { SettingsForm } from './useSettingsForm';

interface ImageSectionProps {
  form: SettingsForm;
  resolutionOptions: string[];
}

export function ImageSection({ form, resolutionOptions }: ImageSectionProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'image' });
  const { resolution, flip, nightMode } = form.values;
  const hasFlip = flip !== undefined;
  if (!resolution && !hasFlip && !nightMode) return null;

  return (
    <Section title={t('title')}>
      {resolution && (
        <ChoiceRow
          icon={Proportions}
          title={t('resolution')}
          options={resolutionOptions.map((value) => ({ value, label: value.replace('x', ' × ') }))}
          value={resolution}
          readOnly={form.isReadOnly}
          onSelect={(value) => form.editValues({ resolution: value })}
        />
      )}
      {hasFlip && form.isReadOnly && (
        <Row icon={ArrowDownUp} title={t('flip')} value={t(flip ? 'on' : 'off')} />
      )}
      {hasFlip && !form.isReadOnly && (
        <ToggleRow
          icon={ArrowDownUp}
          title={t('flip')}
          subtitle={t('flipHint')}
          value={flip}
          onChange={(value) => form.editValues({ flip: value })}
        />
      )}
      {nightMode && (
        <ChoiceRow
          icon={SunMoon}
          title={t('nightMode')}
          options={NIGHT_MODES.map((value) => ({ value, label: t(value) }))}
          value={nightMode}
          readOnly={form.isReadOnly}
          onSelect={(value) => form.editValues({ nightMode: value })}
        />
      )}
    </Section>
  );
}
