import type { Device } from '@tiltwatch/contracts';
import type { Surface } from '../../../components/ui';

interface DeviceControlsProps {
  device: Device;
  surface: Surface;
  compact?: boolean;
  onTalkingChange: (isTalking: boolean) => void;
}

export function DeviceControls(_props: DeviceControlsProps) {
  return null;
}
