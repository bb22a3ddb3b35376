import { CachesDirectoryPath, downloadFile, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { PhotoLibrary } from '../src/platform';
import { iosModules } from './iosModules';

// Characters that are reserved in a file name, or in the URI that CameraRoll parses the path as.
const UNSAFE_FILE_NAME_CHARACTERS = /[\s/\\:*?"<>|#%]+/g;

async function addToLibrary(filePath: string): Promise<void> {
  // On iOS, CameraRoll reads the new asset back, which add-only access does not allow.
  if (Platform.OS === 'ios') await iosModules.TWPhotoLibrary.addImage(filePath);
  else await CameraRoll.saveAsset(`file://${filePath}`, { type: 'photo' });
}

export const photoLibrary: PhotoLibrary = {
  async saveImage({ url, headers, fileName }) {
    const tempDirectory = `${CachesDirectoryPath}/${randomUUID()}`;
    const filePath = `${tempDirectory}/${fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-')}`;
    await mkdir(tempDirectory);
    try {
      const download = downloadFile({ fromUrl: url, toFile: filePath, headers, cacheable: false });
      const { statusCode } = await download.promise;
      if (statusCode !== 200) throw new Error(`GET ${url} returned status ${statusCode}`);
      await addToLibrary(filePath);
    } finally {
      await unlink(tempDirectory);
    }
  },
};
