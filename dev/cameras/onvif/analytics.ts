import type { CameraState } from '../cameraState';
import { requireToken } from './profiles';
import type { Operations } from './services';
import { createArgumentFault, renderConfiguration } from './soap';

const CONFIGURATION_TOKEN = 'AnalyticsConfiguration';
const MODULE_NAME = 'CellMotionModule';

function renderModule(element: string, camera: CameraState): string {
  return `<${element} Name="${MODULE_NAME}" Type="tt:CellMotionEngine">
    <tt:Parameters>
      <tt:SimpleItem Name="Sensitivity" Value="${camera.stored.settings.motionSensitivity}"/>
      <tt:ElementItem Name="Layout">
        <tt:CellLayout Columns="20" Rows="10">
          <tt:Transformation>
            <tt:Translate x="-1" y="-1"/><tt:Scale x="0.1" y="0.2"/>
          </tt:Transformation>
        </tt:CellLayout>
      </tt:ElementItem>
    </tt:Parameters>
  </${element}>`;
}

export function renderAnalyticsConfiguration(element: string, camera: CameraState): string {
  if (!camera.config.features.motion) return '';
  return renderConfiguration(element, CONFIGURATION_TOKEN, {
    AnalyticsEngineConfiguration: renderModule('tt:AnalyticsModule', camera),
    RuleEngineConfiguration: '',
  });
}

export const analyticsOperations: Operations = {
  GetAnalyticsModules(call) {
    requireToken(call, 'ConfigurationToken', CONFIGURATION_TOKEN);
    return renderModule('tan:AnalyticsModule', call.camera);
  },

  ModifyAnalyticsModules(call) {
    requireToken(call, 'ConfigurationToken', CONFIGURATION_TOKEN);
    requireToken(call, 'AnalyticsModule/@Name', MODULE_NAME);
    const sensitivity = call.parameters
      .findElements('AnalyticsModule/Parameters/SimpleItem')
      .find((item) => item.readText('@Name') === 'Sensitivity');
    if (!sensitivity) throw createArgumentFault('InvalidModule', 'Sensitivity is required');
    call.camera.updateSettings({ motionSensitivity: sensitivity.readPercentage('@Value') });
  },
};
