import type { ComponentType } from 'react';
import type { RefreshControlProps } from 'react-native';
import type {
  Display,
  Haptics,
  Microphone,
  Permissions,
  PhotoLibrary,
  Sharing,
  TokenStorage,
} from './device';
import type { OpenSocket } from './network';
import type { BackgroundService, Notifier } from './notifications';
import type { PushChannel } from './push';
import type { VideoPlayerProps, WebRtc } from './video';
import type { DateTimeInputProps, PagerProps, QrScannerProps } from './views';

export type * from './device';
export type * from './network';
export type * from './notifications';
export type * from './push';
export type * from './video';
export type * from './views';

/** Everything that the app needs from native-only libraries. The entry point injects it. */
export interface PlatformAdapters {
  tokenStorage: TokenStorage;
  permissions: Permissions;
  display: Display;
  haptics: Haptics;
  sharing: Sharing;
  photoLibrary: PhotoLibrary;
  microphone: Microphone;
  openSocket: OpenSocket;
  pushChannel: PushChannel;
  notifier: Notifier;
  /** Null where the system suspends background apps, as iOS does. */
  backgroundService: BackgroundService | null;
  webRtc: WebRtc;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  QrScanner: ComponentType<QrScannerProps>;
  Pager: ComponentType<PagerProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  RefreshControl: ComponentType<RefreshControlProps>;
}

let installedAdapters: PlatformAdapters | null = null;

export function installPlatform(adapters: PlatformAdapters): void {
  installedAdapters = adapters;
}

export function getPlatform(): PlatformAdapters {
  if (!installedAdapters) throw new Error('getPlatform() was called before installPlatform()');
  return installedAdapters;
}
