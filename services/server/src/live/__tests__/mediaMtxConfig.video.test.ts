import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startMediaMtx, type RunningMediaMtx } from '../../../../../dev/mediamtx';
import { getPathName } from '../mediaMtxClient';

const PATH_NAME = getPathName('3b241101-e2bb-4255-8caf-4136c566a962');
const REQUESTS = {
  api: ['GET', 'MEDIAMTX_API_URL', '/v3/config/global/get'],
  hls: ['GET', 'MEDIAMTX_HLS_URL', `/${PATH_NAME}/index.m3u8`],
  playback: ['GET', 'MEDIAMTX_PLAYBACK_URL', `/list?path=${PATH_NAME}`],
  whep: ['OPTIONS', 'MEDIAMTX_WEBRTC_URL', `/${PATH_NAME}/whep`],
  whip: ['OPTIONS', 'MEDIAMTX_WEBRTC_URL', `/${PATH_NAME}/whip`],
} as const;
type RequestName = keyof typeof REQUESTS;

let configured: RunningMediaMtx;
let unconfigured: RunningMediaMtx;

beforeAll(async () => {
  configured = await startMediaMtx();
  unconfigured = await startMediaMtx({ overrides: { MTX_AUTHINTERNALUSERS_0_PASS: undefined } });
});
afterAll(() => Promise.all([configured.close(), unconfigured.close()]));

function sendRequest({ environment }: RunningMediaMtx, name: RequestName, password?: string) {
  const [method, urlSetting, path] = REQUESTS[name];
  const headers = new Headers();
  if (password !== undefined)
    headers.set('authorization', `Basic ${btoa(`tiltwatch:${password}`)}`);
  return fetch(environment[urlSetting] + path, { method, headers });
}

// MediaMTX delays each refusal of a wrong password by 2 s.
describe.concurrent.each(Object.keys(REQUESTS) as RequestName[])('%s', (name) => {
  test('is refused without a login', async () => {
    expect((await sendRequest(configured, name)).status).toBe(401);
  });

  test.each(['', 'unset', 'sha256:unset'])(
    'refuses the password "%s" when none was supplied',
    async (password) => {
      expect((await sendRequest(unconfigured, name, password)).status).toBe(401);
    },
  );
});

test("the server's login cannot publish", async () => {
  const reply = await sendRequest(configured, 'whip', configured.environment.MEDIAMTX_PASSWORD);
  expect(reply.status).toBe(401);
});

test('unused protocols and cross-origin access are off', async () => {
  const reply = await sendRequest(configured, 'api', configured.environment.MEDIAMTX_PASSWORD);
  expect(await reply.json()).toMatchObject({
    rtsp: false,
    rtmp: false,
    srt: false,
    metrics: false,
    pprof: false,
    apiAllowOrigins: [],
    hlsAllowOrigins: [],
    playbackAllowOrigins: [],
    webrtcAllowOrigins: [],
  });
});
