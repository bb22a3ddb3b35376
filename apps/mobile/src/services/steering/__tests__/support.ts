import type { MoveCommand } from '@tiltwatch/contracts';
import { createManualClock } from '../../../../../../test/support/manualClock';
import { RequestError, type RequestErrorCode } from '../../requestError';
import { HoldSender } from '../holdSender';

export interface Reply {
  delayMs?: number;
  errorCode?: RequestErrorCode;
}

interface SentCommand extends Partial<MoveCommand> {
  type: 'move' | 'stop';
  sentAtMs: number;
  signal?: AbortSignal;
  isAnswered: boolean;
}

/** A sender on a manual clock that starts at 0. `getReply` decides how each command is answered. */
export function createTestSender(getReply: (command: SentCommand) => Reply = () => ({})) {
  const clock = createManualClock(0);
  const commands: SentCommand[] = [];
  const errors: unknown[] = [];
  const settings = { speed: 3 };
  let holdCount = 0;

  function sendCommand(fields: Omit<SentCommand, 'sentAtMs' | 'isAnswered'>) {
    const command = { ...fields, sentAtMs: clock.now(), isAnswered: false };
    commands.push(command);
    const { delayMs = 10, errorCode } = getReply(command);
    return new Promise<void>((resolve, reject) => {
      clock.setTimeout(() => {
        command.isAnswered = true;
        if (errorCode) reject(new RequestError(errorCode));
        else resolve();
      }, delayMs);
    });
  }

  const sender = new HoldSender(
    {
      clock,
      createHoldId: () => `hold${++holdCount}`,
      getSpeed: () => settings.speed,
      sendMove: (move, signal) => sendCommand({ type: 'move', ...move, signal }),
      sendStop: (holdId) => sendCommand({ type: 'stop', holdId }),
    },
    (error) => errors.push(error),
  );

  return {
    sender,
    clock,
    commands,
    errors,
    settings,
    getMoves: () => commands.filter(({ type }) => type === 'move'),
    getStops: () => commands.filter(({ type }) => type === 'stop'),
  };
}
