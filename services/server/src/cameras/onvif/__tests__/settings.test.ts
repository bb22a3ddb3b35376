import { describe, expect, test } from 'vitest';
import { startScriptedDriver } from './scriptedDriver';
import { startSimulatedDriver } from './simulatedDriver';

const CHANGE = {
  resolution: '640x360',
  flip: true,
  nightMode: 'on',
  motionSensitivity: 5,
} as const;

describe('settings', () => {
  test('reads back what it wrote', async () => {
    const { driver } = await startSimulatedDriver();
    await driver.updateSettings(CHANGE);

    expect(await driver.getSettings()).toEqual({
      ...CHANGE,
      resolutionOptions: ['1920x1080', '1280x720', '640x360'],
    });
  });

  test('writes every field when the flip reboots the camera', async () => {
    const { driver, camera } = await startSimulatedDriver({ quirks: { rebootsOnFlip: true } });
    await driver.updateSettings(CHANGE);

    expect(camera.getSettings()).toMatchObject({ ...CHANGE, motionSensitivity: 90 });
  });

  test('writes nothing for unchanged values', async () => {
    const { driver, listOperations } = await startSimulatedDriver();
    await driver.updateSettings(await driver.getSettings());

    expect(listOperations().filter((operation) => /^(Set|Modify)/.test(operation))).toEqual([]);
  });

  test('omits unsupported fields', async () => {
    const { driver } = await startSimulatedDriver({
      features: { flip: false, nightMode: false, motion: false },
    });

    expect(Object.keys(await driver.getSettings())).toEqual(['resolution', 'resolutionOptions']);
  });

  test.each([{ flip: true }, { resolution: '1x1' }])(
    'refuses the unsupported change %j',
    async (change) => {
      const { driver } = await startSimulatedDriver({ features: { flip: false } });

      await expect(driver.updateSettings(change)).rejects.toMatchObject({ kind: 'unsupported' });
    },
  );

  test("changes only the motion module's sensitivity", async () => {
    const renderModule = (type: string) => `<AnalyticsModule Name="m" Type="${type}"><Parameters>
      <SimpleItem Name="Sensitivity" Value="60"/><vendor:Layout>a&amp;b</vendor:Layout>
      </Parameters></AnalyticsModule>`;
    const { driver, getBodies } = await startScriptedDriver({
      GetAnalyticsModules: renderModule('vendor:Tamper') + renderModule('vendor:CellMotionEngine'),
      ModifyAnalyticsModules: '',
    });
    await driver.updateSettings({ motionSensitivity: 1 });

    expect(getBodies('ModifyAnalyticsModules')[0]).toMatch(
      /"urn:vendor".*CellMotionEngine.*Value="10".*<vendor:Layout>a&amp;b</,
    );
  });
});

describe('volume', () => {
  test('writes the speaker level', async () => {
    const { driver, camera } = await startSimulatedDriver();
    await driver.setVolume({ speaker: 35 });

    expect(camera.getSettings().outputLevel).toBe(35);
  });

  test("maps the camera's range to 0 to 100", async () => {
    const { driver } = await startScriptedDriver({
      GetAudioOutputConfigurations:
        '<Configurations token="a"><OutputLevel>-10</OutputLevel></Configurations>',
      GetAudioOutputConfigurationOptions:
        '<Options><OutputLevelRange><Min>-40</Min><Max>0</Max></OutputLevelRange></Options>',
    });

    expect(await driver.getVolume()).toStrictEqual({ speaker: 75 });
  });

  test('is empty without a speaker', async () => {
    const { driver } = await startSimulatedDriver({ features: { talk: false } });

    expect(await driver.getVolume()).toStrictEqual({});
  });
});
