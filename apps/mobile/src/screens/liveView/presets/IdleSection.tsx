import { steeringSettingsSchema, type Preset, type SteeringSettings } from '@tiltwatch/contracts';
import { spacing } from '@tiltwatch/design-tokens';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OptionSheet, Row, SegmentedControl } from '../../../components/ui';
import { PanelSection } from './PanelSection';
import { findIdleProblem } from './presetList';

const IDLE_ACTIONS = steeringSettingsSchema.shape.idleAction.options;
const IDLE_MINUTES = [1, 2, 5, 10, 15, 30, 60, 240];

interface IdleSectionProps {
  settings: SteeringSettings;
  presets: Preset[];
  disabled: boolean;
  onChange: (changes: Partial<SteeringSettings>) => void;
}

export function IdleSection({ settings, presets, disabled, onChange }: IdleSectionProps) {
  const { t } = useTranslation('steering');
  const [isChoosingDelay, setIsChoosingDelay] = useState(false);
  const problem = findIdleProblem(settings.idleAction, presets);

  return (
    <PanelSection title={t('idle.title')} footnote={problem && t(`idle.${problem}`)}>
      <View style={styles.actions}>
        <SegmentedControl
          label={t('idle.title')}
          options={IDLE_ACTIONS.map((value) => ({ value, label: t(`idle.${value}`) }))}
          value={settings.idleAction}
          onChange={(idleAction) => onChange({ idleAction })}
          disabled={disabled}
        />
      </View>
      {settings.idleAction !== 'stay' && (
        <Row
          icon={Timer}
          title={t('idle.delay')}
          value={t('idle.minutes', { count: settings.idleMinutes })}
          onPress={() => setIsChoosingDelay(true)}
          disabled={disabled}
        />
      )}
      <OptionSheet
        visible={isChoosingDelay}
        title={t('idle.delayTitle')}
        options={IDLE_MINUTES.map((count) => ({
          value: count,
          label: t('idle.minutes', { count }),
        }))}
        value={settings.idleMinutes}
        onSelect={(idleMinutes) => onChange({ idleMinutes })}
        onClose={() => setIsChoosingDelay(false)}
      />
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
