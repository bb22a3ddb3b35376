import { channelSchema } from './cameraCommands';
import { ACKNOWLEDGEMENT, type CommandHandlers, type Hub, HUB_MODEL } from './hub';
import { BERLIN_TIME_SETTINGS, getHubTime } from './hubTime';

const SUPPORTED = { permit: 6, ver: 1 };
const ABILITIES = {
  sdCard: SUPPORTED,
  wifi: SUPPORTED,
  upgrade: { permit: 1, ver: 2 },
  abilityChn: [{ battery: SUPPORTED, supportAudioAlarm: SUPPORTED, supportFLswitch: SUPPORTED }],
};

/** The session and status commands, which the hub answers without waking the camera. */
export function createSystemCommands(hub: Hub): CommandHandlers {
  const { camera, cameraModel, state, clock, sessions, sleepTracker } = hub;
  return {
    Login: sessions.logIn,
    Logout(_param, token) {
      sessions.revokeToken(token);
      return ACKNOWLEDGEMENT;
    },
    GetAbility: () => ({ Ability: ABILITIES }),
    GetDevInfo: () => ({
      DevInfo: { exactType: 'HOMEHUB', model: HUB_MODEL, firmVer: camera.getFirmwareVersion() },
    }),
    GetTime: () => ({
      Dst: BERLIN_TIME_SETTINGS.dst,
      Time: { ...getHubTime(clock.now()), timeZone: BERLIN_TIME_SETTINGS.timeZone },
    }),
    GetChannelstatus: () => ({
      count: 2,
      status: [
        {
          channel: 0,
          online: Number(state.channelOnline),
          sleep: Number(sleepTracker.isAsleep()),
          typeInfo: cameraModel,
        },
        {
          channel: 1,
          online: Number(state.hasSecondChannel),
          typeInfo: state.hasSecondChannel ? cameraModel : '',
        },
      ],
    }),
    GetBatteryInfo: (param) => ({
      Battery: {
        ...channelSchema.parse(param),
        batteryPercent: state.batteryPct,
        chargeStatus: Number(state.charging),
      },
    }),
    GetWifiSignal: () => ({ wifiSignal: state.signalBars }),
  };
}
