import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import type { TrackViewProps, WebRtc } from '../../../apps/mobile/src/platform';

function TrackView({ tracks, muted, style }: TrackViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (!videoRef.current) return;
    const mediaTracks = tracks.filter((track) => track instanceof MediaStreamTrack);
    videoRef.current.srcObject = new MediaStream(mediaTracks);
  }, [tracks]);

  return (
    <View style={style}>
      <video ref={videoRef} className="video-surface" autoPlay muted={muted} playsInline />
    </View>
  );
}

export const webRtc: WebRtc = {
  createPeerConnection: () => new RTCPeerConnection({ iceServers: [] }),
  TrackView,
};
