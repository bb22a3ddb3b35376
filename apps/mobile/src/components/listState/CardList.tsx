import { spacing } from '@tiltwatch/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useGridLayout } from '../../hooks/useGridLayout';
import { Card, SkeletonGroup, Spinner, useContentStyle } from '../ui';
import { ListPlaceholder, type ListPlaceholderProps } from './ListPlaceholder';
import { usePullToRefresh } from './usePullToRefresh';

const MIN_CARD_WIDTH = 320;
const SKELETON_ROW_COUNT = 5;

interface CardListProps<Item> extends Omit<ListPlaceholderProps, 'skeleton'> {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  itemSkeleton: ReactNode;
  /** Scrolls with the items. */
  header?: ReactNode;
  isLoadingNextPage: boolean;
  onEndReached: () => void;
}

/** A paged tab list with one card for each item, in as many columns as fit. */
export function CardList<Item extends { id: string }>({
  items,
  renderItem,
  itemSkeleton,
  header,
  isLoadingNextPage,
  onEndReached,
  ...placeholderProps
}: CardListProps<Item>) {
  const { kind, refetch } = placeholderProps.state;
  const { columnCount, cellWidth } = useGridLayout(MIN_CARD_WIDTH, spacing.md);
  const cardProps = { padded: false, style: { width: cellWidth } };
  // With no devices `header` may render nothing, and an empty header cell would still add a gap.
  const isHeaderInPlaceholder = kind === 'noDevices';

  const skeleton = (
    <SkeletonGroup style={styles.skeletons}>
      {Array.from({ length: SKELETON_ROW_COUNT * columnCount }, (_, index) => (
        <Card key={index} {...cardProps}>
          {itemSkeleton}
        </Card>
      ))}
    </SkeletonGroup>
  );

  return (
    <FlatList
      key={columnCount}
      numColumns={columnCount}
      data={kind === 'content' ? items : []}
      renderItem={({ item }) => <Card {...cardProps}>{renderItem(item)}</Card>}
      contentContainerStyle={useContentStyle({ hasTabBar: true, fullWidth: true })}
      columnWrapperStyle={columnCount > 1 ? styles.spaced : undefined}
      refreshControl={usePullToRefresh(refetch)}
      onEndReached={onEndReached}
      ListHeaderComponent={
        header && !isHeaderInPlaceholder ? <View style={styles.spaced}>{header}</View> : null
      }
      ListEmptyComponent={
        <View style={styles.placeholder}>
          {isHeaderInPlaceholder && header}
          <ListPlaceholder {...placeholderProps} skeleton={skeleton} />
        </View>
      }
      ListFooterComponent={isLoadingNextPage ? <Spinner /> : null}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { gap: spacing.md },
  placeholder: { flexGrow: 1, gap: spacing.md },
  skeletons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 0,
  },
});
