import { useQuery } from '@tanstack/react-query';
import { endpoints, type Preset } from '@tiltwatch/contracts';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { getTourOptions } from '../../../services/steering/steeringQueries';
import { showCommandError } from '../showCommandError';
import { PointRow } from './PointRow';
import { movePoint } from './presetList';
import { ReorderButtons } from './ReorderButtons';
import { getTourRole } from './tourSummary';
import { usePresetCommand } from './usePresetCommand';
import type { PresetControls } from './usePresets';

interface PointListProps {
  controls: PresetControls;
  points: Preset[];
  isReordering: boolean;
}

export function PointList({ controls, points, isReordering }: PointListProps) {
  const { t } = useTranslation('presets');
  const { deviceId, goToPreset, openSheet } = controls;
  const isOffline = useIsOffline();
  const { data: tour } = useQuery(getTourOptions(deviceId));
  const reorder = usePresetCommand(deviceId, endpoints.reorderPresets);

  function reorderPoint(point: Preset, newIndex: number): void {
    const body = { presetIds: movePoint(points, point.id, newIndex) };
    reorder.mutate({ params: { deviceId }, body }, { onError: showCommandError });
  }

  function editPoint(point: Preset): void {
    openSheet({ kind: 'editPoint', presetId: point.id });
  }

  return points.map((point, index) => (
    <PointRow
      key={point.id}
      point={point}
      tourRole={tour && !isReordering ? getTourRole(tour, point.id) : null}
      disabled={isOffline}
      onPress={() => (point.lost ? editPoint(point) : goToPreset(point))}
      actions={
        isReordering ? (
          <ReorderButtons
            name={point.name}
            index={index}
            pointCount={points.length}
            disabled={isOffline || reorder.isPending}
            onMove={(newIndex) => reorderPoint(point, newIndex)}
          />
        ) : (
          <IconButton
            ghost
            icon={Pencil}
            label={t('point.edit', { name: point.name })}
            onPress={() => editPoint(point)}
            disabled={isOffline}
          />
        )
      }
    />
  ));
}
