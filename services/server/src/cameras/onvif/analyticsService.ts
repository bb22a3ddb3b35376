import type { Discovery } from './discovery';
import type { Setting } from './setting';
import type { SoapClient } from './soapClient';
import { ignoreRefusal } from './soapResponse';
import { findElements, type XmlElement } from './xml';
import { clampToRange, parseNumber } from './xmlValues';

const LEVEL_RANGE = { min: 1, max: 5 };
/** ONVIF sensitivity is 0 to 100. Each level covers a fifth, and is written as its midpoint. */
const SENSITIVITY_PER_LEVEL = 20;

function findSensitivityItem(analyticsModule: XmlElement | undefined): XmlElement | undefined {
  return findElements(analyticsModule, 'Parameters/SimpleItem').find(
    ({ attributes }) => attributes.Name === 'Sensitivity',
  );
}

export async function loadMotionSensitivity(
  soap: SoapClient,
  { endpoints: { analytics }, videoProfile }: Discovery,
): Promise<Setting<number> | undefined> {
  const token = videoProfile.configurationTokens.Analytics;
  if (!analytics || token === undefined) return undefined;
  const response = await ignoreRefusal(
    soap.callOperation(analytics, 'GetAnalyticsModules', { ConfigurationToken: token }),
  );
  // Tamper detection has a Sensitivity too.
  const motionModule = findElements(response, 'AnalyticsModule')
    .filter(({ attributes }) => /motion/i.test(attributes.Type ?? ''))
    .find(findSensitivityItem);
  const item = findSensitivityItem(motionModule);
  const sensitivity = parseNumber(item?.attributes.Value);
  if (!item || sensitivity === undefined) return undefined;

  return {
    value: clampToRange(Math.ceil(sensitivity / SENSITIVITY_PER_LEVEL), LEVEL_RANGE),
    async writeValue(level) {
      item.attributes.Value = String((level - 0.5) * SENSITIVITY_PER_LEVEL);
      await soap.callOperation(analytics, 'ModifyAnalyticsModules', {
        ConfigurationToken: token,
        AnalyticsModule: motionModule,
      });
    },
  };
}
