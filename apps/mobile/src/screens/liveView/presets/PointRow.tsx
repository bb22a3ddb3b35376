import type { Preset } from '@tiltwatch/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, Row } from '../../../components/ui';
import { PointThumbnail } from './PointThumbnail';

interface PointRowProps {
  point: Preset;
  tourRole: 'current' | 'next' | null;
  disabled: boolean;
  actions: ReactNode;
  onPress: () => void;
}

export function PointRow({ point, tourRole, disabled, actions, onPress }: PointRowProps) {
  const { t } = useTranslation('presets');
  const subtitle = point.lost ? t('point.lost') : t('point.dwell', { seconds: point.dwellSec });
  const tone = tourRole === 'current' ? 'primary' : 'neutral';

  return (
    <Row
      aria-label={t('point.go', { name: point.name })}
      accessibilityHint={subtitle}
      title={point.name}
      subtitle={subtitle}
      leading={<PointThumbnail point={point} />}
      trailing={tourRole && <Pill label={t(`point.${tourRole}`)} tone={tone} />}
      actions={actions}
      onPress={onPress}
      disabled={disabled}
    />
  );
}
