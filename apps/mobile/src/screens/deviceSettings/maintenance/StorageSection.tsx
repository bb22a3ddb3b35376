import type { SdStatus } from '@tiltwatch/contracts';
import type { Tone } from '@tiltwatch/design-tokens';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Pill, Row, Section, SectionItem } from '../../../components/ui';
import { useCanManage } from '../../../hooks/useSession';
import { getJobResult } from '../../../utils/jobNotice';
import { FormatSheet } from './FormatSheet';
import type { JobSectionProps } from './jobSectionProps';
import { LastResultRow } from './LastResultRow';

const STATUS_TONES: Record<SdStatus, Tone> = {
  none: 'warning',
  ok: 'good',
  formatting: 'primary',
  error: 'danger',
};

export function StorageSection({ device, jobs, canStartJob }: JobSectionProps) {
  const { t } = useTranslation('maintenance', { keyPrefix: 'storage' });
  const canManage = useCanManage();
  const [isConfirming, setIsConfirming] = useState(false);
  const { sdStatus } = device;
  const result = jobs && getJobResult(jobs, 'format');

  return (
    <>
      <Section title={t('title')}>
        <Row
          icon={HardDrive}
          title={t('card')}
          trailing={<Pill tone={STATUS_TONES[sdStatus]} label={t(`status.${sdStatus}`)} />}
        />
        {result && <LastResultRow result={result} />}
        {canManage && (
          <SectionItem>
            <Button
              variant="secondary"
              label={t('format')}
              onPress={() => setIsConfirming(true)}
              disabled={!canStartJob || sdStatus === 'none'}
            />
          </SectionItem>
        )}
      </Section>
      {isConfirming && <FormatSheet device={device} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
