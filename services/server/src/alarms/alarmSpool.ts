import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { createPrivateDirectory } from '../runtime/privateDirectory';

const FILE_NAME_PATTERN = /^(\d+)_([\w-]+)\.(alarm|frame)$/;

export interface SpoolEntry {
  /** An alarm's content is its JSON, and a frame's is its JPEG. */
  kind: 'alarm' | 'frame';
  alarmId: string;
  at: Date;
}

/**
 * Keeps alarms and frames on disk until PostgreSQL has them, so that they survive a server that
 * stops during a database outage.
 */
export async function openAlarmSpool(dataDirectory: string) {
  const directory = path.join(dataDirectory, 'alarm-spool');
  await createPrivateDirectory(directory);

  const leftoverEntries: SpoolEntry[] = [];
  for (const fileName of (await readdir(directory)).sort()) {
    const [, timeMs, alarmId = '', kind] = FILE_NAME_PATTERN.exec(fileName) ?? [];
    // Any other file is the temporary one of an interrupted write.
    if (kind === 'alarm' || kind === 'frame')
      leftoverEntries.push({ kind, alarmId, at: new Date(Number(timeMs)) });
    else await rm(path.join(directory, fileName), { recursive: true });
  }

  const getFilePath = ({ kind, alarmId, at }: SpoolEntry) =>
    path.join(directory, `${at.getTime()}_${alarmId}.${kind}`);

  return {
    /** Returns what an earlier server process left, oldest first. */
    listLeftoverEntries: (kind: SpoolEntry['kind']) =>
      leftoverEntries.filter((entry) => entry.kind === kind),
    writeEntry: (entry: SpoolEntry, content: Buffer | string) =>
      writeFileAtomic(getFilePath(entry), content, { mode: 0o600 }),
    readEntry: (entry: SpoolEntry) => readFile(getFilePath(entry)),
    deleteEntry: (entry: SpoolEntry) => rm(getFilePath(entry), { force: true }),
  };
}

export type AlarmSpool = Awaited<ReturnType<typeof openAlarmSpool>>;
