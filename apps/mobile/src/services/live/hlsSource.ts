import axios from 'axios';
import type { PlayVideo } from './videoSource';

const AUDIO_CODEC = /CODECS="[^"]*(mp4a|opus)/i;

export const playHls: PlayVideo = async (url, listener, signal) => {
  // The reply waits for the first segment, which can take longer than a player's own timeout.
  const { data: playlist } = await axios.get<string>(url, { responseType: 'text', signal });
  if (AUDIO_CODEC.test(playlist)) listener.onSoundDetected();

  let lastPositionSec: number | null = null;
  listener.onOutput({
    kind: 'hls',
    url,
    onProgress(positionSec) {
      if (lastPositionSec !== null && positionSec !== lastPositionSec) listener.onFrame();
      lastPositionSec = positionSec;
    },
    onError: () => listener.onError(new Error('The HLS player reported an error')),
  });
};
