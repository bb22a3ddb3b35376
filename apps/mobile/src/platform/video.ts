import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface VideoPlayerHandle {
  seekTo(positionSec: number): void;
}

export interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>;
  /** An absolute URL that carries its own grant, so it needs no headers. */
  url: string;
  format: 'hls' | 'mp4';
  muted: boolean;
  paused?: boolean;
  style?: StyleProp<ViewStyle>;
  onLoad?(durationSec: number): void;
  /** Called about four times a second. The position is constant during a stall. */
  onProgress(positionSec: number): void;
  onEnd?(): void;
  onError(): void;
}

/** A `MediaStreamTrack` of the platform's WebRTC. */
export interface RemoteTrack {
  readonly kind: string;
  enabled: boolean;
}

/** The part of `RTCPeerConnection` that WHEP playback needs. */
export interface PeerConnection {
  readonly connectionState: string;
  addTransceiver(kind: 'audio' | 'video', init: { direction: 'recvonly' }): unknown;
  createOffer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: { type: 'offer'; sdp: string }): Promise<void>;
  setRemoteDescription(description: { type: 'answer'; sdp: string }): Promise<void>;
  getReceivers(): { readonly track: RemoteTrack | null }[];
  getStats(): Promise<{ forEach(callback: (report: Record<string, unknown>) => void): void }>;
  close(): void;
}

export interface TrackViewProps {
  /** The receivers' tracks. Keep the array's identity stable while they play. */
  tracks: readonly RemoteTrack[];
  muted: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface WebRtc {
  /** Uses no ICE server. */
  createPeerConnection(): PeerConnection;
  TrackView: ComponentType<TrackViewProps>;
}
