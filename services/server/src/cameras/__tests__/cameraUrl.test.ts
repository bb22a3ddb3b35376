import { describe, expect, it } from 'vitest';
import { parseCameraUrl } from '../cameraUrl';

describe('parseCameraUrl', () => {
  it.each([
    ['192.168.1.20', 'http://192.168.1.20/onvif/device_service'],
    [' Gate.Example.org:8000/ ', 'http://gate.example.org:8000/onvif/device_service'],
    ['HTTP://gate:80', 'http://gate/onvif/device_service'],
    ['https://gate:8443/onvif/Device', 'https://gate:8443/onvif/Device'],
    ['http://gate/?password=secret#live', 'http://gate/onvif/device_service'],
    ['FD00:0::20', 'http://[fd00::20]/onvif/device_service'],
    ['[fd00::20]:8000', 'http://[fd00::20]:8000/onvif/device_service'],
    ['１９２．１６８．１．２０：８０００', 'http://192.168.1.20:8000/onvif/device_service'],
  ])('normalizes %j', (text, expectedUrl) => {
    expect(parseCameraUrl(text)).toBe(expectedUrl);
  });

  it.each(['', 'front gate', 'gate:99999', 'http://', 'http:/gate', 'http//gate', 'ga\nte'])(
    'rejects the malformed address %j',
    (text) => {
      expect(() => parseCameraUrl(text)).toThrow('not a camera address');
    },
  );

  it('explains that an RTSP URL is not the ONVIF address', () => {
    expect(() => parseCameraUrl('RTSP://gate:554/main')).toThrow('RTSP stream address');
  });

  it('rejects other schemes', () => {
    expect(() => parseCameraUrl('ftp://gate')).toThrow('http:// or https://');
  });

  it.each(['admin:hunter2@gate', 'http://admin:hunter2@gate', 'http://admin:12/hunter2@gate'])(
    'rejects the credentials in %j without echoing them',
    (text) => {
      expect(() => parseCameraUrl(text)).toThrow(
        /^The address must not contain a login\. Give the username and password separately\.$/,
      );
    },
  );
});
