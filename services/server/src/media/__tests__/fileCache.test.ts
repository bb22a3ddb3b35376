import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { expect, onTestFinished, test } from 'vitest';
import { createManualClock } from '../../../../../test/support/manualClock';
import { createLogger } from '../../runtime/logger';
import { createTaskGroup } from '../../runtime/taskGroup';
import { openFileCache } from '../recordings/fileCache';

async function openCache() {
  const clock = createManualClock();
  const tasks = createTaskGroup(clock, createLogger('silent'));
  const directory = await mkdtemp(path.join(tmpdir(), 'tiltwatch-cache-'));
  onTestFinished(() => tasks.close().then(() => rm(directory, { recursive: true })));
  const cache = await openFileCache({ clock, tasks }, { directory, maxBytes: 8 });
  return {
    clock,
    cache,
    cacheText: (key: string, text: string) =>
      cache.getFilePath(key, async () => Readable.from([Buffer.from(text)])),
    async readFiles() {
      const fileNames = await readdir(directory);
      return (
        await Promise.all(fileNames.map((name) => readFile(path.join(directory, name), 'utf8')))
      ).sort();
    },
  };
}

test('shares one download between concurrent callers', async () => {
  const { cacheText, readFiles } = await openCache();
  await Promise.all([cacheText('a', 'one'), cacheText('a', 'two')]);
  expect(await readFiles()).toEqual(['one']);
});

test('evicts the least recently used file at the size limit', async () => {
  const { clock, cacheText, readFiles } = await openCache();
  for (const key of ['a', 'b', 'a', 'c']) {
    await cacheText(key, key.repeat(4));
    await clock.advance(1);
  }
  await expect.poll(readFiles).toEqual(['aaaa', 'cccc']);
});

test('aborts a download over the size limit, and leaves no file', async () => {
  const { cacheText, readFiles } = await openCache();
  await expect(cacheText('a', 'nine byte')).rejects.toThrow('exceed 8 bytes');
  await expect.poll(readFiles).toEqual([]);
});

test('reports a source that breaks off as video_unavailable', async () => {
  const { cache } = await openCache();
  async function* readThenFail() {
    yield Buffer.from('half');
    throw new Error('other side closed');
  }
  await expect(
    cache.getFilePath('a', async () => Readable.from(readThenFail())),
  ).rejects.toMatchObject({ code: 'video_unavailable' });
});

test('downloads again after a failure', async () => {
  const { cacheText } = await openCache();
  await expect(cacheText('a', 'nine byte')).rejects.toThrow();
  expect(await readFile(await cacheText('a', 'whole'), 'utf8')).toBe('whole');
});

test('evicts a file that is idle for 15 minutes', async () => {
  const { clock, cacheText, readFiles } = await openCache();
  await cacheText('a', 'one');
  await clock.advance(15 * 60_000);
  await expect.poll(readFiles).toEqual([]);
});
