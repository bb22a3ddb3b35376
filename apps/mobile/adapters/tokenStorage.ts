import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../src/platform';

const SERVICE = 'com.tiltwatch.app.session';
const ACCOUNT = 'vmsToken';

export const tokenStorage: TokenStorage = {
  async readToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeToken(token) {
    // The token is refreshed while the screen is locked, so access needs no user authentication.
    const result = await setGenericPassword(ACCOUNT, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`setGenericPassword returned false for service "${SERVICE}"`);
  },

  async deleteToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
