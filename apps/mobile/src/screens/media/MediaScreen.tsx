import { sizes, spacing } from '@tiltwatch/design-tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen, SegmentedControl, TabHeader } from '../../components/ui';
import { useLayout } from '../../theme/useLayout';
import { PhotosSegment } from './photos/PhotosSegment';
import { RecordingsSegment } from './recordings/RecordingsSegment';
import { TimelapseSegment } from './timelapse/TimelapseSegment';
import { useDaySelection } from './useDaySelection';

const SEGMENTS = ['recordings', 'photos', 'timelapse'] as const;

export function MediaScreen() {
  const { t } = useTranslation('media');
  const { isLandscape, isTablet, isCompactHeight } = useLayout();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('recordings');
  const daySelection = useDaySelection();
  const isWide = isLandscape || isTablet;

  const segmentedControl = (
    <View style={isWide ? styles.besideTitle : styles.underTitle}>
      <SegmentedControl
        label={t('segments.label')}
        options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
    </View>
  );

  return (
    <Screen
      fullWidth
      header={
        <>
          <TabHeader
            title={t('title')}
            subtitle={isCompactHeight ? undefined : t('subtitle')}
            actions={isWide && segmentedControl}
          />
          {!isWide && segmentedControl}
        </>
      }
    >
      {segment === 'recordings' && <RecordingsSegment daySelection={daySelection} />}
      {segment === 'photos' && <PhotosSegment />}
      {segment === 'timelapse' && <TimelapseSegment daySelection={daySelection} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  besideTitle: { width: sizes.dialogWidth, paddingBottom: spacing.xs },
  underTitle: { paddingBottom: spacing.xs },
});
