import type {
  Display,
  Haptics,
  Permissions,
  PhotoLibrary,
  Sharing,
  TokenStorage,
} from '../../../apps/mobile/src/platform';
import { getPhoneState, setPermission, updatePhoneState } from '../phoneState';

export const tokenStorage: TokenStorage = {
  readToken: async () => getPhoneState().token,
  writeToken: async (token) => updatePhoneState({ token }),
  deleteToken: async () => updatePhoneState({ token: null }),
};

export const permissions: Permissions = {
  checkPermission: async (name) => getPhoneState().permissions[name],
  async requestPermission(name) {
    const state = getPhoneState();
    if (state.permissions[name] === 'undetermined') setPermission(name, state.permissionAnswer);
    return getPhoneState().permissions[name];
  },
  openSettings: async () => updatePhoneState({ foreground: 'settings' }),
};

export const display: Display = {
  setKeepAwake: (keepAwake) => updatePhoneState({ keepAwake }),
  setLandscapeLock: async (landscapeLocked) => updatePhoneState({ landscapeLocked }),
};

export const haptics: Haptics = {
  playSelectionFeedback: () => updatePhoneState({ hapticCount: getPhoneState().hapticCount + 1 }),
};

export const sharing: Sharing = {
  shareText: async (sharedText) => updatePhoneState({ sharedText }),
};

export const photoLibrary: PhotoLibrary = {
  async saveImage({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (response.status !== 200) throw new Error(`GET ${url} returned status ${response.status}`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
