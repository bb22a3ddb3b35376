import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPreview } from '../../../dev/previewServer/buildPreview';

/** Builds the preview once. Workers inherit `PREVIEW_BUILD_DIRECTORY`. */
export default async function setUpPreviewBuild() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'tiltwatch-preview-'));
  await buildPreview(outputDirectory);
  process.env.PREVIEW_BUILD_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
