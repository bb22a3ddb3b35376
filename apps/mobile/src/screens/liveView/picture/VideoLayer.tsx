import { StyleSheet } from 'react-native';
import { getPlatform } from '../../../platform';
import type { VideoOutput } from '../../../services/live/videoSource';

interface VideoLayerProps {
  video: VideoOutput;
  muted: boolean;
}

export function VideoLayer({ video, muted }: VideoLayerProps) {
  const { VideoPlayer, webRtc } = getPlatform();

  if (video.kind === 'webrtc')
    return <webRtc.TrackView tracks={video.tracks} muted={muted} style={StyleSheet.absoluteFill} />;
  return (
    <VideoPlayer
      url={video.url}
      format="hls"
      muted={muted}
      style={StyleSheet.absoluteFill}
      onProgress={video.onProgress}
      onError={video.onError}
    />
  );
}
