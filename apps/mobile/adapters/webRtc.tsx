import { useEffect } from 'react';
import { type MediaStream, RTCPeerConnection, RTCView } from 'react-native-webrtc';
import type { PeerConnection, RemoteTrack, TrackViewProps, WebRtc } from '../src/platform';

// RTCView renders a stream. The remote one is released with its connection, whereas a stream
// constructed here would keep references to tracks that the connection has already disposed.
const streamByTrack = new WeakMap<RemoteTrack, MediaStream>();

function createPeerConnection(): PeerConnection {
  const connection = new RTCPeerConnection({ iceServers: [], bundlePolicy: 'max-bundle' });
  // Track events are dispatched before setRemoteDescription resolves.
  connection.addEventListener('track', ({ track, streams: [stream] }) => {
    if (track && stream) streamByTrack.set(track, stream);
    // A remote audio track plays without any view, so it is disabled until TrackView mounts.
    if (track?.kind === 'audio') track.enabled = false;
  });
  return connection;
}

function setAudioEnabled(tracks: readonly RemoteTrack[], enabled: boolean): void {
  for (const track of tracks) {
    if (track.kind === 'audio') track.enabled = enabled;
  }
}

function TrackView({ tracks, muted, style }: TrackViewProps) {
  useEffect(() => setAudioEnabled(tracks, !muted), [tracks, muted]);

  const videoTrack = tracks.find((track) => track.kind === 'video');
  const stream = videoTrack && streamByTrack.get(videoTrack);
  return <RTCView streamURL={stream?.toURL()} objectFit="contain" style={style} />;
}

export const webRtc: WebRtc = { createPeerConnection, TrackView };
