import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createElement, parseXml, serializeXml } from '../xml';
import { parseDurationMs } from '../xmlValues';

test('text and attributes survive a round trip', () => {
  const fragment = fc.constantFrom(
    '<',
    '>',
    '&',
    '"',
    "'",
    '&amp;',
    '&#38;',
    ']]>',
    '門',
    '001',
    '1.10',
    'true',
  );
  fc.assert(
    fc.property(fc.string({ unit: fragment }), (value) => {
      const xml = serializeXml(createElement('a', value, { token: value }));
      expect(parseXml(xml)).toMatchObject({ text: value, attributes: { token: value } });
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('decodes numeric character references', () => {
  expect(parseXml('<a>&#38;&#xE9;</a>')?.text).toBe('&é');
});

test('reads CDATA as text, without the white space around it', () => {
  expect(parseXml('<a>\n  <![CDATA[x&y<z]]>\n</a>')?.text).toBe('x&y<z');
});

test('rejects entity declarations', () => {
  expect(() => parseXml('<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>')).toThrow('DOCTYPE');
});

test('rejects deep nesting', () => {
  expect(() => parseXml('<a>'.repeat(50_000))).toThrow('nests over 100 levels');
});

test.each([
  ['PT0.5S', 500],
  ['PT1M30S', 90_000],
  ['PT00H01M00S', 60_000],
  ['P0Y0M1DT0H0M0S', 86_400_000],
  ['5', undefined],
])('parses the duration %s', (text, expected) => {
  expect(parseDurationMs(text)).toBe(expected);
});
