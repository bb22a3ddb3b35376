import { useInfiniteQuery } from '@tanstack/react-query';
import { spacing } from '@tiltwatch/design-tokens';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ListBanners,
  ListPlaceholder,
  useListState,
  usePullToRefresh,
} from '../../../components/listState';
import { SelectionBar, useSelection } from '../../../components/selection';
import { InlineError, Spinner, useContentStyle } from '../../../components/ui';
import { useLayout } from '../../../theme/useLayout';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { usePagedItems } from '../../../hooks/usePagedItems';
import { DeletePhotosSheet } from './DeletePhotosSheet';
import { PhotoGrid, PhotoGridSkeleton } from './PhotoGrid';
import { dropLaterPages, photoListOptions } from './photoList';
import { useLivePhotoList } from './useLivePhotoList';
import { usePhotoSlots } from './usePhotoSlots';

const MAX_TOP_SCROLL_INDEX = 6;

export function PhotosSegment() {
  const { t } = useTranslation('media');
  const { gutter } = useLayout();
  const footerStyle = useContentStyle({ hasTabBar: true });
  const query = useInfiniteQuery(photoListOptions);
  const { items: photos, loadNextPage } = usePagedItems(query);
  const state = useListState({ query, itemCount: photos.length });
  const selection = useSelection(photos);
  const [isConfirming, setIsConfirming] = useState(false);
  const [scrollIndex, setScrollIndex] = useState(0);
  const { slots, reloadErrorMessage, retryReload } = usePhotoSlots({
    pages: query.data?.pages,
    scrollIndex,
    selectedIds: selection.selectedIds,
  });
  const isAtTop = scrollIndex <= MAX_TOP_SCROLL_INDEX;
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
        <InlineError message={reloadErrorMessage} onRetry={retryReload} />
      </View>
      <PhotoGrid
        slots={state.kind === 'content' ? slots : []}
        selection={selection}
        refreshControl={refreshControl}
        onEndReached={loadNextPage}
        scrollIndex={scrollIndex}
        onScrollIndexChange={setScrollIndex}
        ListEmptyComponent={
          <ListPlaceholder
            list="photos"
            state={state}
            skeleton={<PhotoGridSkeleton />}
            noItems={{
              icon: Images,
              title: t('photos.emptyTitle'),
              message: t('photos.emptyMessage'),
            }}
          />
        }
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
