import { endpoints, type Photo } from '@tiltwatch/contracts';
import { i18n } from '../../../i18n';
import { callApi } from '../../../services/api';
import { deleteInBatches } from '../../../services/bulkDeletion';
import { listPagedItems, mapPagedItems } from '../../../services/pagedData';
import { getPagedQueryOptions, queryClient, updateQueryData } from '../../../services/queryCache';
import { formatDateTime } from '../../../utils/formatTime';
import type { PhotoPage } from './photoPages';

export const photoListOptions = getPagedQueryOptions(endpoints.listPhotos, {});
const { queryKey } = photoListOptions;

export function findCachedPhoto(photoId: string): Photo | undefined {
  return listPagedItems(queryClient.getQueryData(queryKey)).find(({ id }) => id === photoId);
}

/** Returns the accessible name of a photo. */
export function describePhoto({ source, takenAt }: Photo, deviceName: string | undefined): string {
  return i18n.t('photos.label', {
    ns: 'media',
    source: i18n.t(`photos.source.${source}`, { ns: 'media' }),
    time: formatDateTime(takenAt, { withSeconds: true }),
    deviceName,
  });
}

export function updatePhotoPages(update: (pages: PhotoPage[]) => PhotoPage[]): void {
  updateQueryData(queryKey, (data) => ({ ...data, pages: update(data.pages) }));
}

/** A refetch requests every loaded page in turn. After this call it requests one. */
export function dropLaterPages(): void {
  updateQueryData(queryKey, ({ pages, pageParams }) => ({
    pages: pages.slice(0, 1),
    pageParams: pageParams.slice(0, 1),
  }));
}

export function refetchFirstPage(): Promise<void> {
  dropLaterPages();
  return queryClient.refetchQueries({ queryKey, exact: true });
}

/** Returns one error for each photo that is still on the server. */
export async function deletePhotos(photoIds: string[]): Promise<unknown[]> {
  const errorsById = await deleteInBatches(photoIds, (photoId) =>
    callApi(endpoints.deletePhoto, { params: { photoId } }),
  );
  const deletedIds = new Set(photoIds.filter((id) => !errorsById.has(id)));
  updateQueryData(queryKey, (data) =>
    mapPagedItems(data, (photos) => photos.filter(({ id }) => !deletedIds.has(id))),
  );
  return [...errorsById.values()];
}
