import { useInfiniteQuery } from '@tanstack/react-query';
import { spacing } from '@tiltwatch/design-tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListBanners, useListState, usePullToRefresh } from '../../../components/listState';
import { SelectionBar, useSelection } from '../../../components/selection';
import { Spinner, useContentStyle } from '../../../components/ui';
import { useLayout } from '../../../theme/useLayout';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { usePagedItems } from '../usePagedItems';
import { DeletePhotosSheet } from './DeletePhotosSheet';
import { PhotoGrid } from './PhotoGrid';
import { dropLaterPages, photoListOptions } from './photoList';
import { useLivePhotoList } from './useLivePhotoList';

const MAX_TOP_OFFSET = 100;

export function PhotosSegment() {
  const { gutter } = useLayout();
  const footerStyle = useContentStyle({ hasTabBar: true });
  const query = useInfiniteQuery(photoListOptions);
  const { items: photos, loadNextPage } = usePagedItems(query);
  const state = useListState({ query, itemCount: photos.length });
  const selection = useSelection(photos);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isAtTop, setIsAtTop] = useState(true);
  const isScreenVisible = useIsScreenVisible();

  // New photos move every tile, so they wait while the user is further down or selecting.
  useLivePhotoList(isScreenVisible && isAtTop && !selection.isActive && !query.isFetching);

  const refreshControl = usePullToRefresh(() => {
    dropLaterPages();
    return state.refetch();
  });

  return (
    <>
      <View style={[styles.banners, { paddingHorizontal: gutter }]}>
        <ListBanners state={state} />
      </View>
      <PhotoGrid
        photos={photos}
        state={state}
        selection={selection}
        refreshControl={refreshControl}
        onEndReached={loadNextPage}
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= MAX_TOP_OFFSET)}
        ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
      />
      {selection.isActive && (
        <View style={[footerStyle, styles.footer]}>
          <SelectionBar selection={selection} onDelete={() => setIsConfirming(true)} />
        </View>
      )}
      <DeletePhotosSheet
        visible={isConfirming}
        photoIds={[...selection.selectedIds]}
        onClose={() => setIsConfirming(false)}
        onDeleted={selection.exitSelection}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, paddingTop: spacing.xs },
  footer: { flexGrow: 0 },
});
