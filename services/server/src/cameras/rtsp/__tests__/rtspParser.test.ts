import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createRtspParser } from '../rtspParser';

const OPTIONS = { seed: 1, numRuns: 200 };

const responseArbitrary = fc.record({
  statusCode: fc.integer({ min: 100, max: 599 }),
  body: fc.string({ unit: fc.constantFrom('a', '$', '\r\n', '門', 'RTSP/1.0 200') }),
  precedingFrame: fc.uint8Array({ maxLength: 255 }),
});

test('parses the same responses for any chunk size and interleaved frames', () => {
  fc.assert(
    fc.property(
      fc.array(responseArbitrary),
      fc.integer({ min: 1, max: 80 }),
      (responses, chunkSize) => {
        const data = Buffer.concat(
          responses.flatMap(({ statusCode, body, precedingFrame }) => [
            Buffer.from([0x24, 1, 0, precedingFrame.length, ...precedingFrame]),
            Buffer.from(
              `RTSP/1.0 ${statusCode} X\r\ncontent-LENGTH: ${Buffer.byteLength(body)}\r\n\r\n${body}`,
            ),
          ]),
        );
        const parseChunk = createRtspParser();
        const actual = [];
        for (let offset = 0; offset < data.length; offset += chunkSize) {
          actual.push(...parseChunk(data.subarray(offset, offset + chunkSize)));
        }

        expect(actual).toMatchObject(
          responses.map(({ statusCode, body }) => ({ statusCode, body })),
        );
      },
    ),
    OPTIONS,
  );
});

test('fails only as bad_reply on malformed input', () => {
  const fragment = fc.constantFrom(
    'RTSP/1.0 200',
    '\r\n',
    '\r\n\r\n',
    'Content-Length:',
    '-1',
    '3',
    '$',
    '\0',
  );
  fc.assert(
    fc.property(fc.string({ unit: fragment }), (text) => {
      try {
        createRtspParser()(Buffer.from(text));
      } catch (error) {
        expect(error).toMatchObject({ kind: 'bad_reply' });
      }
    }),
    OPTIONS,
  );
  expect.hasAssertions();
});

test('skips a request from the camera', () => {
  const data = Buffer.from('OPTIONS * RTSP/1.0\r\nCSeq: 1\r\n\r\nRTSP/1.0 200 OK\r\n\r\n');

  expect(createRtspParser()(data)).toMatchObject([{ statusCode: 200 }]);
});

test.each([
  ['headers', 'x'.repeat(20_000)],
  ['Content-Length', 'RTSP/1.0 200 OK\r\nContent-Length: 99999999\r\n\r\n'],
])('rejects oversized %s', (part, text) => {
  expect(() => createRtspParser()(Buffer.from(text))).toThrow(part);
});
