import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { TEXT_COLORS } from './AppText';
import type { Surface } from './surface';

interface SpinnerProps {
  /** The accessible name. Defaults to "Loading". */
  label?: string;
  size?: 'small' | 'large';
  surface?: Surface;
}

export function Spinner({ label, size, surface = 'light' }: SpinnerProps) {
  const { t } = useTranslation('ui');

  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={label ?? t('loading')}
      size={size}
      color={TEXT_COLORS[surface].primary}
    />
  );
}
