import { once } from 'node:events';
import { type Closable, startDevEnvironment } from './environment/devEnvironment';
import { readDevSettings } from './environment/devSettings';
import { reportFailure } from './environment/reportFailure';
import { formatStartupMessage } from './environment/startupMessage';

const hasVideo = process.argv.includes('--video');
const startedParts: Closable[] = [];
const shutdown = new AbortController();
const shutdownRequest = once(shutdown.signal, 'abort');
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutdown.abort());

try {
  const { previewUrl, serverUrl } = await startDevEnvironment({
    ...readDevSettings(process.env),
    hasVideo,
    onStarted: (part) => startedParts.push(part),
    onLockLost(error) {
      reportFailure(error);
      shutdown.abort();
    },
  });
  console.log(formatStartupMessage(previewUrl, serverUrl, hasVideo));
  await shutdownRequest;
} catch (error) {
  console.error('Tiltwatch cannot start.');
  reportFailure(error);
}

for (const part of startedParts.reverse()) await part.close();
