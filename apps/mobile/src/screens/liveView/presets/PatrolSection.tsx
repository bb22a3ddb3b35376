import { PATROL, type Preset } from '@tiltwatch/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { PanelSection } from './PanelSection';
import { PointList } from './PointList';
import type { PresetControls } from './usePresets';

interface PatrolSectionProps {
  controls: PresetControls;
  points: Preset[];
}

export function PatrolSection({ controls, points }: PatrolSectionProps) {
  const { t } = useTranslation('presets');
  const isOffline = useIsOffline();
  const [isReordering, setIsReordering] = useState(false);
  const canReorder = points.length > 1;

  if (points.length === 0)
    return <PanelSection title={t('points.emptyTitle')} footnote={t('points.emptyMessage')} />;

  return (
    <PanelSection
      title={t('points.title', { pointCount: points.length, maxCount: PATROL.maxPointCount })}
      action={
        canReorder && (
          <Button
            compact
            variant="ghost"
            label={t(isReordering ? 'points.finishReorder' : 'points.reorder')}
            onPress={() => setIsReordering(!isReordering)}
            disabled={isOffline}
          />
        )
      }
    >
      <PointList controls={controls} points={points} isReordering={isReordering && canReorder} />
    </PanelSection>
  );
}
