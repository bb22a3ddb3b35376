import { systemClock } from './runtime/clock';
import { ConfigurationError } from './runtime/configurationError';
import { createLogger } from './runtime/logger';
import { readSettings } from './runtime/settings';
import { startServer } from './server';

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.logLevel);
  const server = await startServer({
    settings,
    logger,
    clock: systemClock,
    onLockLost(error) {
      logger.fatal(error.message);
      process.exitCode = 1;
      stopServer();
    },
  });

  let isStopping = false;
  function stopServer(): void {
    if (isStopping) return;
    isStopping = true;
    void server.close().then(() => logger.info('Tiltwatch has stopped'));
  }

  process.on('SIGINT', stopServer);
  process.on('SIGTERM', stopServer);
  logger.info({ url: server.url }, 'Tiltwatch is listening');
}

try {
  await runServer();
} catch (error) {
  if (!(error instanceof ConfigurationError)) throw error;
  console.error(`Tiltwatch cannot start.\n${error.message}`);
  process.exitCode = 1;
}
