import type { Device } from '@tiltwatch/contracts';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { JobBanners } from '../../../components/JobBanners';

export function LiveBanners({ device }: { device: Device }) {
  return (
    <>
      <ConnectionBanner compact />
      <JobBanners device={device} />
    </>
  );
}
