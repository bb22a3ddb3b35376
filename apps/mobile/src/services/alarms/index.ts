import { getPlatform } from '../../platform';
import type { Session } from '../session';
import { startAlarmSync } from './alarmCache';
import { startAlarmNotifications } from './alarmNotifications';
import { startBackgroundMonitoring } from './backgroundMonitoring';
import { startFeedWatchdog } from './feedWatchdog';
import { startInterruptionWarnings } from './interruptionWarnings';
import { schedulePermissionRequest } from './notificationPermission';
import { startPushRegistration } from './notificationPreferences';

export function startAlarmServices(session: Session): () => void {
  const { backgroundService } = getPlatform();
  const stopFunctions = [
    startPushRegistration(session),
    startAlarmSync(),
    startAlarmNotifications(session),
    schedulePermissionRequest(session),
    ...(backgroundService
      ? [startBackgroundMonitoring(backgroundService), startFeedWatchdog()]
      : []),
    startInterruptionWarnings(),
  ];
  // In reverse, so that the sign-out warning is posted while the preferences and service remain.
  return () => stopFunctions.reverse().forEach((stopService) => stopService());
}
