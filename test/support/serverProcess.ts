import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export function buildServer(): void {
  execFileSync('npm', ['run', '--silent', 'build'], { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
}

/** Runs the production build. Rejects with its standard error if it exits before it listens. */
export async function startServerProcess(
  environment: Record<string, string | undefined>,
  nodeOptions: string[] = [],
) {
  const child = spawn(process.execPath, [...nodeOptions, 'services/server/dist/main.js'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, PORT: '0', ...environment },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const logLines: string[] = [];
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('Tiltwatch is listening')) resolve(JSON.parse(line).url);
    });
    void exitCode.then(() => reject(new Error(errorOutput)));
  });

  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }

  return {
    url,
    pid: child.pid!,
    logLines,
    kill: () => sendSignal('SIGKILL'),
    stop: () => sendSignal('SIGTERM'),
  };
}
