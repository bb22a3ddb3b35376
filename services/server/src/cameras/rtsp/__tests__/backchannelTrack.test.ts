import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findBackchannelTrack } from '../backchannelTrack';

const OPTIONS = { seed: 1, numRuns: 200 };
const BASE_URI = 'rtsp://127.0.0.1/live?profile=1/';
const SPEAKER = ['m=audio 0 RTP/AVP 8', 'a=sendonly'];
const UNUSABLE_TRACKS = [
  ['m=video 0 RTP/AVP 96', 'a=rtpmap:96 H264/90000', 'a=sendonly'],
  ['m=audio 0 RTP/AVP 0', 'a=recvonly'],
  ['m=audio 0 RTP/AVP 97', 'a=rtpmap:97 MPEG4-GENERIC/8000', 'a=sendonly'],
  ['m=audio 0 RTP/AVP 0', 'a=rtpmap:0 PCMU/16000', 'a=sendonly'],
];

function findTrack(lines: string[]) {
  return findBackchannelTrack(['v=0', ...lines].join('\r\n'), BASE_URI);
}

test('finds the G.711 backchannel in any track order', () => {
  const tracks = [SPEAKER, ...UNUSABLE_TRACKS];
  fc.assert(
    fc.property(fc.shuffledSubarray(tracks, { minLength: tracks.length }), (shuffledTracks) => {
      expect(findTrack(shuffledTracks.flat())).toMatchObject({ codec: 'PCMA', payloadType: 8 });
    }),
    OPTIONS,
  );
});

test('finds nothing among unusable tracks', () => {
  expect(findTrack(UNUSABLE_TRACKS.flat())).toBeUndefined();
});

test('selects G.711 under a dynamic payload type', () => {
  const lines = [
    'm=audio 0 RTP/AVP 97 98',
    'a=rtpmap:97 L16/8000',
    'a=rtpmap:98 pcmu/8000',
    'a=sendonly',
  ];

  expect(findTrack(lines)).toMatchObject({ codec: 'PCMU', payloadType: 98 });
});

test.each([
  ['trackID=5', `${BASE_URI}trackID=5`],
  ['2', `${BASE_URI}2`],
  ['*', BASE_URI],
  ['rtsp://127.0.0.1/audioback', 'rtsp://127.0.0.1/audioback'],
])('resolves the control %s', (control, expected) => {
  expect(findTrack([...SPEAKER, `a=control:${control}`])?.trackUri).toBe(expected);
});

test('returns a printable URI or nothing for malformed SDP', () => {
  const prefix = fc.constantFrom('', 'm=', 'm=audio ', 'a=control:', 'a=rtpmap:', 'a=rtpmap:8 ');
  const line = fc.tuple(prefix, fc.string({ unit: 'binary-ascii' })).map((parts) => parts.join(''));
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      expect(findTrack([...lines, ...SPEAKER, ...lines])?.trackUri ?? '').toMatch(/^[!-~]*$/);
    }),
    OPTIONS,
  );
});
