import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Section } from '../../../components/ui';
import type { JobSectionProps } from './jobSectionProps';
import { StartJobSheet } from './StartJobSheet';

export function RebootSection({ device, canStartJob }: JobSectionProps) {
  const { t } = useTranslation('maintenance', { keyPrefix: 'reboot' });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Section>
        <Row
          icon={RotateCw}
          title={t('action')}
          subtitle={t('hint')}
          onPress={() => setIsConfirming(true)}
          disabled={!canStartJob}
        />
      </Section>
      {isConfirming && (
        <StartJobSheet device={device} kind="reboot" onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
