import { useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { Platform } from 'react-native';
import Video, {
  type BufferConfig,
  type OnProgressData,
  type ReactVideoSource,
  type VideoRef,
} from 'react-native-video';
import type { VideoPlayerProps } from '../src/platform';
import { addPlaybackRestoredListener } from './audioSession';

interface ProgressEvent extends OnProgressData {
  /** Missing from the library's type. On Android: program date-time in ms, negative if unknown. */
  currentPlaybackTime?: number;
}

const PROGRESS_INTERVAL_MS = 250;

/** For ExoPlayer. The target live offset comes from the playlist's PART-HOLD-BACK. */
const LIVE_BUFFER_CONFIG: BufferConfig = {
  minBufferMs: 2000,
  maxBufferMs: 6000,
  bufferForPlaybackMs: 250,
  bufferForPlaybackAfterRebufferMs: 500,
  live: { minPlaybackSpeed: 0.97, maxPlaybackSpeed: 1.5 },
};

function createSource(url: string, format: VideoPlayerProps['format']): ReactVideoSource {
  return format === 'hls'
    ? { uri: url, type: 'm3u8', bufferConfig: LIVE_BUFFER_CONFIG }
    : { uri: url, type: 'mp4' };
}

export function VideoPlayer({
  ref,
  url,
  format,
  muted,
  paused = false,
  style,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerProps) {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => createSource(url, format), [url, format]);

  useImperativeHandle(ref, () => ({
    seekTo: (positionSec) => videoRef.current?.seek(positionSec),
  }));

  // iOS can pause the player while the audio session is record-only.
  useEffect(() => {
    if (!paused) return addPlaybackRestoredListener(() => videoRef.current?.resume());
  }, [paused]);

  function handleProgress({ currentTime, currentPlaybackTime }: ProgressEvent) {
    // ExoPlayer's currentTime is relative to the sliding live window, so it changes during a stall.
    if (Platform.OS !== 'android' || format !== 'hls') onProgress(currentTime);
    else if (currentPlaybackTime && currentPlaybackTime > 0) onProgress(currentPlaybackTime / 1000);
  }

  return (
    <Video
      ref={videoRef}
      source={source}
      muted={muted}
      paused={paused}
      style={style}
      resizeMode="contain"
      shutterColor="transparent"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      // TWAudioSession owns the category. The library would reset it during microphone capture.
      disableAudioSessionManagement
      // Losing audio focus would pause the video.
      disableFocus
      // iOS is inactive under a permission dialog or Control Centre, where a pause would be a stall.
      playWhenInactive
      onLoad={({ duration }) => onLoad?.(duration)}
      onProgress={handleProgress}
      onEnd={onEnd}
      onError={() => onError()}
    />
  );
}
