import { ApiError } from '../http/apiError';
import { coalesceCalls } from '../runtime/coalesceCalls';
import type { CoreServices } from '../serverContext';
import { findAssignment } from './assignmentQueries';
import { Camera } from './camera';
import { listDeviceRecords, updateDevice, type DeviceChange } from './deviceQueries';
import { getDeviceStatuses } from './statusQueries';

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
  workers: Map<WorkerFactory, CameraWorker>;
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
  const { database, events, tasks } = services;
  const entries = new Map<string, RegistryEntry>();
  const workerFactories: WorkerFactory[] = [];

  function addCamera(camera: Camera): void {
    const entry: RegistryEntry = { camera, workers: new Map() };
    entries.set(camera.id, entry);
    for (const createWorker of workerFactories)
      entry.workers.set(createWorker, createWorker(camera));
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
      if (status) addCamera(new Camera(services, record, status));
      else entries.get(deviceId)?.camera.applyRecord(record);
    }
  });

  events.on('database.devicesChanged', () => tasks.retryTask('reload devices', reloadCameras));
  events.on('camera.changed', (device) => {
    const entry = entries.get(device.id);
    if (!entry || entry.camera.tasks.signal.aborted) return;
    entry.workers.forEach((worker) => worker.handleChange?.());
  });

  function getEntry(deviceId: string): RegistryEntry {
    const entry = entries.get(deviceId);
    if (!entry) throw createNotFoundError();
    return entry;
  }

  /** Takes ids that were just read from the assignments, whose notification may still be on its way. */
  async function loadAssignedCameras(deviceIds: string[]): Promise<Camera[]> {
    if (!deviceIds.every((id) => entries.get(id)?.camera.isAssigned)) await reloadCameras();
    return deviceIds.flatMap((id) => entries.get(id)?.camera ?? []);
  }

  return {
    reloadCameras,
    loadAssignedCameras,

    /** Makes no access check. */
    getCamera: (deviceId: string) => getEntry(deviceId).camera,

    /** The access check that every device route goes through. */
    async requireCamera(userId: string, deviceId: string): Promise<Camera> {
      if (!(await findAssignment(database, userId, deviceId))) throw createNotFoundError();
      await loadAssignedCameras([deviceId]);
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
      for (const { camera, workers } of entries.values())
        workers.set(createWorker, createWorker(camera));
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
