import type { Preset } from '@tiltwatch/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/ui';
import { PointThumbnail } from './PointThumbnail';
import type { TourRole } from './tourSummary';

interface PointRowProps {
  point: Preset;
  tourRole: TourRole | null;
  disabled: boolean;
  actions: ReactNode;
  onPress: () => void;
}

export function PointRow({ point, tourRole, disabled, actions, onPress }: PointRowProps) {
  const { t } = useTranslation('presets');
  const subtitle = point.lost ? t('point.lost') : t('point.dwell', { seconds: point.dwellSec });

  return (
    <Row
      aria-label={t('point.go', { name: point.name })}
      accessibilityHint={subtitle}
      title={point.name}
      subtitle={subtitle}
      leading={<PointThumbnail point={point} tourRole={tourRole} />}
      trailing={null}
      actions={actions}
      onPress={onPress}
      disabled={disabled}
    />
  );
}
