import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as NativeStatus,
  request,
  requestNotifications,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../src/platform';

interface PermissionHandler {
  checkStatus(): Promise<NativeStatus>;
  requestAccess(): Promise<NativeStatus>;
}

const SCOPED_STORAGE_API_LEVEL = 29;
const NOTIFICATION_PROMPT_API_LEVEL = 33;

const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'unavailable',
};

function createPromptHandler(permission: Permission): PermissionHandler {
  return { checkStatus: () => check(permission), requestAccess: () => request(permission) };
}

/** For a permission that has no system prompt on this API level. */
function createCheckOnlyHandler(checkStatus: () => Promise<NativeStatus>): PermissionHandler {
  return { checkStatus, requestAccess: checkStatus };
}

const notificationHandler: PermissionHandler = {
  checkStatus: async () => (await checkNotifications()).status,
  requestAccess: async () => (await requestNotifications(['alert', 'sound'])).status,
};

async function checkNotificationSetting(): Promise<NativeStatus> {
  const { status } = await checkNotifications();
  return status === 'granted' ? 'granted' : 'blocked';
}

const handlers: Record<PermissionName, PermissionHandler> =
  Platform.OS === 'android'
    ? {
        camera: createPromptHandler(PERMISSIONS.ANDROID.CAMERA),
        microphone: createPromptHandler(PERMISSIONS.ANDROID.RECORD_AUDIO),
        photoLibrary:
          Platform.Version >= SCOPED_STORAGE_API_LEVEL
            ? createCheckOnlyHandler(async () => 'granted')
            : createPromptHandler(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE),
        notifications:
          Platform.Version >= NOTIFICATION_PROMPT_API_LEVEL
            ? notificationHandler
            : createCheckOnlyHandler(checkNotificationSetting),
      }
    : {
        camera: createPromptHandler(PERMISSIONS.IOS.CAMERA),
        microphone: createPromptHandler(PERMISSIONS.IOS.MICROPHONE),
        photoLibrary: createPromptHandler(PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY),
        notifications: notificationHandler,
      };

// Android reports `blocked` only from a request. This is not persisted, because dismissing the
// prompt also reports `blocked`, and the system can reset a permission between launches.
const lastRequestStatuses = new Map<PermissionName, NativeStatus>();

export const permissions: Permissions = {
  async checkPermission(name) {
    const status = await handlers[name].checkStatus();
    if (status === 'denied' && lastRequestStatuses.get(name) === 'blocked') return 'denied';
    return STATUS_BY_NATIVE_STATUS[status];
  },

  async requestPermission(name) {
    const status = await handlers[name].requestAccess();
    lastRequestStatuses.set(name, status);
    return STATUS_BY_NATIVE_STATUS[status];
  },

  openSettings: () => openSettings('application'),
};
