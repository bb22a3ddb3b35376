import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ApiError } from '../../http/apiError';
import { createPrivateDirectory } from '../../runtime/privateDirectory';
import type { CoreServices } from '../../serverContext';
import { rethrowWriteError } from '../fileErrors';

const IDLE_TIMEOUT_MS = 15 * 60_000;
const IDLE_CHECK_INTERVAL_MS = 60_000;

interface FileCacheOptions {
  directory: string;
  maxBytes: number;
}

interface CacheEntry {
  readonly key: string;
  readonly filePath: string;
  /** Aborts the download when the entry is evicted. */
  readonly controller: AbortController;
  /** Null once the file is whole. */
  download: Promise<void> | null;
  sizeBytes: number;
  usedAtMs: number;
}

type OpenStream = (signal: AbortSignal) => Promise<Readable>;

function rethrowDownloadError(error: NodeJS.ErrnoException): never {
  if (error.syscall === 'open' || error.syscall === 'write') rethrowWriteError(error);
  throw new ApiError('video_unavailable', `The download failed: ${error.message}`);
}

/** A least-recently-used cache of downloads. `maxBytes` includes the downloads that are running. */
export async function openFileCache(
  { clock, tasks }: Pick<CoreServices, 'clock' | 'tasks'>,
  { directory, maxBytes }: FileCacheOptions,
) {
  await rm(directory, { recursive: true, force: true });
  await createPrivateDirectory(directory);
  const entries = new Map<string, CacheEntry>();

  function evictEntry(entry: CacheEntry): void {
    if (entries.get(entry.key) !== entry) return;
    entries.delete(entry.key);
    entry.controller.abort();
    tasks.runTask('delete cached file', async () => {
      await Promise.allSettled([entry.download]);
      await rm(entry.filePath, { force: true });
    });
  }

  function evictEntries(isEvicted: (entry: CacheEntry) => boolean): void {
    [...entries.values()].filter(isEvicted).forEach(evictEntry);
  }

  function enforceSizeLimit(): void {
    while ([...entries.values()].reduce((sum, entry) => sum + entry.sizeBytes, 0) > maxBytes) {
      const [oldestEntry] = [...entries.values()]
        .filter((entry) => entry.download === null)
        .sort((first, second) => first.usedAtMs - second.usedAtMs);
      if (!oldestEntry) throw new Error(`Running downloads exceed ${maxBytes} bytes.`);
      evictEntry(oldestEntry);
    }
  }

  async function* countBytes(entry: CacheEntry, chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) {
      entry.sizeBytes += chunk.length;
      enforceSizeLimit();
      yield chunk;
    }
  }

  async function downloadFile(entry: CacheEntry, openStream: OpenStream): Promise<void> {
    try {
      const stream = await openStream(entry.controller.signal);
      await pipeline(
        stream,
        (chunks) => countBytes(entry, chunks),
        createWriteStream(entry.filePath, { mode: 0o600 }),
      ).catch(rethrowDownloadError);
      entry.download = null;
    } catch (error) {
      evictEntry(entry);
      throw error;
    }
  }

  function addEntry(key: string, openStream: OpenStream): CacheEntry {
    const entry: CacheEntry = {
      key,
      filePath: path.join(directory, randomUUID() + path.extname(key)),
      controller: new AbortController(),
      download: null,
      sizeBytes: 0,
      usedAtMs: clock.now(),
    };
    entries.set(key, entry);
    entry.download = downloadFile(entry, openStream);
    return entry;
  }

  tasks.signal.addEventListener('abort', () => evictEntries(() => true));
  tasks.repeatTask('evict idle cached files', IDLE_CHECK_INTERVAL_MS, async () =>
    evictEntries((entry) => clock.now() - entry.usedAtMs >= IDLE_TIMEOUT_MS),
  );

  return {
    /** Returns the path of the whole file. Concurrent callers of one `key` share a download. */
    async getFilePath(key: string, openStream: OpenStream): Promise<string> {
      const entry = entries.get(key) ?? addEntry(key, openStream);
      await entry.download;
      entry.usedAtMs = clock.now();
      return entry.filePath;
    },

    evictByPrefix(keyPrefix: string): void {
      evictEntries((entry) => entry.key.startsWith(keyPrefix));
    },
  };
}
