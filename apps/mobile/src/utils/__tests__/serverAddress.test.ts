import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseServerAddress } from '../serverAddress';

const SEEDED = { seed: 20270108 };

test.each([
  [' Cams.Example.org/ ', 'https://cams.example.org'],
  ['HTTPS://cams.example.org', 'https://cams.example.org'],
  ['cams.example.org:443', 'https://cams.example.org'],
  ['ｃａｍｓ。example。org', 'https://cams.example.org'],
  ['kameras.Müller.example', 'https://kameras.müller.example'],
  ['https://example.org/security/Cams/?from=mail#top', 'https://example.org/security/Cams'],
  ['http://[::1]:4400', 'http://[::1]:4400'],
  ['http://192.168.1.20:80/', 'http://192.168.1.20'],
  ['http://NVR.local:4400', 'http://nvr.local:4400'],
  ['192.168.1.20:4400', 'https://192.168.1.20:4400'],
])('reads %j as %s', (text, serverUrl) => {
  expect(parseServerAddress(text)).toEqual({ serverUrl });
});

test.each([
  ['  ', 'empty'],
  ['http://cams.example.org', 'insecure'],
  ['http://10.0.0.1.example.org', 'insecure'],
  ['http://172.32.0.1', 'insecure'],
  ['http://localhost@example.org', 'hasLogin'],
  ['http://010.0.0.1', 'malformed'],
  ['http://example.org\\.local', 'malformed'],
  ['rtsp://cams.example.org', 'malformed'],
  ['cams example.org', 'malformed'],
  ['cams.example.org:70000', 'malformed'],
  ['https://', 'malformed'],
])('refuses %j as %s', (text, problem) => {
  expect(parseServerAddress(text)).toEqual({ problem });
});

test('agrees with the URL standard on the origin', () => {
  fc.assert(
    fc.property(fc.domain(), fc.integer({ min: 1, max: 65535 }), (domain, port) => {
      const { serverUrl } = parseServerAddress(` ${domain.toUpperCase()}:${port}/ `);
      expect(serverUrl).toBe(new URL(`https://${domain}:${port}`).origin);
    }),
    SEEDED,
  );
});

test('leaves its own result unchanged', () => {
  fc.assert(
    fc.property(fc.oneof(fc.webUrl({ withQueryParameters: true }), fc.string()), (text) => {
      const { serverUrl } = parseServerAddress(text);
      fc.pre(serverUrl !== undefined);
      expect(parseServerAddress(serverUrl)).toEqual({ serverUrl });
    }),
    SEEDED,
  );
});
