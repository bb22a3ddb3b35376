import axios, { AxiosError } from 'axios';
import { classifyTransportError } from '../transportError';
import type { PlayVideo } from './videoSource';

const AUDIO_CODEC = /CODECS="[^"]*(mp4a|opus)/i;
/** MediaMTX drops its HLS muxer 10 s after the last request began, even if that is still pending. */
const PLAYLIST_TIMEOUT_MS = 6000;

/** The playlist waits for two keyframes, which can take longer than a player's own timeout. */
async function waitForPlaylist(url: string, signal: AbortSignal): Promise<string> {
  try {
    const response = await axios.get<string>(url, {
      responseType: 'text',
      timeout: PLAYLIST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      signal,
    });
    return response.data;
  } catch (error) {
    if (error instanceof AxiosError && classifyTransportError(error) === 'timeout')
      return waitForPlaylist(url, signal);
    throw error;
  }
}

export const playHls: PlayVideo = async (url, listener, signal) => {
  const playlist = await waitForPlaylist(url, signal);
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
