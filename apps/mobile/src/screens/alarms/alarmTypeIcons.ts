import type { AlarmType } from '@tiltwatch/contracts';
import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import Radio from 'lucide-react-native/icons/radio';

export const ALARM_TYPE_ICONS: Record<AlarmType, LucideIcon> = {
  motion: Footprints,
  sensor: Radio,
};
