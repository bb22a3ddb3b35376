import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';
import getTextWidth from 'string-width';
import { AdminError } from './adminError';

/** Results go to `stdout`. Prompts and errors go to `stderr`, so that `--json` output stays parsable. */
export interface Terminal {
  stdin: Readable & { isTTY?: boolean };
  stdout: Writable;
  stderr: Writable;
}

async function readLine({ stdin }: Terminal): Promise<string> {
  const lines = createInterface({ input: stdin });
  try {
    for await (const line of lines) return line;
    return '';
  } finally {
    lines.close();
  }
}

/** Prompts on a terminal, and otherwise reads the first line of standard input. */
export async function readPassword(terminal: Terminal, message: string): Promise<string> {
  if (!terminal.stdin.isTTY) return readLine(terminal);
  const { default: promptForPassword } = await import('@inquirer/password');
  // Ctrl+D closes the prompt's readline, which pauses `stdin` but leaves the prompt pending.
  const controller = new AbortController();
  terminal.stdin.once('pause', () => controller.abort());
  return promptForPassword(
    { message, mask: true },
    { input: terminal.stdin, output: terminal.stderr, signal: controller.signal },
  ).catch(() => {
    throw new AdminError('failed', 'Cancelled. Nothing was changed.');
  });
}

export async function askForConfirmation(terminal: Terminal, question: string): Promise<boolean> {
  terminal.stderr.write(`${question} [y/N] `);
  return /^y(es)?$/i.test((await readLine(terminal)).trim());
}

export function formatTable(headings: string[], rows: string[][]): string {
  const lines = [headings, ...rows].map((row) =>
    row.map((text) => ({ text, width: getTextWidth(text) })),
  );
  const columnWidths = headings.map((_heading, index) =>
    Math.max(...lines.map((cells) => cells[index]?.width ?? 0)),
  );
  return lines
    .map((cells) =>
      cells
        .map(({ text, width }, index) => text + ' '.repeat((columnWidths[index] ?? width) - width))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}
