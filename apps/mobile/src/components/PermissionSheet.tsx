import { useTranslation } from 'react-i18next';
import { getPlatform } from '../platform';
import { runInBackground } from '../services/appLog';
import { ConfirmSheet } from './ui';

interface PermissionSheetProps {
  visible: boolean;
  title: string;
  message: string;
  onClose: () => void;
}

/** Explains a denied permission, and links to the system's Settings. */
export function PermissionSheet(props: PermissionSheetProps) {
  const { t } = useTranslation();

  function openSettings() {
    props.onClose();
    runInBackground('Opening Settings', getPlatform().permissions.openSettings());
  }

  return (
    <ConfirmSheet
      {...props}
      confirmLabel={t('openSettings')}
      confirmVariant="primary"
      onConfirm={openSettings}
    />
  );
}
