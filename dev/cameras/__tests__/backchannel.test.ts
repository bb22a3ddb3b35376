import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { startTestCamera } from './support';

const REQUIRE_BACKCHANNEL = 'Require: www.onvif.org/ver20/backchannel';
/** Interleaved channel 4, carrying PCMU with the samples 32124, 0 and -32124. */
const TALK_PACKET = Buffer.from('2404000f' + '800000010000000000000001' + '80ff00', 'hex');

const hashMd5 = (text) => createHash('md5').update(text).digest('hex');

async function connectRtsp(camera, password = camera.password) {
  const socket = connect(camera.rtspPort, '127.0.0.1');
  async function exchangeMessage(method, uri, headers) {
    socket.write([`${method} ${uri} RTSP/1.0`, 'CSeq: 1', ...headers, '', ''].join('\r\n'));
    return String(await once(socket, 'data'));
  }
  const challenge = await exchangeMessage('DESCRIBE', camera.rtspUrl, []);
  const [, realm, nonce] = /realm="(.+)", nonce="(.+)"/.exec(challenge)!;

  function sendRequest(method, headers, uri = camera.rtspUrl) {
    const credentialsHash = hashMd5(`${camera.username}:${realm}:${password}`);
    const response = hashMd5(`${credentialsHash}:${nonce}:${hashMd5(`${method}:${uri}`)}`);
    const digest = `username="${camera.username}", nonce="${nonce}", response="${response}"`;
    return exchangeMessage(method, uri, [...headers, `Authorization: Digest ${digest}`]);
  }
  return { socket, sendRequest };
}

async function openBackchannel(camera) {
  const { socket, sendRequest } = await connectRtsp(camera);
  await sendRequest('DESCRIBE', [REQUIRE_BACKCHANNEL]);
  const transport = 'Transport: RTP/AVP/TCP;unicast;interleaved=4-5';
  const setupReply = await sendRequest('SETUP', [transport], `${camera.rtspUrl}/backchannel`);
  const [sessionHeader] = /Session: \w+/.exec(setupReply)!;
  await sendRequest('PLAY', [sessionHeader]);
  return { socket, sendTeardown: () => sendRequest('TEARDOWN', [sessionHeader]) };
}

test('decodes the audio sent on the backchannel', async () => {
  const { camera } = await startTestCamera();
  const { socket } = await openBackchannel(camera);
  socket.write(TALK_PACKET);
  await expect.poll(() => [...camera.getTalkSamples()]).toEqual([32124, 0, -32124]);
  expect(camera.getTalkLevel()).toBeCloseTo(0.98);
});

test('ends the session on TEARDOWN', async () => {
  const { camera } = await startTestCamera();
  const { sendTeardown } = await openBackchannel(camera);
  await sendTeardown();
  expect(camera.getCounters()).toMatchObject({ openRtspSessions: 0, totalRtspSessions: 1 });
});

test('ends the session when the client disconnects', async () => {
  const { camera } = await startTestCamera();
  const { socket } = await openBackchannel(camera);
  socket.destroy();
  await expect.poll(() => camera.getCounters().openRtspSessions).toBe(0);
});

test('answers 551 to a backchannel request when it has no speaker', async () => {
  const { camera } = await startTestCamera({ features: { talk: false } });
  const { sendRequest } = await connectRtsp(camera);
  expect(await sendRequest('DESCRIBE', [REQUIRE_BACKCHANNEL])).toContain('RTSP/1.0 551');
});

test('answers 404 to a stream request when it has no video', async () => {
  const { camera } = await startTestCamera();
  const { sendRequest } = await connectRtsp(camera);
  expect(await sendRequest('DESCRIBE', [])).toContain('RTSP/1.0 404');
});

test('answers 401 to a wrong password', async () => {
  const { camera } = await startTestCamera();
  const { sendRequest } = await connectRtsp(camera, 'wrong');
  expect(await sendRequest('DESCRIBE', [REQUIRE_BACKCHANNEL])).toContain('RTSP/1.0 401');
});
