import type { Recording } from '@tiltwatch/contracts';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPlatform, type VideoPlayerHandle } from '../../../platform';
import { formatDateTime } from '../../../utils/formatTime';
import { StageError, StageSpinner } from '../StageNotice';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { ViewerFrame } from '../ViewerFrame';
import { PlaybackControls } from './PlaybackControls';
import { usePlaybackUrl } from './usePlaybackUrl';

interface ClipPlayerProps {
  recording: Recording;
  deviceName: string;
}

export function ClipPlayer({ recording, deviceName }: ClipPlayerProps) {
  const { t } = useTranslation('media');
  const { VideoPlayer } = getPlatform();
  const playerRef = useRef<VideoPlayerHandle>(null);
  const { url, errorMessage, renewUrl, handlePlayerError } = usePlaybackUrl(recording.id);
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const [status, setStatus] = useState<'playing' | 'paused' | 'ended'>('playing');
  const [positionSec, setPositionSec] = useState(0);
  const [durationSec, setDurationSec] = useState(recording.durationSec);
  const isScreenVisible = useIsScreenVisible();
  const isLoaded = url === loadedUrl;

  function seekTo(targetSec: number) {
    playerRef.current?.seekTo(targetSec);
    setPositionSec(targetSec);
    if (status === 'ended') setStatus('paused');
  }

  function togglePlayback() {
    if (status === 'ended') seekTo(0);
    setStatus(status === 'playing' ? 'paused' : 'playing');
  }

  function handleLoad(fileDurationSec: number) {
    setLoadedUrl(url ?? undefined);
    setDurationSec(Math.round(fileDurationSec));
    // A renewed URL resumes where the previous one stopped.
    if (positionSec > 0) playerRef.current?.seekTo(positionSec);
  }

  return (
    <ViewerFrame
      title={deviceName}
      subtitle={formatDateTime(recording.startAt, { withSeconds: true })}
      controls={
        isLoaded && (
          <PlaybackControls
            isPlaying={status === 'playing'}
            positionSec={status === 'ended' ? durationSec : positionSec}
            durationSec={durationSec}
            onToggle={togglePlayback}
            onSeek={seekTo}
          />
        )
      }
    >
      {url && (
        <VideoPlayer
          ref={playerRef}
          url={url}
          format="mp4"
          muted={false}
          paused={status !== 'playing' || !isScreenVisible}
          style={StyleSheet.absoluteFill}
          onLoad={handleLoad}
          onProgress={(currentSec) => setPositionSec(Math.floor(currentSec))}
          onEnd={() => setStatus('ended')}
          onError={handlePlayerError}
        />
      )}
      {!isLoaded && !errorMessage && <StageSpinner message={t('recordings.preparing')} />}
      {errorMessage && (
        <StageError title={t('recordings.failedTitle')} message={errorMessage} onRetry={renewUrl} />
      )}
    </ViewerFrame>
  );
}
