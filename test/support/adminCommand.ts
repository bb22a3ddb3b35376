import { PassThrough, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { runAdmin } from '@tiltwatch/server/admin/program';

/** Runs the admin command in this process, with `input` on its standard input. */
export async function runAdminCommand(
  environment: Record<string, string>,
  args: string[],
  input = '',
) {
  const terminal = {
    stdin: Readable.from([input]),
    stdout: new PassThrough(),
    stderr: new PassThrough(),
  };
  const exitCode = await runAdmin(args, environment, terminal);
  return {
    exitCode,
    stdout: await text(terminal.stdout.end()),
    stderr: await text(terminal.stderr.end()),
  };
}
