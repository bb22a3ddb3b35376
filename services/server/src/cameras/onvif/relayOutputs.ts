import type { Clock } from '../../runtime/clock';
import type { CameraConnection, CameraDriver, CameraEvent, OutputName } from '../cameraDriver';
import { requireFeature } from '../cameraError';
import { getRelays, setRelayState } from './deviceService';
import { createLazyValue } from './lazyValue';
import type { SoapClient } from './soapClient';

/** The administrator's choice of the relay that drives an output. */
export interface RelayAssignment {
  output: OutputName;
  token: string;
}

/** Tracks the siren and light, because ONVIF has no operation that reads a relay's state. */
export interface RelayOutputs extends Pick<CameraDriver, 'getOutputs' | 'setOutput'> {
  readonly assignments: RelayAssignment[];
  /** Reads the camera's relays again. `outputNames` are the outputs whose relay exists. */
  describeRelays(): Promise<{ relayTokens: string[]; outputNames: OutputName[] }>;
  recordEvents(events: CameraEvent[]): void;
  /** Call when the event subscription ends, because its reports are no longer current. */
  clearReportedStates(): void;
}

function getAssignments({ sirenRelayToken, lightRelayToken }: CameraConnection) {
  const assignments: RelayAssignment[] = [];
  if (sirenRelayToken !== null) assignments.push({ output: 'siren', token: sirenRelayToken });
  if (lightRelayToken !== null) assignments.push({ output: 'light', token: lightRelayToken });
  return assignments;
}

export function createRelayOutputs(
  soap: SoapClient,
  connection: CameraConnection,
  clock: Clock,
): RelayOutputs {
  const assignments = getAssignments(connection);
  const relays = createLazyValue(() => getRelays(soap));
  const reportedStates = new Map<OutputName, boolean>();
  const lastChanges = new Map<OutputName, { on: boolean; changedAt: number }>();

  async function listAssignedRelays() {
    const allRelays = await relays.get();
    return assignments.flatMap(({ output, token }) =>
      allRelays.filter((relay) => relay.token === token).map((relay) => ({ ...relay, output })),
    );
  }

  function estimateState(output: OutputName, autoOffMs: number | null): boolean {
    const change = lastChanges.get(output);
    if (!change?.on) return false;
    return autoOffMs === null || clock.now() - change.changedAt < autoOffMs;
  }

  return {
    assignments,
    async describeRelays() {
      relays.reset();
      return {
        relayTokens: (await relays.get()).map(({ token }) => token),
        outputNames: (await listAssignedRelays()).map(({ output }) => output),
      };
    },
    async getOutputs() {
      const states: Partial<Record<OutputName, boolean>> = {};
      for (const { output, autoOffMs } of await listAssignedRelays()) {
        states[output] = reportedStates.get(output) ?? estimateState(output, autoOffMs);
      }
      return states;
    },
    async setOutput(output, on) {
      const relay = (await listAssignedRelays()).find((candidate) => candidate.output === output);
      await setRelayState(soap, requireFeature(relay, `a ${output}`).token, on);
      lastChanges.set(output, { on, changedAt: clock.now() });
    },
    recordEvents(events) {
      for (const { output, on } of events.filter((event) => event.kind === 'output')) {
        reportedStates.set(output, on);
        lastChanges.set(output, { on, changedAt: clock.now() });
      }
    },
    clearReportedStates: () => reportedStates.clear(),
  };
}
