import { installPlatform } from '../../platform';
import { startFeedWatchdog } from '../alarms/feedWatchdog';
import { preferenceStore } from '../alarms/notificationPreferences';
import { startEventFeed } from '../eventFeed';
import { sessionStore } from '../session';

let socket;
let notifier;
let stopFeed;

beforeEach(() => {
  socket = { close: jest.fn() };
  notifier = {
    scheduleWarning: jest.fn(async () => {}),
    cancelScheduledWarning: jest.fn(async () => {}),
  };
  installPlatform({ openSocket: () => socket, notifier });
  sessionStore.setState({ session: { serverUrl: 'http://127.0.0.1', vmsToken: 'token' } });
  stopFeed = startEventFeed();
});

afterEach(() => stopFeed());

test('a socket that opens after the feed has stopped is closed', () => {
  stopFeed();
  socket.close.mockClear();
  socket.onopen();
  expect(socket.close).toHaveBeenCalledTimes(1);
});

describe('the feed watchdog', () => {
  let stopWatchdog;

  beforeEach(() => {
    preferenceStore.setState({ alarmTypes: ['motion'] });
    stopWatchdog = startFeedWatchdog();
  });

  afterEach(() => stopWatchdog());

  test('postpones its warning by two minutes at a heartbeat', () => {
    socket.onmessage({ data: JSON.stringify({ type: 'feed.heartbeat' }) });
    expect(notifier.scheduleWarning).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Alarms are paused' }),
      120_000,
    );
  });

  test('cancels its warning when notifications are turned off', () => {
    preferenceStore.setState({ alarmTypes: [] });
    expect(notifier.cancelScheduledWarning).toHaveBeenCalledTimes(1);
  });

  test('cancels its warning when it stops', () => {
    stopWatchdog();
    expect(notifier.cancelScheduledWarning).toHaveBeenCalledTimes(1);
  });
});
