import { spawn } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { sleep, systemClock } from '@tiltwatch/server/runtime/clock';
import { PICTURE_SIZE, type PictureSource } from '../picture';
import type { VideoOptions } from '../types';
import { VIDEO_PAYLOAD_TYPE } from './sdp';

const FRAMES_PER_SECOND = 15;
const FRAME_INTERVAL_MS = 1000 / FRAMES_PER_SECOND;
const FRAMES_PER_KEYFRAME = 2 * FRAMES_PER_SECOND;

function getCodecArguments({ codec, bFrames }: VideoOptions): string {
  if (codec === 'h265') {
    const reordering = bFrames ? ':bframes=2:rc-lookahead=3' : '';
    return `-c:v libx265 -x265-params log-level=error:open-gop=0:pools=none${reordering}`;
  }
  return `-c:v libx264 ${bFrames ? '-profile:v main -bf 2' : '-profile:v baseline'}`;
}

function getFfmpegArguments(video: VideoOptions, rtpPort: number): string[] {
  const { width, height } = PICTURE_SIZE;
  return [
    '-loglevel error -probesize 32 -f rawvideo -pixel_format rgba',
    `-video_size ${width}x${height} -framerate ${FRAMES_PER_SECOND} -i pipe:0`,
    // Frames are timestamped on arrival, so that a skipped frame does not slow the stream's clock.
    '-vf settb=1/90000,setpts=(RTCTIME-RTCSTART)/1000000/TB -enc_time_base 1/90000',
    '-fps_mode passthrough -pix_fmt yuv420p -filter_threads 1 -threads 1',
    getCodecArguments(video),
    `-preset ultrafast -tune zerolatency -crf 25 -g ${FRAMES_PER_KEYFRAME}`,
    `-f rtp -payload_type ${VIDEO_PAYLOAD_TYPE} -rtpflags skip_rtcp`,
    `rtp://127.0.0.1:${rtpPort}?rtcpport=${rtpPort}&localaddr=127.0.0.1&pkt_size=1200`,
  ].flatMap((line) => line.split(' '));
}

/** Calls `writeFrame` at each frame time of a free-running cycle, from its next keyframe on. */
async function runFrameLoop(signal: AbortSignal, writeFrame: () => void): Promise<void> {
  const getNextFrameIndex = () => Math.ceil(performance.now() / FRAME_INTERVAL_MS);
  let frameIndex = Math.ceil(getNextFrameIndex() / FRAMES_PER_KEYFRAME) * FRAMES_PER_KEYFRAME;
  while (true) {
    await sleep(
      systemClock,
      Math.max(frameIndex * FRAME_INTERVAL_MS - performance.now(), 0),
      signal,
    );
    if (signal.aborted) return;
    writeFrame();
    frameIndex = Math.max(frameIndex + 1, getNextFrameIndex());
  }
}

/** Encodes the picture with ffmpeg, and sends its RTP until `signal` aborts. */
export async function streamVideo(
  video: VideoOptions,
  picture: PictureSource,
  sendPacket: (packet: Buffer) => void,
  signal: AbortSignal,
): Promise<void> {
  const rtpSocket = createSocket({ type: 'udp4', recvBufferSize: 2 ** 21 }, sendPacket);
  await once(rtpSocket.bind(0, '127.0.0.1'), 'listening');
  const ffmpeg = spawn('ffmpeg', getFfmpegArguments(video, rtpSocket.address().port), {
    stdio: ['pipe', 'ignore', 'inherit'],
  });
  // A write fails only when ffmpeg has exited, which the loop below reports.
  ffmpeg.stdin.on('error', () => {});

  try {
    await once(ffmpeg, 'spawn');
    await runFrameLoop(signal, () => {
      if (ffmpeg.stdin.destroyed) throw new Error(`ffmpeg exited with code ${ffmpeg.exitCode}`);
      // A busy encoder skips the frame, because queueing it would add delay.
      if (!ffmpeg.stdin.writableNeedDrain) ffmpeg.stdin.write(picture.captureRgba());
    });
  } finally {
    ffmpeg.kill('SIGKILL');
    rtpSocket.close();
  }
}
