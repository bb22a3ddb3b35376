import type { Device, FirmwareJob, JobKind } from '@tiltwatch/contracts';
import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceJobs } from '../hooks/useDeviceJobs';
import { useIsOffline } from '../hooks/useIsOffline';
import { useNow } from '../hooks/useNow';
import { findJobNotice } from '../utils/jobNotice';
import { Banner } from './ui';

const EXPIRY_CHECK_INTERVAL_MS = 30_000;

interface JobBannersProps {
  device: Device;
}

/** Shows a running format, firmware update or reboot, or its recent result: at most one banner. */
export function JobBanners({ device }: JobBannersProps) {
  const jobs = useDeviceJobs(device.id);
  const isOffline = useIsOffline();
  const nowMs = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const [dismissedFinishedAt, setDismissedFinishedAt] = useState<string | null>(null);

  const notice = jobs && findJobNotice(jobs, device, nowMs);
  if (!notice || isOffline) return null;
  if (notice.state === 'running')
    return <RunningJobBanner kind={notice.kind} firmware={jobs.firmware} />;
  if (!notice.message || notice.finishedAt === dismissedFinishedAt) return null;

  return (
    <Banner
      tone={notice.state === 'success' ? 'good' : 'danger'}
      title={notice.message}
      onDismiss={() => setDismissedFinishedAt(notice.finishedAt)}
    />
  );
}

interface RunningJobBannerProps {
  kind: JobKind;
  firmware: FirmwareJob;
}

function RunningJobBanner({ kind, firmware: { state, progressPct } }: RunningJobBannerProps) {
  const { t } = useTranslation('maintenance', { keyPrefix: 'running' });

  if (kind === 'format') return <Banner icon={HardDrive} title={t('format')} />;
  if (kind === 'reboot') return <Banner icon={RotateCw} title={t('reboot')} />;
  if (state === 'downloading')
    return (
      <Banner icon={Download} title={t('downloading', { progressPct })} progressPct={progressPct} />
    );
  return <Banner icon={Download} title={t(state === 'checking' ? 'checking' : 'installing')} />;
}
