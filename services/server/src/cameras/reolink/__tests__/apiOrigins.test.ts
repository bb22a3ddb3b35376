import { describe, expect, it } from 'vitest';
import { listApiOrigins } from '../apiOrigins';

describe('listApiOrigins', () => {
  it('adds the default web ports for the default ONVIF port', () => {
    expect(listApiOrigins({ url: 'http://[fd00::20]:8000/onvif', vendorApiUrl: null })).toEqual([
      'http://[fd00::20]:8000',
      'https://[fd00::20]',
      'http://[fd00::20]',
    ]);
  });

  it('adds no default port for a forwarded ONVIF port', () => {
    expect(listApiOrigins({ url: 'http://gate:18000/onvif', vendorApiUrl: null })).toEqual([
      'http://gate:18000',
    ]);
  });

  it('does not downgrade from HTTPS to HTTP', () => {
    expect(listApiOrigins({ url: 'https://gate:8000/onvif', vendorApiUrl: null })).toEqual([
      'https://gate:8000',
      'https://gate',
    ]);
  });

  it('lists only the configured origin if there is one', () => {
    expect(
      listApiOrigins({ url: 'http://gate:8000/onvif', vendorApiUrl: 'https://gate:8443' }),
    ).toEqual(['https://gate:8443']);
  });

  it('ignores a configured origin on another host', () => {
    expect(listApiOrigins({ url: 'http://gate/onvif', vendorApiUrl: 'http://dock' })).toEqual([
      'http://gate',
    ]);
  });
});
