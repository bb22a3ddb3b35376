import notifee, { EventType } from '@notifee/react-native';
import { notifier, registerNotificationListeners } from '../notifier';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

let tray;

function showAlarm(id, deviceId = 'gate') {
  return notifier.showAlarm({ id, deviceId }, { title: id, body: '', channelName: 'Alarms' });
}

const listTitles = () => tray.map(({ notification }) => notification.title);

beforeEach(() => {
  let postTimeMs = 0;
  tray = [];
  notifee.getDisplayedNotifications.mockImplementation(async () => [...tray]);
  notifee.displayNotification.mockImplementation(async (notification) => {
    tray.push({ id: notification.id, date: String(postTimeMs++), notification });
  });
  notifee.cancelDisplayedNotification.mockImplementation(async (notificationId) => {
    tray = tray.filter(({ id }) => id !== notificationId);
  });
});

test('only the 15 newest alarms stay in the tray', async () => {
  const alarmIds = Array.from({ length: 20 }, (_, index) => `alarm-${index}`);
  for (const alarmId of alarmIds) await showAlarm(alarmId);
  expect(listTitles()).toEqual(alarmIds.slice(-15));
});

test('clearAlarms keeps the alarms of keptDeviceIds', async () => {
  await showAlarm('gate-alarm', 'gate');
  await showAlarm('dock-alarm', 'dock');
  await notifier.clearAlarms(new Set(['gate']));
  expect(listTitles()).toEqual(['gate-alarm']);
});

test('clearAlarms keeps the warning', async () => {
  await showAlarm('gate-alarm');
  await notifier.showWarning({ title: 'Signed out', body: '', channelName: 'Warnings' });
  await notifier.clearAlarms();
  expect(listTitles()).toEqual(['Signed out']);
});

test('a press that precedes the handler delivers its alarm ID', async () => {
  const handler = jest.fn();
  registerNotificationListeners();
  const [emitEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await showAlarm('gate-alarm');

  await emitEvent({ type: EventType.PRESS, detail: tray[0] });
  notifier.onAlarmOpened(handler);

  expect(handler).toHaveBeenCalledWith('gate-alarm');
});
