import { findRunningJob, hasCapability, type Device } from '@tiltwatch/contracts';
import { useDeviceJobs } from '../../../hooks/useDeviceJobs';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useCanManage } from '../../../hooks/useSession';
import { DeleteSection } from './DeleteSection';
import { FirmwareSection } from './FirmwareSection';
import { RebootSection } from './RebootSection';
import { StorageSection } from './StorageSection';

interface MaintenanceSectionsProps {
  device: Device;
}

export function MaintenanceSections({ device }: MaintenanceSectionsProps) {
  const canManage = useCanManage();
  const isOffline = useIsOffline();
  const jobs = useDeviceJobs(device.id);
  const isJobRunning = jobs !== undefined && findRunningJob(jobs) !== null;
  const sectionProps = { device, jobs, canStartJob: device.online && !isOffline && !isJobRunning };

  return (
    <>
      {hasCapability(device, 'sd') && <StorageSection {...sectionProps} />}
      <FirmwareSection {...sectionProps} />
      {canManage && <RebootSection {...sectionProps} />}
      {canManage && <DeleteSection device={device} />}
    </>
  );
}
