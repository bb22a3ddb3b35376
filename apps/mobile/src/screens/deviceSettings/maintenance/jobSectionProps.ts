import type { Device, DeviceJobs } from '@tiltwatch/contracts';

export interface JobSectionProps {
  device: Device;
  /** Undefined until they have loaded. */
  jobs: DeviceJobs | undefined;
  /** False while the app or the device is offline, or a job is running. */
  canStartJob: boolean;
}
