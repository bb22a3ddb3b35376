import { NativeModules } from 'react-native';

interface IosModules {
  TWAudioSession: { restorePlayback(): Promise<void> };
  TWPhotoLibrary: { addImage(filePath: string): Promise<void> };
}

/** The modules in ios/Tiltwatch. The cast is needed because `NativeModules` is untyped. */
export const iosModules = NativeModules as IosModules;
