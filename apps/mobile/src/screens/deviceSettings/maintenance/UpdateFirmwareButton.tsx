import { findFirmwareBlocker, type Device, type FirmwareInfo } from '@tiltwatch/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, SectionItem } from '../../../components/ui';
import { StartJobSheet } from './StartJobSheet';

interface UpdateFirmwareButtonProps {
  device: Device;
  info: FirmwareInfo;
  disabled: boolean;
}

/** Stays enabled when a prerequisite is unmet, so that a press can say which. */
export function UpdateFirmwareButton({ device, info, disabled }: UpdateFirmwareButtonProps) {
  const { t } = useTranslation(['maintenance', 'errors']);
  const isUpToDate = info.checked && info.availableVersion === null;
  const blocker = findFirmwareBlocker(device) ?? (isUpToDate ? 'firmware_up_to_date' : null);
  const [blockerAtPress, setBlockerAtPress] = useState<typeof blocker>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function requestUpdate(): void {
    setBlockerAtPress(blocker);
    setIsConfirming(blocker === null);
  }

  return (
    <SectionItem>
      {blocker && blocker === blockerAtPress && (
        <Banner
          tone={blocker === 'firmware_up_to_date' ? 'good' : 'danger'}
          title={t(`errors:${blocker}`)}
        />
      )}
      <Button
        variant="secondary"
        label={t('firmware.update')}
        onPress={requestUpdate}
        disabled={disabled}
      />
      {isConfirming && (
        <StartJobSheet device={device} kind="firmware" onClose={() => setIsConfirming(false)} />
      )}
    </SectionItem>
  );
}
