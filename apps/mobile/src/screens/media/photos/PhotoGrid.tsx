import { radius, spacing } from '@tiltwatch/design-tokens';
import { useState } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import type { Selection } from '../../../components/selection';
import { Skeleton, SkeletonGroup, useContentStyle } from '../../../components/ui';
import { useGridLayout } from '../../../hooks/useGridLayout';
import { useLayout } from '../../../theme/useLayout';
import type { PhotoSlot } from './photoPages';
import { PhotoTile } from './PhotoTile';

const MIN_TILE_SIZES = { phone: 92, tablet: 150 };
const TILE_GAP = spacing.xs;
const SKELETON_ROW_COUNT = 3;
/** Tiles are mounted for this many screen heights, however long the list is. */
const WINDOW_SIZE = 5;

type ListProps = Pick<
  FlatListProps<PhotoSlot>,
  'onEndReached' | 'refreshControl' | 'ListEmptyComponent' | 'ListFooterComponent'
>;

interface PhotoGridProps extends ListProps {
  slots: PhotoSlot[];
  selection: Selection;
  /** The index of the first visible photo. The grid returns to it after a rotation. */
  scrollIndex: number;
  onScrollIndexChange: (scrollIndex: number) => void;
}

function useTileLayout() {
  const { isTablet } = useLayout();
  return useGridLayout(MIN_TILE_SIZES[isTablet ? 'tablet' : 'phone'], TILE_GAP);
}

export function PhotoGrid(props: PhotoGridProps) {
  const { columnCount } = useTileLayout();
  // A FlatList cannot change its `numColumns` while it is mounted.
  return <FixedColumnGrid key={columnCount} {...props} />;
}

function FixedColumnGrid({
  slots,
  selection,
  scrollIndex,
  onScrollIndexChange,
  ...listProps
}: PhotoGridProps) {
  const { columnCount, cellWidth: tileSize } = useTileLayout();
  const contentStyle = useContentStyle({ hasTabBar: !selection.isActive, fullWidth: true });
  const [initialRowIndex] = useState(Math.floor(scrollIndex / columnCount));
  const rowHeight = tileSize + TILE_GAP;

  return (
    <FlatList
      {...listProps}
      numColumns={columnCount}
      data={slots}
      keyExtractor={(photo, index) => photo?.id ?? String(index)}
      renderItem={({ item: photo }) =>
        photo ? (
          <PhotoTile
            photo={photo}
            size={tileSize}
            isSelecting={selection.isActive}
            isSelected={selection.selectedIds.has(photo.id)}
            onToggle={selection.toggleItem}
          />
        ) : (
          <Skeleton width={tileSize} height={tileSize} borderRadius={radius.tile} />
        )
      }
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      initialScrollIndex={initialRowIndex}
      onScroll={({ nativeEvent: { contentOffset } }) =>
        onScrollIndexChange(Math.max(Math.floor(contentOffset.y / rowHeight), 0) * columnCount)
      }
      windowSize={WINDOW_SIZE}
      onEndReachedThreshold={1}
      contentContainerStyle={[contentStyle, styles.content]}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
    />
  );
}

export function PhotoGridSkeleton() {
  const { columnCount, cellWidth } = useTileLayout();
  const size = Math.floor(cellWidth);

  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} width={size} height={size} borderRadius={radius.tile} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  // Each row holds its own gap, so that `getItemLayout` is exact.
  content: { gap: 0, paddingTop: spacing.sm },
  row: { gap: TILE_GAP, paddingBottom: TILE_GAP },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
