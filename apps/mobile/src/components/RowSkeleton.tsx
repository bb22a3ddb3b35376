import { radius, sizes, spacing } from '@tiltwatch/design-tokens';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from './ui';

const ICON_TILE_SIZE = { width: sizes.iconTile, height: sizes.iconTile };

interface RowSkeletonProps {
  /** For a row that leads with a thumbnail instead of an icon tile. */
  thumbnailSize?: { width: number; height: number };
}

export function RowSkeleton({ thumbnailSize }: RowSkeletonProps) {
  return (
    <View style={[styles.row, thumbnailSize && styles.thumbnailRow]}>
      <Skeleton {...(thumbnailSize ?? ICON_TILE_SIZE)} borderRadius={radius.tile} />
      <View style={styles.texts}>
        <Skeleton width="60%" height={spacing.md} />
        <Skeleton width="35%" height={spacing.md} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  thumbnailRow: { paddingLeft: spacing.sm },
  texts: { flex: 1, gap: spacing.sm },
});
