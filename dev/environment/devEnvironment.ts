import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { systemClock } from '@tiltwatch/server/runtime/clock';
import { ConfigurationError } from '@tiltwatch/server/runtime/configurationError';
import { createLogger } from '@tiltwatch/server/runtime/logger';
import { readSettings } from '@tiltwatch/server/runtime/settings';
import { type RunningServer, startServer } from '@tiltwatch/server/server';
import { build as createPrettyStream } from 'pino-pretty';
import { createServer as createViteServer, mergeConfig } from 'vite';
import { startMediaMtx } from '../mediamtx';
import { createViteConfig } from '../preview/viteConfig';
import { startPreviewServer } from '../previewServer/previewServer';
import { createDevApi } from './devApi';
import { type DevCamera, startDevCameras } from './devCameras';
import { claimDevDatabase } from './devDatabase';
import { disconnectOfflineCameras, migrateAndSeed } from './devServer';
import type { DevSettings } from './devSettings';

export interface Closable {
  close(): Promise<unknown>;
}

interface DevOptions extends DevSettings {
  hasVideo: boolean;
  /** Receives each part as it starts, so that the caller can close it even if a later one fails. */
  onStarted(part: Closable): void;
  onLockLost(error: Error): void;
}

/** Returns the server settings that point at the MediaMTX it starts. */
async function startVideo({ onStarted }: DevOptions) {
  const missingProgram = ['ffmpeg', 'mediamtx'].find((name) => spawnSync(name, ['-h']).error);
  if (missingProgram) {
    throw new ConfigurationError(
      `npm run dev:video needs ${missingProgram} on the PATH. npm run dev works without it.`,
    );
  }
  const mediaMtx = await startMediaMtx();
  onStarted(mediaMtx);
  return mediaMtx.environment;
}

async function startSeededServer(options: DevOptions, cameras: DevCamera[]) {
  const settings = readSettings({
    LOG_LEVEL: 'error',
    ...process.env,
    ...options.serverEnvironment,
    ...(options.hasVideo && (await startVideo(options))),
  });
  const logger = createLogger(settings.logLevel, createPrettyStream({ sync: true }));
  const serverOptions = { settings, logger, clock: systemClock, onLockLost: options.onLockLost };
  await migrateAndSeed(serverOptions, cameras);
  const server = await startServer(serverOptions);
  options.onStarted(server);
  await disconnectOfflineCameras(server.context, cameras);
  return server;
}

async function startDevPreview(options: DevOptions, server: RunningServer, cameras: DevCamera[]) {
  const preview = await startPreviewServer(server.url, options.previewPort).catch(
    (error: Error) => {
      throw new ConfigurationError(
        `Cannot listen on PREVIEW_PORT ${options.previewPort}: ${error.message}\nSet PREVIEW_PORT to a free port, or to 0 for any.`,
      );
    },
  );
  options.onStarted(preview);
  const vite = await createViteServer(
    mergeConfig(createViteConfig('development'), {
      appType: 'mpa',
      // Vite's plugins skip a directory named node_modules.
      cacheDir: path.join(options.dataDirectory, 'node_modules/.vite'),
      // A cache that lacks a newly imported icon makes the first page load fail and reload.
      optimizeDeps: { force: true },
      server: {
        middlewareMode: true,
        warmup: { clientFiles: ['main.tsx'] },
        ws: { server: preview.httpServer },
      },
    }),
  );
  options.onStarted(vite);
  preview.app.use(createDevApi(server.context.database, cameras, preview), vite.middlewares);
  return preview;
}

export async function startDevEnvironment(options: DevOptions) {
  await claimDevDatabase(options.databaseUrl);
  const cameras = await startDevCameras(options.dataDirectory, options.hasVideo);
  cameras.forEach(({ simulator }) => options.onStarted(simulator));
  const server = await startSeededServer(options, cameras);
  const preview = await startDevPreview(options, server, cameras);
  return { previewUrl: preview.url, serverUrl: server.url };
}
