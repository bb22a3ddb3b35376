import type { Clock } from '../../runtime/clock';
import type { CameraDriver } from '../cameraDriver';
import { runWithDeadline } from '../deadline';
import type { CommandRunner, Discovery } from './discovery';
import { startMove, stopMove } from './ptzService';
import type { SoapClient } from './soapClient';

// Both cover discovery and retries too, so a command that has timed out is never sent later.
const MOVE_DEADLINE_MS = 1000;
const STOP_DEADLINE_MS = 2000;

export function createMoveClient(
  soap: SoapClient,
  runCommand: CommandRunner,
  host: string,
  clock: Clock,
): Pick<CameraDriver, 'startMove' | 'stopMove'> {
  // The first stop after a move reuses this, so that a new discovery cannot delay it.
  let lastMoveDiscovery: Discovery | undefined;

  return {
    startMove: (velocity) =>
      runWithDeadline(clock, { host, timeoutMs: MOVE_DEADLINE_MS }, (signal) =>
        runCommand((_soap, discovery) => {
          lastMoveDiscovery = discovery;
          return startMove(soap, discovery, velocity, signal);
        }),
      ),
    stopMove() {
      const discovery = lastMoveDiscovery;
      lastMoveDiscovery = undefined;
      return runWithDeadline(clock, { host, timeoutMs: STOP_DEADLINE_MS }, (signal) =>
        discovery ? stopMove(soap, discovery, signal) : runCommand(stopMove, signal),
      );
    },
  };
}
