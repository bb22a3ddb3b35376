import Cpu from 'lucide-react-native/icons/cpu';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { InlineError, Row, Section, SectionItem } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useCanManage } from '../../../hooks/useSession';
import { describeError } from '../../../services/requestError';
import { getJobResult } from '../../../utils/jobNotice';
import { useFirmwareQuery } from '../settingsQueries';
import type { JobSectionProps } from './jobSectionProps';
import { LastResultRow } from './LastResultRow';
import { UpdateFirmwareButton } from './UpdateFirmwareButton';

export function FirmwareSection({ device, jobs, canStartJob }: JobSectionProps) {
  const { t } = useTranslation('maintenance');
  const canManage = useCanManage();
  const isOffline = useIsOffline();
  const { data: info, error, refetch } = useFirmwareQuery(device);
  const result = jobs && getJobResult(jobs, 'firmware');

  return (
    <Section title={t('firmware.title')}>
      <Row icon={Cpu} title={t('firmware.current')} value={device.firmwareVersion} />
      {info?.supported && (
        <Row
          icon={Download}
          title={t('firmware.available')}
          value={
            info.availableVersion ?? t(info.checked ? 'firmware.upToDate' : 'firmware.unknown')
          }
        />
      )}
      {result && <LastResultRow result={result} />}
      {info?.supported && jobs && !result && (
        <Row
          icon={Info}
          title={t('lastResult')}
          value={t(jobs.firmware.state === 'idle' ? 'firmware.noResult' : 'firmware.inProgress')}
        />
      )}
      {info?.supported && canManage && (
        <UpdateFirmwareButton device={device} info={info} disabled={!canStartJob} />
      )}
      {error && !info && !isOffline && (
        <SectionItem>
          <InlineError message={describeError(error)} onRetry={() => void refetch()} />
        </SectionItem>
      )}
    </Section>
  );
}
