import account from './locales/en/account.json';
import addDevice from './locales/en/addDevice.json';
import alarms from './locales/en/alarms.json';
import common from './locales/en/common.json';
import controls from './locales/en/controls.json';
import devices from './locales/en/devices.json';
import errors from './locales/en/errors.json';
import listStates from './locales/en/listStates.json';
import livePicture from './locales/en/livePicture.json';
import liveView from './locales/en/liveView.json';
import maintenance from './locales/en/maintenance.json';
import media from './locales/en/media.json';
import notifications from './locales/en/notifications.json';
import presets from './locales/en/presets.json';
import settings from './locales/en/settings.json';
import signIn from './locales/en/signIn.json';
import statusOverview from './locales/en/statusOverview.json';
import steering from './locales/en/steering.json';
import ui from './locales/en/ui.json';

export const englishResources = {
  account,
  addDevice,
  alarms,
  common,
  controls,
  devices,
  errors,
  listStates,
  livePicture,
  liveView,
  maintenance,
  media,
  notifications,
  presets,
  settings,
  signIn,
  statusOverview,
  steering,
  ui,
};
