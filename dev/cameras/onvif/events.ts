import type { CameraState } from '../cameraState';
import type { Subscription } from './pullPoints';
import type { OperationCall, Operations } from './services';
import { createArgumentFault, renderFields } from './soap';
import { listEventSources, renderTopicTree, TOPIC_DIALECT } from './topics';

const DEFAULT_LIFETIME_MS = 60_000;

function requireSubscription({ pullPoints, url }: OperationCall): Subscription {
  const subscriptionId = url.searchParams.get('subscription');
  const subscription = pullPoints.listSubscriptions().find(({ id }) => id === subscriptionId);
  if (!subscription) throw createArgumentFault('ResourceUnknown', 'No such subscription');
  return subscription;
}

/** A termination time is either a duration or an absolute time on the camera's clock. */
function readLifetimeMs({ camera, parameters }: OperationCall, path: string): number {
  const text = parameters.readText(path);
  if (text && !text.startsWith('P')) return Date.parse(text) - camera.getCameraDate().getTime();
  return parameters.readDurationMs(path) ?? DEFAULT_LIFETIME_MS;
}

function getSubscriptionTimes(camera: CameraState, { expiresAtMs }: Subscription) {
  return {
    CurrentTime: camera.getCameraDate().toISOString(),
    TerminationTime: camera.getCameraDate(expiresAtMs - camera.config.clock.now()).toISOString(),
  };
}

async function pullMessages(call: OperationCall): Promise<string | null> {
  const { camera, pullPoints, parameters, signal } = call;
  const { clock, quirks } = camera.config;
  const subscription = requireSubscription(call);
  const timeoutMs = parameters.readDurationMs('Timeout');
  const messageLimit = Number(parameters.readText('MessageLimit'));
  if (timeoutMs === undefined || !messageLimit) {
    throw createArgumentFault('MissingAttr', 'Timeout and MessageLimit are required');
  }

  // A pull is also a keep-alive, and the subscription must outlast the pull.
  subscription.expiresAtMs = clock.now() + timeoutMs + subscription.lifetimeMs;
  const dropAfterMs = quirks.dropsEventPullAfterMs ?? Infinity;
  await pullPoints.waitForMessages(subscription, Math.min(timeoutMs, dropAfterMs), signal);
  const isDropped = subscription.messages.length === 0 && dropAfterMs <= timeoutMs;
  if (isDropped || signal.aborted) return null;

  const messages = subscription.messages.splice(0, messageLimit);
  return renderFields('tev', getSubscriptionTimes(camera, subscription)) + messages.join('');
}

export const eventOperations: Operations = {
  GetEventProperties: ({ camera }) =>
    renderFields('tev', {
      TopicNamespaceLocation: 'http://www.onvif.org/onvif/ver10/topics/topicns.xml',
    }) +
    renderFields('wsnt', { FixedTopicSet: true }) +
    renderFields('wstop', { TopicSet: renderTopicTree(listEventSources(camera)) }) +
    renderFields('wsnt', { TopicExpressionDialect: TOPIC_DIALECT }) +
    renderFields('tev', {
      MessageContentFilterDialect: '',
      MessageContentSchemaLocation: 'http://www.onvif.org/onvif/ver10/schema/onvif.xsd',
    }),

  CreatePullPointSubscription(call) {
    const { camera, pullPoints, url } = call;
    const subscription = pullPoints.addSubscription(readLifetimeMs(call, 'InitialTerminationTime'));
    const path = `${url.pathname}?subscription=${subscription.id}`;
    const reference = renderFields('wsa', { Address: camera.getAdvertisedUrl('http', path) });
    return (
      renderFields('tev', { SubscriptionReference: reference }) +
      renderFields('wsnt', getSubscriptionTimes(camera, subscription))
    );
  },

  PullMessages: pullMessages,

  SetSynchronizationPoint: (call) =>
    call.pullPoints.publishInitialStates(requireSubscription(call)),

  Renew(call) {
    const subscription = requireSubscription(call);
    subscription.lifetimeMs = readLifetimeMs(call, 'TerminationTime');
    subscription.expiresAtMs = call.camera.config.clock.now() + subscription.lifetimeMs;
    const { TerminationTime, CurrentTime } = getSubscriptionTimes(call.camera, subscription);
    return renderFields('wsnt', { TerminationTime, CurrentTime });
  },

  Unsubscribe: (call) => call.pullPoints.removeSubscription(requireSubscription(call)),
};
