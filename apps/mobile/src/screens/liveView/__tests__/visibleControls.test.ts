import { expect, test } from 'vitest';
import { getVisibleControls } from '../visibleControls';

test('a fixed camera has no steering', () => {
  expect(getVisibleControls({ online: true, capabilities: ['talk'] })).toEqual({
    panTilt: false,
    zoom: false,
    steering: false,
    deviceControls: true,
  });
});

test('a camera with only zoom has zoom and no pad', () => {
  expect(getVisibleControls({ online: true, capabilities: ['zoom'] })).toMatchObject({
    panTilt: false,
    zoom: true,
    steering: true,
  });
});

test('a camera with only ptz has the pad and no zoom', () => {
  expect(getVisibleControls({ online: true, capabilities: ['ptz'] })).toMatchObject({
    panTilt: true,
    zoom: false,
    steering: true,
  });
});

test('an offline device has no controls', () => {
  const visible = getVisibleControls({ online: false, capabilities: ['ptz', 'zoom', 'talk'] });
  expect(Object.values(visible)).not.toContain(true);
});
