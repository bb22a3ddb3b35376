import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { findCachedPhoto } from './photos/photoList';
import { PhotoViewer } from './photos/PhotoViewer';
import { StageError } from './StageNotice';
import { useDeviceName } from './useDeviceName';
import { ViewerFrame } from './ViewerFrame';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation(['media', 'errors']);
  const { photoId } = route.params;
  // Read once, so that the photo stays open when a refetch moves it off the loaded pages.
  const photo = useMemo(() => findCachedPhoto(photoId), [photoId]);
  const deviceName = useDeviceName(photo?.deviceId);

  if (photo && deviceName)
    return <PhotoViewer key={photo.id} photo={photo} deviceName={deviceName} />;
  return (
    <ViewerFrame title={t('photos.fallbackTitle')}>
      <StageError title={t('errors:not_found')} />
    </ViewerFrame>
  );
}
