import type { CameraState } from '../cameraState';
import { RELAY_TOKENS, SIREN_AUTO_OFF_MS, switchRelay } from '../relays';
import { listServices, type Operations } from './services';
import { createArgumentFault, escapeXml, NAMESPACES, renderFields, SoapFault } from './soap';

const RELAYS = [
  { output: 'siren', mode: 'Monostable', delayMs: SIREN_AUTO_OFF_MS },
  { output: 'light', mode: 'Bistable', delayMs: 0 },
] as const;

function listRelays(camera: CameraState) {
  return camera.config.features.relays ? [...RELAYS] : [];
}

function renderCapability(camera: CameraState, serviceName: string, details = '') {
  const service = listServices(camera).find(({ name }) => name === serviceName);
  if (!service) return undefined;
  return renderFields('tt', { XAddr: camera.getAdvertisedUrl('http', service.path) }) + details;
}

function renderCapabilities(camera: CameraState): string {
  const analytics = renderFields('tt', { RuleSupport: false, AnalyticsModuleSupport: true });
  const connectors = renderFields('tt', {
    InputConnectors: camera.config.features.sensor ? 1 : 0,
    RelayOutputs: listRelays(camera).length,
  });
  const events = renderFields('tt', {
    WSSubscriptionPolicySupport: false,
    WSPullPointSupport: true,
    WSPausableSubscriptionManagerInterfaceSupport: false,
  });
  const streaming = renderFields('tt', { RTPMulticast: false, RTP_TCP: false, RTP_RTSP_TCP: true });
  return renderFields('tt', {
    Analytics: renderCapability(camera, 'analytics', analytics),
    Device: renderCapability(camera, 'device', renderFields('tt', { IO: connectors })),
    Events: renderCapability(camera, 'events', events),
    Imaging: renderCapability(camera, 'imaging'),
    Media: renderCapability(
      camera,
      'media',
      renderFields('tt', { StreamingCapabilities: streaming }),
    ),
    PTZ: renderCapability(camera, 'ptz'),
  });
}

function renderDateTime(date: Date): string {
  return renderFields('tt', {
    Time: renderFields('tt', {
      Hour: date.getUTCHours(),
      Minute: date.getUTCMinutes(),
      Second: date.getUTCSeconds(),
    }),
    Date: renderFields('tt', {
      Year: date.getUTCFullYear(),
      Month: date.getUTCMonth() + 1,
      Day: date.getUTCDate(),
    }),
  });
}

export const deviceOperations: Operations = {
  GetSystemDateAndTime: ({ camera }) =>
    renderFields('tds', {
      SystemDateAndTime: renderFields('tt', {
        DateTimeType: 'Manual',
        DaylightSavings: false,
        TimeZone: renderFields('tt', { TZ: 'UTC0' }),
        UTCDateTime: renderDateTime(camera.getCameraDate()),
      }),
    }),

  GetDeviceInformation: ({ camera: { config } }) =>
    renderFields('tds', {
      Manufacturer: escapeXml(config.manufacturer),
      Model: escapeXml(config.model),
      FirmwareVersion: escapeXml(config.firmwareVersion),
      SerialNumber: escapeXml(config.serialNumber),
      HardwareId: 1,
    }),

  GetServices({ camera }) {
    if (camera.config.quirks.faultsOnGetServices) {
      throw new SoapFault('Receiver', ['Action'], 'Action failed');
    }
    const services = listServices(camera).map(({ prefix, path }) =>
      renderFields('tds', {
        Namespace: NAMESPACES[prefix],
        XAddr: camera.getAdvertisedUrl('http', path),
        Version: renderFields('tt', { Major: 2, Minor: 60 }),
      }),
    );
    return services.map((service) => `<tds:Service>${service}</tds:Service>`).join('');
  },

  GetCapabilities: ({ camera }) =>
    renderFields('tds', { Capabilities: renderCapabilities(camera) }),

  GetRelayOutputs({ camera }) {
    const relays = listRelays(camera).map(
      ({ output, mode, delayMs }) => `<tds:RelayOutputs token="${RELAY_TOKENS[output]}">
        <tt:Properties>
          <tt:Mode>${mode}</tt:Mode>
          <tt:DelayTime>PT${delayMs / 1000}S</tt:DelayTime>
          <tt:IdleState>open</tt:IdleState>
        </tt:Properties>
      </tds:RelayOutputs>`,
    );
    return relays.join('');
  },

  SetRelayOutputState({ camera, parameters }) {
    const token = parameters.readText('RelayOutputToken');
    const relay = listRelays(camera).find(({ output }) => RELAY_TOKENS[output] === token);
    if (!relay) throw createArgumentFault('RelayToken', 'Unknown relay token reference');
    switchRelay(camera, relay.output, parameters.readText('LogicalState') === 'active');
  },

  SystemReboot({ camera }) {
    camera.scheduleReboot();
    return renderFields('tds', { Message: 'Rebooting' });
  },
};
