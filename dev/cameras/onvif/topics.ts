import type { CameraState, PropertyName } from '../cameraState';
import { RELAY_TOKENS } from '../relays';
import { VIDEO_SOURCE_TOKEN } from './profiles';

export const TOPIC_DIALECT = 'http://www.onvif.org/ver10/tev/topicExpression/ConcreteSet';

interface EventSource {
  property: PropertyName;
  topic: string;
  sourceItem: string;
  sourceToken: string;
  dataItem: string;
  dataType: 'xs:boolean' | 'tt:RelayLogicalState';
}

/** As on real cameras, the same motion is reported under two topics. */
const MOTION_SOURCES: EventSource[] = [
  {
    property: 'motion',
    topic: 'VideoSource/MotionAlarm',
    sourceItem: 'Source',
    sourceToken: VIDEO_SOURCE_TOKEN,
    dataItem: 'State',
    dataType: 'xs:boolean',
  },
  {
    property: 'motion',
    topic: 'RuleEngine/CellMotionDetector/Motion',
    sourceItem: 'Rule',
    sourceToken: 'MotionRule',
    dataItem: 'IsMotion',
    dataType: 'xs:boolean',
  },
];

const RELAY_SOURCES = (['siren', 'light'] as const).map((output): EventSource => ({
  property: output,
  topic: 'Device/Trigger/Relay',
  sourceItem: 'RelayToken',
  sourceToken: RELAY_TOKENS[output],
  dataItem: 'LogicalState',
  dataType: 'tt:RelayLogicalState',
}));

export function listEventSources({ config: { features, quirks } }: CameraState): EventSource[] {
  const sensorSource: EventSource = {
    property: 'sensor',
    topic: 'Device/Trigger/DigitalInput',
    sourceItem: 'InputToken',
    sourceToken: 'AlarmIn_1',
    dataItem: quirks.inputStateItem ?? 'LogicalState',
    dataType: 'xs:boolean',
  };
  return [
    ...(features.motion ? MOTION_SOURCES : []),
    ...(features.sensor ? [sensorSource] : []),
    ...(features.relays ? RELAY_SOURCES : []),
  ];
}

export function renderNotification(
  camera: CameraState,
  source: EventSource,
  operation: 'Initialized' | 'Changed',
): string {
  const isActive = camera.properties[source.property];
  const relayState = isActive ? 'active' : 'inactive';
  const value = source.dataType === 'xs:boolean' ? isActive : relayState;
  const utcTime = camera.getCameraDate().toISOString();
  return `<wsnt:NotificationMessage>
    <wsnt:Topic Dialect="${TOPIC_DIALECT}">tns1:${source.topic}</wsnt:Topic>
    <wsnt:Message>
      <tt:Message UtcTime="${utcTime}" PropertyOperation="${operation}">
        <tt:Source>
          <tt:SimpleItem Name="${source.sourceItem}" Value="${source.sourceToken}"/>
        </tt:Source>
        <tt:Data><tt:SimpleItem Name="${source.dataItem}" Value="${value}"/></tt:Data>
      </tt:Message>
    </wsnt:Message>
  </wsnt:NotificationMessage>`;
}

function renderMessageDescription({ sourceItem, dataItem, dataType }: EventSource): string {
  return `<tt:MessageDescription IsProperty="true">
    <tt:Source><tt:SimpleItemDescription Name="${sourceItem}" Type="tt:ReferenceToken"/></tt:Source>
    <tt:Data><tt:SimpleItemDescription Name="${dataItem}" Type="${dataType}"/></tt:Data>
  </tt:MessageDescription>`;
}

/** Renders the topics as nested elements. All `sources` share their first `depth` segments. */
export function renderTopicTree(sources: EventSource[], depth = 0): string {
  const getSegment = (source: EventSource) => source.topic.split('/')[depth];
  const leafSource = sources.find((source) => getSegment(source) === undefined);
  if (leafSource) return renderMessageDescription(leafSource);

  const branches = [...new Set(sources.map(getSegment))].map((segment) => {
    const element = depth === 0 ? `tns1:${segment}` : segment;
    const children = sources.filter((source) => getSegment(source) === segment);
    return `<${element} wstop:topic="true">${renderTopicTree(children, depth + 1)}</${element}>`;
  });
  return branches.join('');
}
