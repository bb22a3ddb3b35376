import { alarmEndpoints } from './alarms';
import { authEndpoints } from './auth';
import { controlEndpoints } from './controls';
import { deviceEndpoints } from './devices';
import { eventEndpoints } from './events';
import { liveEndpoints } from './live';
import { maintenanceEndpoints } from './maintenance';
import { mediaEndpoints } from './media';
import { presetEndpoints } from './presets';
import { settingsEndpoints } from './settings';
import { steeringEndpoints } from './steering';

/** The whole API. */
export const endpoints = {
  ...authEndpoints,
  ...deviceEndpoints,
  ...liveEndpoints,
  ...steeringEndpoints,
  ...presetEndpoints,
  ...controlEndpoints,
  ...alarmEndpoints,
  ...mediaEndpoints,
  ...settingsEndpoints,
  ...maintenanceEndpoints,
  ...eventEndpoints,
};
