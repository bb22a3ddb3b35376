import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { claimDevDatabase } from './environment/devDatabase';
import { readDevSettings } from './environment/devSettings';
import { reportFailure } from './environment/reportFailure';

const ADMIN_ENTRY = fileURLToPath(new URL('../services/server/src/admin/main.ts', import.meta.url));

try {
  const { databaseUrl, serverEnvironment } = readDevSettings(process.env);
  await claimDevDatabase(databaseUrl);
  const { status } = spawnSync(
    process.execPath,
    ['--import', 'tsx', ADMIN_ENTRY, ...process.argv.slice(2)],
    {
      env: { ...process.env, ...serverEnvironment },
      stdio: 'inherit',
    },
  );
  process.exitCode = status ?? 1;
} catch (error) {
  reportFailure(error);
}
