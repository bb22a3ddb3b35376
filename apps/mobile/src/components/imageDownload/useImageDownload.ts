import { useMutation } from '@tanstack/react-query';
import { endpoints } from '@tiltwatch/contracts';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { getPlatform } from '../../platform';
import { callApi } from '../../services/api';
import { logError } from '../../services/appLog';
import { getImageSource } from '../../services/imageCache';
import { describeError, RequestError } from '../../services/requestError';
import { requireSession } from '../../services/session';
import { showToast } from '../ui';

interface DownloadableImage {
  url: string;
  takenAt: string;
  deviceName: string;
}

export interface ImageDownload {
  downloadImage(image: DownloadableImage): void;
  isDownloading: boolean;
  isPermissionDenied: boolean;
  dismissExplanation(): void;
}

async function saveToLibrary({
  url,
  takenAt,
  deviceName,
}: DownloadableImage): Promise<'saved' | 'denied'> {
  const { permissions, photoLibrary } = getPlatform();
  if ((await permissions.requestPermission('photoLibrary')) !== 'granted') return 'denied';

  // The native download cannot refresh an expired token, so an API call does that first.
  await callApi(endpoints.getSession, {});
  const { uri, headers } = getImageSource(requireSession(), url);
  const fileName = `${format(takenAt, 'yyyy-MM-dd HH-mm-ss')} ${deviceName}.jpg`;
  await photoLibrary.saveImage({ url: uri, headers, fileName });
  return 'saved';
}

/** Saves a server image to the photo library. Render a `PhotoPermissionSheet` with the result. */
export function useImageDownload(): ImageDownload {
  const { t } = useTranslation('media');
  const mutation = useMutation({
    mutationFn: saveToLibrary,
    onSuccess(result) {
      if (result === 'saved') showToast(t('download.saved'), 'good');
    },
    onError(error) {
      logError('Saving to the photo library', error);
      const message = error instanceof RequestError ? describeError(error) : t('download.failed');
      showToast(message, 'danger');
    },
  });

  return {
    downloadImage: mutation.mutate,
    isDownloading: mutation.isPending,
    isPermissionDenied: mutation.data === 'denied',
    dismissExplanation: mutation.reset,
  };
}
