import type { Photo } from '@tiltwatch/contracts';
import { radius, spacing } from '@tiltwatch/design-tokens';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { ListPlaceholder, type ListState } from '../../../components/listState';
import type { Selection } from '../../../components/selection';
import { Skeleton, SkeletonGroup, useContentStyle } from '../../../components/ui';
import { useLayout } from '../../../theme/useLayout';
import { useGridLayout } from '../useGridLayout';
import { PhotoTile } from './PhotoTile';

const MIN_TILE_SIZES = { phone: 92, tablet: 150 };
const TILE_GAP = spacing.xs;
const SKELETON_ROW_COUNT = 3;
/** Tiles are mounted for this many screen heights, however long the list is. */
const WINDOW_SIZE = 5;

interface PhotoGridProps extends Pick<
  FlatListProps<Photo>,
  'onEndReached' | 'onScroll' | 'refreshControl' | 'ListFooterComponent'
> {
  photos: Photo[];
  state: ListState;
  selection: Selection;
}

export function PhotoGrid({ photos, state, selection, ...listProps }: PhotoGridProps) {
  const { t } = useTranslation('media');
  const { isTablet } = useLayout();
  const { columnCount, cellWidth: tileSize } = useGridLayout(
    MIN_TILE_SIZES[isTablet ? 'tablet' : 'phone'],
    TILE_GAP,
  );
  const contentStyle = useContentStyle({ hasTabBar: !selection.isActive, fullWidth: true });
  const rowHeight = tileSize + TILE_GAP;

  const skeleton = (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton
          key={index}
          width={Math.floor(tileSize)}
          height={tileSize}
          borderRadius={radius.tile}
        />
      ))}
    </SkeletonGroup>
  );

  return (
    <FlatList
      key={columnCount}
      {...listProps}
      numColumns={columnCount}
      data={state.kind === 'content' ? photos : []}
      renderItem={({ item }) => (
        <PhotoTile
          photo={item}
          size={tileSize}
          isSelecting={selection.isActive}
          isSelected={selection.selectedIds.has(item.id)}
          onToggle={selection.toggleItem}
        />
      )}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      windowSize={WINDOW_SIZE}
      onEndReachedThreshold={1}
      contentContainerStyle={[contentStyle, styles.content]}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      ListEmptyComponent={
        <ListPlaceholder
          list="photos"
          state={state}
          skeleton={skeleton}
          noItems={{
            icon: Images,
            title: t('photos.emptyTitle'),
            message: t('photos.emptyMessage'),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // Each row holds its own gap, so that `getItemLayout` is exact.
  content: { gap: 0, paddingTop: spacing.sm },
  row: { gap: TILE_GAP, paddingBottom: TILE_GAP },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
