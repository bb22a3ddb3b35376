import { useTranslation } from 'react-i18next';
import { getPlatform } from '../../platform';
import { runInBackground } from '../../services/appLog';
import { ConfirmSheet } from '../ui';
import type { ImageDownload } from './useImageDownload';

interface PhotoPermissionSheetProps {
  download: ImageDownload;
}

/** Explains a denied photo library permission, and links to the system's Settings. */
export function PhotoPermissionSheet({ download }: PhotoPermissionSheetProps) {
  const { t } = useTranslation('media');

  function openSettings() {
    download.dismissExplanation();
    runInBackground('Opening Settings', getPlatform().permissions.openSettings());
  }

  return (
    <ConfirmSheet
      visible={download.isPermissionDenied}
      title={t('download.permissionTitle')}
      message={t('download.permissionMessage')}
      confirmLabel={t('download.openSettings')}
      confirmVariant="primary"
      onConfirm={openSettings}
      onClose={download.dismissExplanation}
    />
  );
}
