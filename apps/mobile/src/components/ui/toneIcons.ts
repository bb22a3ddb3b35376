import type { Tone } from '@tiltwatch/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** A shape for each tone, so that colour never carries the meaning alone. */
export const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  primary: Info,
  good: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};
