import { randomUUID } from 'node:crypto';
import { sleep } from '@tiltwatch/server/runtime/clock';
import type { CameraState, PropertyName } from '../cameraState';
import { listEventSources, renderNotification } from './topics';

export interface Subscription {
  id: string;
  lifetimeMs: number;
  expiresAtMs: number;
  /** Rendered notifications that have not been pulled. */
  messages: string[];
  /** Aborting it ends the wait of the pending PullMessages call. */
  pendingPull?: AbortController;
}

/** One camera's PullPoint subscriptions. Expiry is checked on access, so it needs no timer. */
export class PullPoints {
  private subscriptions: Subscription[] = [];

  constructor(private readonly camera: CameraState) {
    camera.events.on('propertyChange', (property) => this.publishChange(property));
    camera.events.on('powerOff', () => {
      this.subscriptions = [];
    });
  }

  listSubscriptions(): Subscription[] {
    const nowMs = this.camera.config.clock.now();
    return this.subscriptions.filter(({ expiresAtMs }) => expiresAtMs > nowMs);
  }

  addSubscription(lifetimeMs: number): Subscription {
    const expiresAtMs = this.camera.config.clock.now() + lifetimeMs;
    const subscription = { id: randomUUID(), lifetimeMs, expiresAtMs, messages: [] };
    this.subscriptions = [...this.listSubscriptions(), subscription];
    this.publishInitialStates(subscription);
    return subscription;
  }

  removeSubscription(subscription: Subscription): void {
    this.subscriptions = this.subscriptions.filter((other) => other !== subscription);
    subscription.pendingPull?.abort();
  }

  publishInitialStates(subscription: Subscription): void {
    for (const source of listEventSources(this.camera)) {
      this.queueMessage(subscription, renderNotification(this.camera, source, 'Initialized'));
    }
  }

  async waitForMessages(
    subscription: Subscription,
    timeoutMs: number,
    signal: AbortSignal,
  ): Promise<void> {
    if (subscription.messages.length > 0) return;
    const pendingPull = new AbortController();
    subscription.pendingPull = pendingPull;
    signal.addEventListener('abort', () => pendingPull.abort());
    await sleep(this.camera.config.clock, timeoutMs, pendingPull.signal);
  }

  private publishChange(property: PropertyName): void {
    const sources = listEventSources(this.camera).filter((source) => source.property === property);
    for (const source of sources) {
      const message = renderNotification(this.camera, source, 'Changed');
      for (const subscription of this.listSubscriptions()) this.queueMessage(subscription, message);
    }
  }

  private queueMessage(subscription: Subscription, message: string): void {
    subscription.messages.push(message);
    subscription.pendingPull?.abort();
  }
}
