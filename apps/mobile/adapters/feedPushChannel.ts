import type { PushChannel } from '../src/platform';
import { subscribeToFeed } from '../src/services/eventFeed';

export const feedPushChannel: PushChannel = {
  register: async () => undefined,
  unregister: async () => undefined,
  onAlarm: (handler) => subscribeToFeed('alarm.created', ({ alarm }) => handler(alarm)),
};
