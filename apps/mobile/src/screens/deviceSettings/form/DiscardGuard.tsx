import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { Device } from '@tiltwatch/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/routes';
import { getCachedDevices } from '../../../services/deviceList';

interface DiscardGuardProps {
  device: Device;
  isDirty: boolean;
}

/** Asks before any navigation that would close the screen with unsaved edits. */
export function DiscardGuard({ device, isDirty }: DiscardGuardProps) {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    const isOnAccount = getCachedDevices().some(({ id }) => id === device.id);
    if (isOnAccount) setBlockedAction(action);
    else navigation.dispatch(action);
  });
  if (!blockedAction) return null;

  return (
    <ConfirmSheet
      visible
      title={t('discard.title')}
      message={t('discard.message', { name: device.name })}
      confirmLabel={t('discard.action')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
