import { describe, expect, test, vi } from 'vitest';
import { SIREN_AUTO_OFF_MS } from '../../../../../../dev/cameras';
import { renderProfile, startScriptedDriver } from './scriptedDriver';
import { ACTIVE_SIGNAL, startSimulatedDriver } from './simulatedDriver';

async function startSubscription(...options: Parameters<typeof startSimulatedDriver>) {
  const fixture = await startSimulatedDriver(...options);
  const subscription = await fixture.driver.subscribeToEvents();
  const pullEvents = () => subscription.pullEvents(ACTIVE_SIGNAL);
  return { ...fixture, subscription, pullEvents, initialEvents: await pullEvents() };
}

function renderMotionMessage(configurationToken: string): string {
  return `<NotificationMessage><Topic>a:RuleEngine/b:MotionRegionDetector/Motion</Topic>
    <Message><Message PropertyOperation="Changed">
      <Source><SimpleItem Name="VideoSource" Value="${configurationToken}"/></Source>
      <Data><SimpleItem Name="State" Value="1"/></Data>
    </Message></Message></NotificationMessage>`;
}

describe('an event subscription', () => {
  test('marks the state at subscription as initial', async () => {
    const { initialEvents } = await startSubscription();

    const alarms = initialEvents.filter((event) => event.kind === 'alarm');
    expect(new Set(alarms.map(({ initial }) => initial))).toEqual(new Set([true]));
  });

  test('reports the start and end of motion', async () => {
    const { camera, pullEvents } = await startSubscription();
    for (const active of [true, false]) {
      camera.setMotion(active);
      expect((await pullEvents())[0]).toMatchObject({ type: 'motion', active, initial: false });
    }
  });

  test('ends a pull before a camera drops it at 10 s', async () => {
    const { camera, clock, pullEvents } = await startSubscription({
      quirks: { dropsEventPullAfterMs: 10_000 },
    });
    const events = pullEvents();
    await expect.poll(() => camera.getRequests('PullMessages')).toHaveLength(2);
    await clock.advance(10_000);

    expect(await events).toEqual([]);
  });

  test('is renewed at half its lifetime', async () => {
    const { camera, clock, pullEvents } = await startSubscription();
    await clock.advance(30_000);
    camera.setSensor(true);
    await pullEvents();

    expect(camera.getRequests('Renew')).toHaveLength(1);
  });

  test('continues on a camera without Renew', async () => {
    const { driver, clock } = await startScriptedDriver();
    const subscription = await driver.subscribeToEvents();
    await clock.advance(30_000);

    expect(await subscription.pullEvents(ACTIVE_SIGNAL)).toEqual([]);
  });

  test.each([
    ['no event', '', 5],
    ['the same state', renderMotionMessage('source-config'), 6],
  ])(
    'is rate-limited when the camera answers every pull at once with %s',
    async (_name, reply, pullCount) => {
      const { driver, clock } = await startScriptedDriver({ PullMessages: reply });
      const subscription = await driver.subscribeToEvents();
      const setTimeoutSpy = vi.spyOn(clock, 'setTimeout');
      for (let index = 0; index < pullCount; index++) await subscription.pullEvents(ACTIVE_SIGNAL);
      void subscription.pullEvents(ACTIVE_SIGNAL);

      await expect.poll(() => setTimeoutSpy.mock.lastCall?.[1]).toBe(250);
    },
  );

  test('unsubscribes on close', async () => {
    const { camera, subscription } = await startSubscription();
    await subscription.close();

    expect(camera.getCounters().openSubscriptions).toBe(0);
  });

  test('rejects a pull when its signal aborts', async () => {
    const { subscription } = await startSubscription();
    const controller = new AbortController();
    const events = subscription.pullEvents(controller.signal);
    controller.abort();

    await expect(events).rejects.toThrow('cancelled');
  });

  test('sends reference parameters back with their namespace', async () => {
    const { driver, getBodies } = await startScriptedDriver();
    const subscription = await driver.subscribeToEvents();
    await subscription.pullEvents(ACTIVE_SIGNAL);

    expect(getBodies('PullMessages')[0]).toMatch(
      /<vendor:Id [^>]*xmlns:vendor="urn:vendor"[^>]*>5</,
    );
  });

  test("drops another channel's motion", async () => {
    const replies = {
      GetProfiles: renderProfile('first', 'gate') + renderProfile('second', 'yard'),
      PullMessages: renderMotionMessage('gate-config') + renderMotionMessage('yard-config'),
    };
    const { driver } = await startScriptedDriver(replies, { channel: 1 });
    const subscription = await driver.subscribeToEvents();

    expect(await subscription.pullEvents(ACTIVE_SIGNAL)).toMatchObject([
      { active: true, sourceId: expect.stringContaining('yard-config') },
    ]);
  });
});

describe('relay outputs', () => {
  test('switches the assigned relay', async () => {
    const { driver, camera } = await startSimulatedDriver();
    await driver.setOutput('light', true);

    expect(camera.getOutputs()).toEqual({ siren: false, light: true });
  });

  test('without events, a monostable relay is on for its delay time', async () => {
    const { driver, clock } = await startSimulatedDriver();
    await driver.setOutput('siren', true);
    await driver.setOutput('light', true);

    await clock.advance(SIREN_AUTO_OFF_MS - 1);
    expect(await driver.getOutputs()).toEqual({ siren: true, light: true });
    await clock.advance(1);
    expect(await driver.getOutputs()).toEqual({ siren: false, light: true });
  });

  test('follows a change that the camera reports', async () => {
    const { driver, camera, pullEvents } = await startSubscription();
    camera.setOutput('siren', true);

    expect(await pullEvents()).toEqual([{ kind: 'output', output: 'siren', on: true }]);
    expect(await driver.getOutputs()).toEqual({ siren: true, light: false });
  });

  test('follows commands again after the subscription closes', async () => {
    const { driver, subscription } = await startSubscription();
    await subscription.close();
    await driver.setOutput('light', true);

    expect(await driver.getOutputs()).toMatchObject({ light: true });
  });

  test('refuses an output that has no relay', async () => {
    const { driver } = await startSimulatedDriver({}, { sirenRelayToken: null });

    await expect(driver.setOutput('siren', true)).rejects.toMatchObject({ kind: 'unsupported' });
  });
});
