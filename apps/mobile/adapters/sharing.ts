import { Share } from 'react-native';
import type { Sharing } from '../src/platform';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
