import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');

export type Platform = 'android' | 'ios';

/** Returns the command's stdout. A non-zero exit throws an error that includes its stderr. */
export function runCommand(command: string, args: string[], cwd = APP_DIRECTORY): string {
  return execFileSync(command, args, {
    cwd,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

/** Runs an installed package's executable in the app's directory, and never downloads one. */
export function runPackageBinary(args: string[]): string {
  return runCommand('npx', ['--no', '--', ...args]);
}
