import { expect, test } from 'vitest';
import { createManualClock } from '../../../test/support/manualClock';
import { CameraState } from '../cameraState';
import { SIREN_AUTO_OFF_MS, switchRelay } from '../relays';

function activateRelay(output) {
  const clock = createManualClock();
  const camera = new CameraState({ clock });
  switchRelay(camera, output, true);
  return { camera, clock };
}

test('the siren turns off after SIREN_AUTO_OFF_MS', async () => {
  const { camera, clock } = activateRelay('siren');
  await clock.advance(SIREN_AUTO_OFF_MS - 1);
  expect(camera.properties.siren).toBe(true);
  await clock.advance(1);
  expect(camera.properties.siren).toBe(false);
});

test('the light stays on', async () => {
  const { camera, clock } = activateRelay('light');
  await clock.advance(3_600_000);
  expect(camera.properties.light).toBe(true);
});
