import type { AlarmType } from '@tiltwatch/contracts';
import type { CameraEvent } from '../cameraDriver';
import type { RelayAssignment } from './relayOutputs';
import { findElement, findElements, findText, stripPrefix, type XmlElement } from './xml';

/** Each topic also matches its subtopics. */
export const ALARM_TOPICS: { topic: string; type: AlarmType }[] = [
  { topic: 'VideoSource/MotionAlarm', type: 'motion' },
  { topic: 'RuleEngine/CellMotionDetector', type: 'motion' },
  { topic: 'RuleEngine/MotionRegionDetector', type: 'motion' },
  // The only motion topic of older Axis cameras.
  { topic: 'VideoAnalytics/MotionDetection', type: 'motion' },
  { topic: 'Device/Trigger/DigitalInput', type: 'sensor' },
];
const RELAY_TOPIC = 'Device/Trigger/Relay';
const STATE_ITEM_NAME = /^(State|LogicalState|IsMotion|Motion)$/i;
const ACTIVE_VALUE = /^(true|1|active)$/i;

interface EventFilter {
  otherChannelTokens: string[];
  relayAssignments: RelayAssignment[];
}

function parseItems(message: XmlElement | undefined, section: 'Source' | 'Data') {
  return findElements(message, `${section}/SimpleItem`).map(({ attributes }) => ({
    name: attributes.Name ?? '',
    value: attributes.Value ?? '',
  }));
}

/** Returns no event for another channel, an unassigned relay or an unknown topic. */
export function parseNotification(
  notification: XmlElement,
  { otherChannelTokens, relayAssignments }: EventFilter,
): CameraEvent[] {
  const topic = (findText(notification, 'Topic') ?? '').split('/').map(stripPrefix).join('/');
  const message = findElement(notification, 'Message/Message');
  const state = parseItems(message, 'Data').find(({ name }) => STATE_ITEM_NAME.test(name));
  if (!state) return [];
  const operation = message?.attributes.PropertyOperation;
  const active = operation !== 'Deleted' && ACTIVE_VALUE.test(state.value);
  const sources = parseItems(message, 'Source');
  const sourceValues = sources.map(({ value }) => value);

  if (topic === RELAY_TOPIC) {
    return relayAssignments
      .filter(({ token }) => sourceValues.includes(token))
      .map(({ output }) => ({ kind: 'output', output, on: active }));
  }

  const type = ALARM_TOPICS.find((candidate) => topic.startsWith(candidate.topic))?.type;
  if (!type) return [];
  // Digital inputs belong to the whole device, so only motion has a channel.
  const isOtherChannel = sources.some(
    ({ name, value }) => name.includes('Source') && otherChannelTokens.includes(value),
  );
  if (type === 'motion' && isOtherChannel) return [];
  const sourceId = [topic, ...sourceValues].join('/');
  return [{ kind: 'alarm', type, sourceId, active, initial: operation === 'Initialized' }];
}
