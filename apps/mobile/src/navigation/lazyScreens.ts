// These screens' modules are evaluated at their first use, so a start does not wait for them.
// Live View is not among them, because its first picture must not wait either. The Suspense
// boundary is the one that react-native-screens puts around each screen.
import { lazy } from 'react';

export const AccountScreen = lazy(async () => ({
  default: (await import('../screens/account/AccountScreen')).AccountScreen,
}));
export const AlarmsScreen = lazy(async () => ({
  default: (await import('../screens/alarms/AlarmsScreen')).AlarmsScreen,
}));
export const MediaScreen = lazy(async () => ({
  default: (await import('../screens/media/MediaScreen')).MediaScreen,
}));
export const AddDeviceScreen = lazy(async () => ({
  default: (await import('../screens/addDevice/AddDeviceScreen')).AddDeviceScreen,
}));
export const AlarmDetailScreen = lazy(async () => ({
  default: (await import('../screens/alarms/AlarmDetailScreen')).AlarmDetailScreen,
}));
export const DeviceSettingsScreen = lazy(async () => ({
  default: (await import('../screens/deviceSettings/DeviceSettingsScreen')).DeviceSettingsScreen,
}));
export const PhotoViewerScreen = lazy(async () => ({
  default: (await import('../screens/media/PhotoViewerScreen')).PhotoViewerScreen,
}));
export const RecordingPlayerScreen = lazy(async () => ({
  default: (await import('../screens/media/RecordingPlayerScreen')).RecordingPlayerScreen,
}));
export const StatusOverviewScreen = lazy(async () => ({
  default: (await import('../screens/statusOverview/StatusOverviewScreen')).StatusOverviewScreen,
}));
