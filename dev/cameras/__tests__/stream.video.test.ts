import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { startTestCamera } from './support';

async function probeStream(video, probeOptions) {
  const { camera } = await startTestCamera({ video });
  const url = camera.rtspUrl.replace('//', `//${camera.username}:${camera.password}@`);
  const options = `-rtsp_transport tcp -fpsprobesize 0 -of json ${probeOptions}`.split(' ');
  const { stdout } = await promisify(execFile)('ffprobe', [...options, url]);
  return JSON.parse(stdout);
}

async function readFrameTypes(video, packetCount) {
  const probeOptions = `-select_streams v -show_frames -read_intervals %+#${packetCount}`;
  const { frames } = await probeStream(video, probeOptions);
  return frames.map((frame) => frame.pict_type).join('');
}

test.each([
  ['h264', 'h264'],
  ['h265', 'hevc'],
])('streams %s with G.711 audio', async (codec, expectedName) => {
  const { streams } = await probeStream({ codec }, '-show_streams');
  expect(streams).toMatchObject([
    { codec_name: expectedName, width: 640, height: 360 },
    { codec_name: 'pcm_mulaw', sample_rate: '8000' },
  ]);
});

test('sends a keyframe every 30 frames', async () => {
  expect(await readFrameTypes({ codec: 'h264' }, 33)).toMatch(/^IP{29}I/);
});

test('sends B-frames when bFrames is set', async () => {
  expect(await readFrameTypes({ codec: 'h264', bFrames: true }, 8)).toContain('B');
});
