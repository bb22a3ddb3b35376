import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../http/apiError';
import { sleep } from '../runtime/clock';
import { coalesceCalls } from '../runtime/coalesceCalls';
import type { CoreServices } from '../serverContext';
import { findAssignment } from './assignmentQueries';
import { Camera } from './camera';
import { listDeviceRecords, updateDevice, type DeviceChange } from './deviceQueries';
import { getDeviceStatuses } from './statusQueries';

// A starting camera takes about 25 requests. Hundreds at once would block the event loop for
// seconds, miss their own deadlines, and double the heap.
const START_BATCH_SIZE = 10;
const START_BATCH_INTERVAL_MS = 250;

/** One feature's state for one camera. Its background work belongs in `camera.tasks`. */
export interface CameraWorker {
  /** The camera's record, status or activity changed. */
  handleChange?(): void;
  /** Runs after `camera.tasks` has aborted, while the driver still works. */
  close?(): Promise<void> | void;
}

type WorkerFactory = (camera: Camera) => CameraWorker;

interface RegistryEntry {
  camera: Camera;
  /** Empty until `isStarted`. */
  workers: Map<WorkerFactory, CameraWorker>;
  isStarted: boolean;
}

// Numeric, so that "Dock 2" comes before "Dock 10".
const nameCollator = new Intl.Collator('en', { numeric: true });

function compareByName(a: Camera, b: Camera): number {
  return nameCollator.compare(a.record.name, b.record.name) || nameCollator.compare(a.id, b.id);
}

// An unknown device and another user's get the same error, so that ids reveal nothing.
const createNotFoundError = () => new ApiError('not_found', 'No such device on this account.');

async function closeEntry({ camera, workers }: RegistryEntry): Promise<void> {
  const tasksClosed = camera.tasks.close();
  await Promise.allSettled([...workers.values()].map(async (worker) => worker.close?.()));
  await camera.driver.close();
  await tasksClosed;
}

/** Keeps one `Camera` for each row of `devices`, with each feature's worker. */
export function createCameraRegistry(services: CoreServices) {
  const { clock, database, events, tasks } = services;
  const entries = new Map<string, RegistryEntry>();
  const workerFactories: WorkerFactory[] = [];
  let sortedCameras: Camera[] = [];

  function startEntry(entry: RegistryEntry): void {
    if (entry.isStarted) return;
    entry.isStarted = true;
    for (const createWorker of workerFactories)
      entry.workers.set(createWorker, createWorker(entry.camera));
  }

  async function startInBatches(deviceIds: string[]): Promise<void> {
    for (const [index, deviceId] of deviceIds.entries()) {
      if (index > 0 && index % START_BATCH_SIZE === 0)
        await sleep(clock, START_BATCH_INTERVAL_MS, tasks.signal);
      const entry = entries.get(deviceId);
      if (entry && !tasks.signal.aborted) startEntry(entry);
    }
  }

  const reloadCameras = coalesceCalls(async () => {
    const records = new Map(
      (await listDeviceRecords(database)).map((record) => [record.id, record]),
    );
    const newStatuses = await getDeviceStatuses(
      database,
      [...records.keys()].filter((id) => !entries.has(id)),
    );
    if (tasks.signal.aborted) return;

    for (const [deviceId, entry] of entries) {
      if (records.has(deviceId)) continue;
      entries.delete(deviceId);
      tasks.runTask('close erased camera', () => closeEntry(entry));
    }
    for (const [deviceId, record] of records) {
      const status = newStatuses.get(deviceId);
      if (status) {
        const camera = new Camera(services, record, status);
        entries.set(deviceId, { camera, workers: new Map(), isStarted: false });
      }
      const entry = entries.get(deviceId);
      if (!entry || isDeepStrictEqual(record, entry.camera.record)) continue;
      // The workers must see the change, and not only its result.
      startEntry(entry);
      entry.camera.applyRecord(record);
    }
    sortedCameras = [...entries.values()].map(({ camera }) => camera).sort(compareByName);
    tasks.runTask('start cameras', () => startInBatches([...newStatuses.keys()]));
  });

  events.on('database.devicesChanged', () => tasks.retryTask('reload devices', reloadCameras));
  events.on('camera.changed', (device) => {
    const entry = entries.get(device.id);
    if (!entry || entry.camera.tasks.signal.aborted) return;
    entry.workers.forEach((worker) => worker.handleChange?.());
  });

  /** A camera that is asked for does not wait for its batch. */
  function getEntry(deviceId: string): RegistryEntry {
    const entry = entries.get(deviceId);
    if (!entry) throw createNotFoundError();
    startEntry(entry);
    return entry;
  }

  const isAssigned = (deviceId: string) => entries.get(deviceId)?.camera.isAssigned ?? false;

  /** Takes ids that were just read from the assignments, whose notification may still be on its way. */
  async function loadAssignments(deviceIds: string[]): Promise<void> {
    if (!deviceIds.every(isAssigned)) await reloadCameras();
  }

  return {
    reloadCameras,
    isAssigned,

    /** Returns the cameras in name order. */
    async loadAssignedCameras(deviceIds: string[]): Promise<Camera[]> {
      await loadAssignments(deviceIds);
      const requestedIds = new Set(deviceIds);
      return sortedCameras.filter(({ id }) => requestedIds.has(id));
    },

    /** Makes no access check. */
    getCamera: (deviceId: string) => getEntry(deviceId).camera,

    /** The access check that every device route goes through. */
    async requireCamera(userId: string, deviceId: string): Promise<Camera> {
      if (!(await findAssignment(database, userId, deviceId))) throw createNotFoundError();
      await loadAssignments([deviceId]);
      return getEntry(deviceId).camera;
    },

    /** Stores the change, and resolves once the camera shows it. */
    async updateRecord(deviceId: string, change: DeviceChange): Promise<void> {
      await updateDevice(database, deviceId, change);
      await reloadCameras();
    },

    /** Runs one worker for each present and future camera. Returns the function that finds one. */
    startWorkers<Worker extends object>(createWorker: (camera: Camera) => Worker & CameraWorker) {
      workerFactories.push(createWorker);
      for (const { camera, workers, isStarted } of entries.values()) {
        if (isStarted) workers.set(createWorker, createWorker(camera));
      }
      return (deviceId: string) => getEntry(deviceId).workers.get(createWorker) as Worker;
    },

    async close(): Promise<void> {
      const closingEntries = [...entries.values()];
      // A request that is still in its access check must not reach a closed worker.
      entries.clear();
      await Promise.all(closingEntries.map(closeEntry));
    },
  };
}

export type CameraRegistry = ReturnType<typeof createCameraRegistry>;
