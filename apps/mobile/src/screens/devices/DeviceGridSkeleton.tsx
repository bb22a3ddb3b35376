import { pictureAspectRatio, spacing } from '@tiltwatch/design-tokens';
import { StyleSheet, View } from 'react-native';
import { Card, Skeleton, SkeletonGroup } from '../../components/ui';
import { GRID_GAP, useDeviceGrid } from './useDeviceGrid';

const ROW_COUNT = 2;

export function DeviceGridSkeleton() {
  const { columnCount, cellWidth } = useDeviceGrid();

  return (
    <SkeletonGroup style={styles.grid}>
      {Array.from({ length: ROW_COUNT * columnCount }, (_, index) => (
        <Card key={index} padded={false} style={{ width: Math.floor(cellWidth) }}>
          <Skeleton aspectRatio={pictureAspectRatio} borderRadius={0} />
          <View style={styles.details}>
            <Skeleton width="55%" height={spacing.lg} />
            <Skeleton width="25%" height={spacing.lg} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  details: { gap: spacing.md, padding: spacing.lg },
});
