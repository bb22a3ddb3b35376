import { createDatabase } from '../database/database';
import { prepareDatabase } from '../database/prepareDatabase';
import { systemClock } from '../runtime/clock';
import { openImageStore } from '../runtime/imageStore';
import { createSecrets } from '../runtime/secrets';
import { readSettings } from '../runtime/settings';
import type { CoreServices } from '../serverContext';
import type { Terminal } from './terminal';

export interface AdminContext extends Pick<
  CoreServices,
  'settings' | 'clock' | 'secrets' | 'database' | 'images'
> {
  terminal: Terminal;
}

export interface CommandResult {
  json: unknown;
  text: string;
  /** The command ran to its end, and found a fault. */
  hasFailed?: boolean;
}

export type AdminCommand<Args extends unknown[]> = (
  context: AdminContext,
  ...args: Args
) => Promise<CommandResult>;

/** Wraps a command as a Commander action, which receives the arguments and then the options. */
export type CreateAction = <Args extends unknown[]>(
  runCommand: AdminCommand<Args>,
) => (...args: Args) => Promise<void>;

export async function openAdminContext(
  environment: NodeJS.ProcessEnv,
  terminal: Terminal,
): Promise<AdminContext> {
  const settings = readSettings(environment);
  const secrets = createSecrets(settings.secret);
  const images = await openImageStore(settings.dataDirectory);
  await prepareDatabase(settings.databaseUrl, secrets);
  return {
    settings,
    secrets,
    images,
    terminal,
    clock: systemClock,
    database: createDatabase(settings.databaseUrl),
  };
}
