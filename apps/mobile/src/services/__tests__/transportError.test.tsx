import './support/installXmlHttpRequest';
import { endpoints } from '@tiltwatch/contracts';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { sendRequest } from '../httpTransport';
import { playHls } from '../live/hlsSource';

const SERVER_URL = 'https://127.0.0.1';
const REQUEST_ID = 1;

/** Emits the events with which the native networking module ends the next request. */
function completeNextRequest({ body = null, errorText = null, isTimeout = false }) {
  NativeModules.Networking.sendRequest.mockImplementationOnce((_request, onCreated) => {
    onCreated(REQUEST_ID);
    if (body) {
      DeviceEventEmitter.emit('didReceiveNetworkResponse', [REQUEST_ID, 200, {}, SERVER_URL]);
      DeviceEventEmitter.emit('didReceiveNetworkData', [REQUEST_ID, body]);
    }
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, errorText, isTimeout]);
  });
}

test.each([
  { errorText: 'timeout', code: 'timeout' },
  { errorText: 'The request timed out.', isTimeout: true, code: 'timeout' },
  { errorText: 'java.security.cert.CertPathValidatorException', code: 'untrusted_certificate' },
  { errorText: 'The certificate for this server is invalid.', code: 'untrusted_certificate' },
  { errorText: 'Failed to connect to /127.0.0.1:443', code: 'unreachable' },
])('the native error "$errorText" has the code $code', async ({ code, ...completion }) => {
  completeNextRequest(completion);

  const request = sendRequest({ serverUrl: SERVER_URL }, endpoints.getHealth, {});

  await expect(request).rejects.toMatchObject({ code });
});

test("an HLS playlist is requested again after Android's timeout", async () => {
  const onOutput = jest.fn();
  completeNextRequest({ errorText: 'timeout' });
  completeNextRequest({ body: '#EXTM3U' });

  await playHls(`${SERVER_URL}/index.m3u8`, { onOutput }, new AbortController().signal);

  expect(onOutput).toHaveBeenCalledWith(expect.objectContaining({ kind: 'hls' }));
});
