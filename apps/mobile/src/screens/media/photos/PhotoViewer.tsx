import type { Photo } from '@tiltwatch/contracts';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PhotoPermissionSheet, useImageDownload } from '../../../components/imageDownload';
import { ServerImage } from '../../../components/ServerImage';
import { IconButton } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useAppNavigation } from '../../../navigation/routes';
import { formatDateTime } from '../../../utils/formatTime';
import { StageError } from '../StageNotice';
import { ViewerFrame } from '../ViewerFrame';
import { DeletePhotosSheet } from './DeletePhotosSheet';
import { describePhoto } from './photoList';

interface PhotoViewerProps {
  photo: Photo;
  deviceName: string;
}

export function PhotoViewer({ photo, deviceName }: PhotoViewerProps) {
  const { t } = useTranslation('media');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const download = useImageDownload();
  const [isConfirming, setIsConfirming] = useState(false);
  const actionProps = { surface: 'dark', ghost: true, disabled: isOffline } as const;

  return (
    <>
      <ViewerFrame
        title={deviceName}
        subtitle={formatDateTime(photo.takenAt, { withSeconds: true })}
        actions={
          <>
            <IconButton
              {...actionProps}
              icon={Download}
              label={t('photos.download')}
              loading={download.isDownloading}
              onPress={() => download.downloadImage({ ...photo, deviceName })}
            />
            <IconButton
              {...actionProps}
              icon={Trash}
              label={t('photos.delete')}
              onPress={() => setIsConfirming(true)}
            />
          </>
        }
      >
        <FullSizeImage photo={photo} deviceName={deviceName} />
      </ViewerFrame>
      <PhotoPermissionSheet download={download} />
      <DeletePhotosSheet
        visible={isConfirming}
        photoIds={[photo.id]}
        onClose={() => setIsConfirming(false)}
        onDeleted={navigation.goBack}
      />
    </>
  );
}

/** Shows the grid's cached thumbnail until the full-size image covers it, and while offline. */
function FullSizeImage({ photo, deviceName }: PhotoViewerProps) {
  const { t } = useTranslation('media');
  const isOffline = useIsOffline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const imageProps = { contentFit: 'contain', style: StyleSheet.absoluteFill } as const;

  function retryLoad() {
    setHasFailed(false);
    setAttemptCount(attemptCount + 1);
  }

  return (
    <>
      <ServerImage {...imageProps} url={photo.thumbnailUrl} alt="" />
      <ServerImage
        key={attemptCount}
        {...imageProps}
        url={photo.url}
        alt={describePhoto(photo, deviceName)}
        onLoad={() => setHasFailed(false)}
        onError={() => setHasFailed(true)}
      />
      {hasFailed && !isOffline && (
        <StageError
          title={t('photos.failedTitle')}
          message={t('photos.failedMessage')}
          onRetry={retryLoad}
        />
      )}
    </>
  );
}
