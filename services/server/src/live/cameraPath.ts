import { isDeepStrictEqual } from 'node:util';
import { isCameraError } from '../cameras/cameraError';
import type { Camera } from '../devices/camera';
import type { Clock } from '../runtime/clock';
import { coalesceCalls } from '../runtime/coalesceCalls';
import { getPathName, type MediaMtxClient } from './mediaMtxClient';
import type { PathDefaults } from './pathDefaults';

const SOURCE_RETRY_INTERVAL_MS = 30_000;

interface PathSettings {
  /** The RTSP URL, with the camera's login in it. */
  source: string;
  sourceOnDemand: boolean;
  record: boolean;
}

interface CameraPathOptions {
  client: MediaMtxClient;
  clock: Clock;
  defaults: PathDefaults;
  hasViewers(camera: Camera): boolean;
  isRecordingPaused(): boolean;
}

/** One camera's path in MediaMTX. */
export function createCameraPath(camera: Camera, options: CameraPathOptions) {
  const { client, clock, defaults, hasViewers, isRecordingPaused } = options;
  let appliedSettings: PathSettings | null = null;
  let source: string | null = null;
  let sourceLookupAtMs = 0;

  /** Keeps the last known URL if the camera gives none. */
  async function lookUpSource(): Promise<void> {
    const isDue = clock.now() >= sourceLookupAtMs || (!source && hasViewers(camera));
    if (!isDue || !camera.isOnline) return;
    sourceLookupAtMs = Infinity;
    try {
      source = await camera.driver.getStreamUrl();
    } catch (error) {
      if (!isCameraError(error)) throw error;
      sourceLookupAtMs = Math.min(sourceLookupAtMs, clock.now() + SOURCE_RETRY_INTERVAL_MS);
      camera.logger.warn({ kind: error.kind, reason: error.message }, 'Stream URL lookup failed');
    }
  }

  async function shouldRecord(): Promise<boolean> {
    if (!camera.record.recordingEnabled || isRecordingPaused()) return false;
    // An open RTSP session keeps a battery camera awake.
    return !camera.hasCapability('sleep') || hasViewers(camera) || camera.allowsBackgroundWork();
  }

  /** Creates or updates the path. It makes no request when nothing has changed. */
  const applySettings = coalesceCalls(async () => {
    if (!camera.isAssigned) return;
    await lookUpSource();
    if (!source) return;
    const record = await shouldRecord();
    // Changing sourceOnDemand disconnects every viewer, so it waits until they have left.
    const sourceOnDemand =
      appliedSettings && hasViewers(camera) ? appliedSettings.sourceOnDemand : !record;
    const settings = { source, sourceOnDemand, record };
    if (isDeepStrictEqual(settings, appliedSettings)) return;
    await client.callApi('POST', `/v3/config/paths/replace/${getPathName(camera.id)}`, {
      ...defaults,
      ...settings,
    });
    appliedSettings = settings;
  });

  return {
    camera,
    applySettings,
    /** Records that MediaMTX no longer has the path. */
    markMissing(): void {
      appliedSettings = null;
    },
    /** Makes the next `applySettings` ask the camera for its RTSP URL again. */
    invalidateSource(): void {
      sourceLookupAtMs = 0;
    },
  };
}

export type CameraPath = ReturnType<typeof createCameraPath>;
