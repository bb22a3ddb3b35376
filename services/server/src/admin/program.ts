import { Command, CommanderError } from 'commander';
import { openAdminContext, type CreateAction } from './adminContext';
import { convertToAdminError, EXIT_CODES } from './adminError';
import { addDeviceCommands } from './deviceCommands';
import type { Terminal } from './terminal';
import { addUserCommands } from './userCommands';

const HELP_FOOTER = `
A password is prompted for on a terminal, and otherwise read from standard input.

Exit codes:
${Object.entries(EXIT_CODES)
  .map(([name, exitCode]) => `  ${exitCode}  ${name}`)
  .join('\n')}`;

/** Runs one admin command, and returns its exit code. */
export async function runAdmin(
  args: string[],
  environment: NodeJS.ProcessEnv,
  terminal: Terminal,
): Promise<number> {
  const { stdout, stderr } = terminal;
  const program = new Command('npm run admin --')
    .description(
      "Manages Tiltwatch's users and devices. A running server follows each change at once.",
    )
    .option('--json', 'print the result as JSON')
    .addHelpText('after', HELP_FOOTER)
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({
      writeOut: (text) => stdout.write(text),
      writeErr: (text) => stderr.write(text),
    })
    .exitOverride();
  const formatOutput = (json: unknown, text: string) =>
    `${program.opts().json ? JSON.stringify(json, null, 2) : text}\n`;
  let exitCode = 0;

  const createAction: CreateAction =
    (runCommand) =>
    async (...commandArgs) => {
      const context = await openAdminContext(environment, terminal);
      const result = await runCommand(context, ...commandArgs).finally(context.database.close);
      stdout.write(formatOutput(result.json, result.text));
      if (result.hasFailed) exitCode = EXIT_CODES.failed;
    };
  addUserCommands(program, createAction);
  addDeviceCommands(program, createAction);

  try {
    await program.parseAsync(args, { from: 'user' });
    return exitCode;
  } catch (error) {
    // Commander has already printed its help or usage error.
    if (error instanceof CommanderError) return error.exitCode === 0 ? 0 : EXIT_CODES.invalid_input;
    const adminError = convertToAdminError(error);
    if (!adminError) throw error;
    const { code, message } = adminError;
    stderr.write(formatOutput({ code, message }, message));
    return EXIT_CODES[code];
  }
}
