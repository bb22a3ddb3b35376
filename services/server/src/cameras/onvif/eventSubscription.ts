import { isDeepStrictEqual } from 'node:util';
import { type Clock, sleep } from '../../runtime/clock';
import type { CameraEvent, EventSubscription } from '../cameraDriver';
import type { Discovery } from './discovery';
import { parseNotification } from './eventMessages';
import {
  createPullPoint,
  deletePullPoint,
  pullNotifications,
  renewPullPoint,
} from './eventService';
import type { RelayOutputs } from './relayOutputs';
import type { SoapClient } from './soapClient';

// Some cameras answer every pull at once. Without a rate limit, that would be a busy loop.
const MIN_PULL_INTERVAL_MS = 250;
const MAX_UNTHROTTLED_PULLS = 5;

const getSource = (event: CameraEvent) => (event.kind === 'alarm' ? event.sourceId : event.output);

/** False if `events` is empty, or only repeats each source's last state in `previousEvents`. */
function hasStateChange(events: CameraEvent[], previousEvents: CameraEvent[]): boolean {
  const lastEvents = new Map(previousEvents.map((event) => [getSource(event), event]));
  return events.some((event) => !isDeepStrictEqual(event, lastEvents.get(getSource(event))));
}

export async function subscribeToEvents(
  soap: SoapClient,
  discovery: Discovery,
  outputs: RelayOutputs,
  clock: Clock,
): Promise<EventSubscription> {
  const filter = {
    otherChannelTokens: discovery.otherChannelTokens,
    relayAssignments: outputs.assignments,
  };
  const pullPoint = await createPullPoint(soap, discovery);
  let renewedAt = clock.now();
  let unchangedPullCount = 0;
  let previousEvents: CameraEvent[] = [];

  async function pullEvents(signal: AbortSignal) {
    const startedAt = clock.now();
    if (startedAt - renewedAt >= pullPoint.lifetimeMs / 2) {
      await renewPullPoint(soap, pullPoint, signal);
      renewedAt = startedAt;
    }
    const notifications = await pullNotifications(soap, pullPoint, signal);
    const events = notifications.flatMap((notification) => parseNotification(notification, filter));
    outputs.recordEvents(events);

    unchangedPullCount = hasStateChange(events, previousEvents) ? 0 : unchangedPullCount + 1;
    previousEvents = events;
    const remainingMs = startedAt + MIN_PULL_INTERVAL_MS - clock.now();
    if (unchangedPullCount > MAX_UNTHROTTLED_PULLS && remainingMs > 0) {
      await sleep(clock, remainingMs, signal);
    }
    return events;
  }

  return {
    pullEvents: (signal) =>
      pullEvents(signal).catch((error: unknown) => {
        outputs.clearReportedStates();
        throw error;
      }),
    close() {
      outputs.clearReportedStates();
      return deletePullPoint(soap, pullPoint);
    },
  };
}
