import type { PermissionName, PermissionStatus } from '../../apps/mobile/src/platform/device';
import type { NotificationText } from '../../apps/mobile/src/platform/notifications';

export interface PhoneNotification extends NotificationText {
  /** Null for the warning that alarms have stopped. */
  alarmId: string | null;
  deviceId?: string;
}

/** What a phone's operating system would hold. The stand-ins, dev page and journeys share it. */
export interface PhoneState {
  foreground: 'app' | 'home' | 'settings';
  airplaneMode: boolean;
  fontScale: number;
  token: string | null;
  permissions: Record<PermissionName, PermissionStatus>;
  /** The user's answer to a request for an undetermined permission. */
  permissionAnswer: PermissionStatus;
  keepAwake: boolean;
  landscapeLocked: boolean;
  hapticCount: number;
  /** The text in the open share sheet. */
  sharedText: string | null;
  /** A picture that the scanner sees in place of the webcam. */
  cameraImageUrl: string | null;
  cameraFails: boolean;
  scannerActive: boolean;
  torchOn: boolean;
  microphoneActive: boolean;
  notifications: PhoneNotification[];
  /** A tapped notification that the app has not yet received. */
  openedAlarmId: string | null;
  backgroundServiceRunning: boolean;
  /** True behaves as Android and false as iOS. Read at launch. */
  hasBackgroundService: boolean;
  /** Read at launch. */
  pushChannel: 'feed' | 'scripted';
}

const STORAGE_KEY = 'preview.phoneState';
const INITIAL_STATE: PhoneState = {
  foreground: 'home',
  airplaneMode: false,
  fontScale: 1,
  token: null,
  permissions: {
    camera: 'undetermined',
    microphone: 'undetermined',
    photoLibrary: 'undetermined',
    notifications: 'undetermined',
  },
  permissionAnswer: 'granted',
  keepAwake: false,
  landscapeLocked: false,
  hapticCount: 0,
  sharedText: null,
  cameraImageUrl: null,
  cameraFails: false,
  scannerActive: false,
  torchOn: false,
  microphoneActive: false,
  notifications: [],
  openedAlarmId: null,
  backgroundServiceRunning: false,
  hasBackgroundService: true,
  pushChannel: 'feed',
};

let cache: { json: string | null; state: PhoneState } = { json: null, state: INITIAL_STATE };

/** Returns the same object until the state changes, as `useSyncExternalStore` requires. */
export function getPhoneState(): PhoneState {
  const json = localStorage.getItem(STORAGE_KEY);
  if (json !== cache.json)
    cache = { json, state: { ...INITIAL_STATE, ...JSON.parse(json ?? '{}') } };
  return cache.state;
}

export function updatePhoneState(changes: Partial<PhoneState>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getPhoneState(), ...changes }));
  // The browser sends this event only to the other frames.
  window.dispatchEvent(new StorageEvent('storage', { key: STORAGE_KEY }));
}

export function subscribeToPhoneState(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

export function setPermission(name: PermissionName, status: PermissionStatus): void {
  updatePhoneState({ permissions: { ...getPhoneState().permissions, [name]: status } });
}

/** Releases what an app process holds, as the system does when the process ends. */
export function resetProcessState(foreground: PhoneState['foreground']): void {
  updatePhoneState({
    foreground,
    keepAwake: false,
    landscapeLocked: false,
    sharedText: null,
    scannerActive: false,
    torchOn: false,
    microphoneActive: false,
    backgroundServiceRunning: false,
  });
}
