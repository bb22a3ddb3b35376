import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getPlatform, type PermissionName, type PermissionStatus } from '../platform';
import { runInBackground } from '../services/appLog';

interface Permission {
  /** Null until the first check has finished. */
  status: PermissionStatus | null;
  requestPermission: () => void;
  openSettings: () => void;
}

/** Tracks a system permission, and checks it again when the user returns from Settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = getPlatform();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    function checkPermission() {
      runInBackground(
        `Checking the ${name} permission`,
        permissions.checkPermission(name).then(setStatus),
      );
    }
    checkPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') checkPermission();
    });
    return () => subscription.remove();
  }, [name, permissions]);

  return {
    status,
    requestPermission: () =>
      runInBackground(
        `Requesting the ${name} permission`,
        permissions.requestPermission(name).then(setStatus),
      ),
    openSettings: () => runInBackground('Opening Settings', permissions.openSettings()),
  };
}
