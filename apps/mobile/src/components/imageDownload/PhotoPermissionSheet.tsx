import { useTranslation } from 'react-i18next';
import { PermissionSheet } from '../PermissionSheet';
import type { ImageDownload } from './useImageDownload';

interface PhotoPermissionSheetProps {
  download: ImageDownload;
}

export function PhotoPermissionSheet({ download }: PhotoPermissionSheetProps) {
  const { t } = useTranslation('media');

  return (
    <PermissionSheet
      visible={download.isPermissionDenied}
      title={t('download.permissionTitle')}
      message={t('download.permissionMessage')}
      onClose={download.dismissExplanation}
    />
  );
}
