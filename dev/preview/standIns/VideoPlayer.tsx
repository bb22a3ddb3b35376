import type Hls from 'hls.js';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import type { VideoPlayerProps } from '../../../apps/mobile/src/platform';

const PROGRESS_INTERVAL_MS = 250;

/** Chromium's own HLS runs about 7 s late, so this uses hls.js. */
async function attachHls(video: HTMLVideoElement, url: string, onError: () => void): Promise<Hls> {
  const { default: HlsPlayer } = await import('hls.js');
  const player = new HlsPlayer({ lowLatencyMode: true, maxLiveSyncPlaybackRate: 1.5 });
  player.on(HlsPlayer.Events.ERROR, (_event, { fatal }) => {
    if (fatal) onError();
  });
  player.loadSource(url);
  player.attachMedia(video);
  return player;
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
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);
  const reportProgress = useEffectEvent(onProgress);

  useImperativeHandle(ref, () => ({
    seekTo(positionSec) {
      if (videoRef.current) videoRef.current.currentTime = positionSec;
    },
  }));

  useEffect(() => {
    if (format !== 'hls' || !videoRef.current) return;
    const pendingPlayer = attachHls(videoRef.current, url, () => reportError());
    return () => void pendingPlayer.then((player) => player.destroy());
  }, [format, url]);

  useEffect(() => {
    const video = videoRef.current;
    if (!video || paused) return;
    // play() rejects when a pause or a new source interrupts it. Failures raise `error`.
    video.play().catch(() => undefined);
    const timer = setInterval(() => {
      if (video.played.length > 0) reportProgress(video.currentTime);
    }, PROGRESS_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      video.pause();
    };
  }, [paused, url]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        className="video-surface"
        src={format === 'mp4' ? url : undefined}
        autoPlay={!paused}
        muted={muted}
        playsInline
        onLoadedMetadata={(event) => onLoad?.(event.currentTarget.duration)}
        onEnded={() => onEnd?.()}
        onError={() => onError()}
      />
    </View>
  );
}
