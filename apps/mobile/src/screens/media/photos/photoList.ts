import { endpoints, type Photo } from '@tiltwatch/contracts';
import { i18n } from '../../../i18n';
import { callApi } from '../../../services/api';
import { getPagedQueryOptions, queryClient, updateQueryData } from '../../../services/queryCache';
import { hasErrorCode } from '../../../services/requestError';
import { formatDateTime } from '../../../utils/formatTime';

export const photoListOptions = getPagedQueryOptions(endpoints.listPhotos, {});
const { queryKey } = photoListOptions;

export function findCachedPhoto(photoId: string): Photo | undefined {
  const pages = queryClient.getQueryData(queryKey)?.pages ?? [];
  return pages.flatMap((page) => page.items).find(({ id }) => id === photoId);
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
  const deletedIds = new Set(photoIds);
  const errors: unknown[] = [];
  await Promise.all(
    photoIds.map((photoId) =>
      callApi(endpoints.deletePhoto, { params: { photoId } }).catch((error: unknown) => {
        // Another user deleted it first.
        if (hasErrorCode(error, 'not_found')) return;
        deletedIds.delete(photoId);
        errors.push(error);
      }),
    ),
  );
  updateQueryData(queryKey, (data) => ({
    ...data,
    pages: data.pages.map((page) => ({
      ...page,
      items: page.items.filter(({ id }) => !deletedIds.has(id)),
    })),
  }));
  return errors;
}
