import { mkdir } from 'node:fs/promises';

/** Creates `directory` and any missing parent, readable by the server's user alone. */
export async function createPrivateDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
}
