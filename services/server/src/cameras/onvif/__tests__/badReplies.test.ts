import { expect, test } from 'vitest';
import { startScriptedDriver } from './scriptedDriver';

test('the description holds only short, printable text', async () => {
  const { driver } = await startScriptedDriver({
    GetDeviceInformation: `<Model>Dome\u001b[2J\u0000</Model><SerialNumber>${'7'.repeat(50_000)}</SerialNumber>`,
    GetRelayOutputs: '<RelayOutputs token="a\u0000"/><RelayOutputs token="b"/>',
  });

  expect(await driver.describeCamera()).toMatchObject({
    model: 'Dome [2J',
    serialNumber: '7'.repeat(100),
    relayTokens: ['b'],
  });
});

test.each([
  ['holds NUL', '1\u0000'],
  ['is too long to index', '1'.repeat(10_000)],
])('a preset token that %s is a bad reply', async (_name, token) => {
  const { driver } = await startScriptedDriver({
    SetPreset: `<PresetToken>${token}</PresetToken>`,
  });

  await expect(driver.savePreset(null)).rejects.toMatchObject({ kind: 'bad_reply' });
});

test.each([
  ['elements', '<a/>'.repeat(20_000)],
  ['attributes', `<a ${'b '.repeat(20_000)}/>`],
  ['entities', '&lt;'.repeat(20_000)],
])('a reply that is dense with %s is not parsed', async (_name, xml) => {
  const { driver } = await startScriptedDriver({ GetDeviceInformation: xml });

  await expect(driver.getStatus()).rejects.toThrow('XML tokens');
});
