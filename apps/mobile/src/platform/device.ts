/** The keychain or keystore. It holds the one bearer token. */
export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export type PermissionName = 'camera' | 'microphone' | 'photoLibrary' | 'notifications';

/** `undetermined` can still be requested. Only the system's Settings can change `denied`. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'unavailable';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface Display {
  setKeepAwake(enabled: boolean): void;
  /** Forces landscape, also with rotation locked. False gives rotation back to the system. */
  setLandscapeLock(locked: boolean): Promise<void>;
}

export interface Haptics {
  playSelectionFeedback(): void;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
}

export interface PhotoLibrary {
  /** Downloads a JPEG and adds it to the photo library. Rejects on any status but 200. */
  saveImage(image: {
    url: string;
    headers: Record<string, string>;
    fileName: string;
  }): Promise<void>;
}

export interface Microphone {
  /** Delivers signed 16-bit little-endian mono PCM at `TALK_SAMPLE_RATE_HZ`. */
  startCapture(onChunk: (pcm: Uint8Array) => void): Promise<void>;
  /** Also gives the audio session back to playback. */
  stopCapture(): Promise<void>;
}
