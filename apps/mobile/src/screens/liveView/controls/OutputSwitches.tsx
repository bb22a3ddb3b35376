import { hasCapability, type Device } from '@tiltwatch/contracts';
import { colors } from '@tiltwatch/design-tokens';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ui';
import { describeError } from '../../../services/requestError';
import { showCommandError } from '../showCommandError';
import { ControlButton, type ControlAppearance } from './ControlButton';
import { useOutputs } from './useOutputs';

interface OutputSwitchesProps extends ControlAppearance {
  device: Device;
}

/** The siren and white light. Each shows the state that the device reports, never the tap. */
export function OutputSwitches({ device, ...appearance }: OutputSwitchesProps) {
  const { t } = useTranslation('controls');
  const { isSirenOn, isLightOn, sirenSwitch, lightSwitch } = useOutputs(device.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function toggleSiren() {
    if (isSirenOn) return sirenSwitch.mutate(false, { onError: showCommandError });
    sirenSwitch.reset();
    setIsConfirming(true);
  }

  return (
    <>
      {hasCapability(device, 'siren') && (
        <ControlButton
          {...appearance}
          role="switch"
          aria-checked={isSirenOn}
          icon={Siren}
          label={t('siren.label')}
          activeColor={isSirenOn ? colors.danger : undefined}
          loading={sirenSwitch.isPending}
          onPress={toggleSiren}
        />
      )}
      {hasCapability(device, 'light') && (
        <ControlButton
          {...appearance}
          role="switch"
          aria-checked={isLightOn}
          icon={Lightbulb}
          label={t('light.label')}
          activeColor={isLightOn ? colors.primary : undefined}
          loading={lightSwitch.isPending}
          onPress={() => lightSwitch.mutate(!isLightOn, { onError: showCommandError })}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        title={t('siren.confirmTitle', { name: device.name })}
        message={t('siren.confirmMessage')}
        confirmLabel={t('siren.confirm')}
        pending={sirenSwitch.isPending}
        error={sirenSwitch.error && describeError(sirenSwitch.error)}
        onConfirm={() => sirenSwitch.mutate(true, { onSuccess: () => setIsConfirming(false) })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
