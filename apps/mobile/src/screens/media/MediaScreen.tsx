import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SegmentedControl, TabHeader } from '../../components/ui';
import { PhotosSegment } from './photos/PhotosSegment';
import { RecordingsSegment } from './recordings/RecordingsSegment';
import { TimelapseSegment } from './timelapse/TimelapseSegment';
import { useDaySelection } from './useDaySelection';

const SEGMENTS = ['recordings', 'photos', 'timelapse'] as const;

export function MediaScreen() {
  const { t } = useTranslation('media');
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('recordings');
  const daySelection = useDaySelection();

  const segmentedControl = (
    <SegmentedControl
      label={t('segments.label')}
      options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
      value={segment}
      onChange={setSegment}
    />
  );

  return (
    <Screen
      fullWidth
      header={<TabHeader title={t('title')} subtitle={t('subtitle')} controls={segmentedControl} />}
    >
      {segment === 'recordings' && <RecordingsSegment daySelection={daySelection} />}
      {segment === 'photos' && <PhotosSegment />}
      {segment === 'timelapse' && <TimelapseSegment daySelection={daySelection} />}
    </Screen>
  );
}
