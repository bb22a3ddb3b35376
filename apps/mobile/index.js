import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { RefreshControl } from 'react-native';
import { backgroundService, registerBackgroundTask } from './adapters/backgroundService';
import { DateTimeInput } from './adapters/DateTimeInput';
import { display } from './adapters/display';
import { feedPushChannel } from './adapters/feedPushChannel';
import { haptics } from './adapters/haptics';
import { microphone } from './adapters/microphone';
import { notifier, registerNotificationListeners } from './adapters/notifier';
import { openSocket } from './adapters/openSocket';
import { Pager } from './adapters/Pager';
import { permissions } from './adapters/permissions';
import { photoLibrary } from './adapters/photoLibrary';
import { sharing } from './adapters/sharing';
import { tokenStorage } from './adapters/tokenStorage';
import { VideoPlayer } from './adapters/VideoPlayer';
import { webRtc } from './adapters/webRtc';
import { App } from './src/App';
import { installPlatform } from './src/platform';

// Only Add Device needs the camera libraries and the QR decoder.
const QrScanner = lazy(async () => ({
  default: (await import('./adapters/qrScanner/QrScanner')).QrScanner,
}));

installPlatform({
  tokenStorage,
  permissions,
  display,
  haptics,
  sharing,
  photoLibrary,
  microphone,
  openSocket,
  pushChannel: feedPushChannel,
  notifier,
  backgroundService,
  webRtc,
  VideoPlayer,
  QrScanner,
  Pager,
  DateTimeInput,
  RefreshControl,
});

// Android can run this file without mounting App, so these are registered outside React.
registerNotificationListeners();
registerBackgroundTask();

registerRootComponent(App);
