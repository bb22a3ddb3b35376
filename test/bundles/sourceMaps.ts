import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { ROOT_DIRECTORY } from './commands';

const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|bench)\/|\/__tests__\//;
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Returns paths relative to the repository. Metro's start with a slash; esbuild's are relative. */
function readSources(sourceMapPath: string): string[] {
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  return sources.map((source) =>
    source.startsWith('/')
      ? source.slice(1)
      : path.relative(ROOT_DIRECTORY, path.join(path.dirname(sourceMapPath), source)),
  );
}

/** `entryPath` must be among the sources, so that a change of path format cannot pass unnoticed. */
export function findDevelopmentSources(sourceMapPaths: string[], entryPath: string): string[] {
  const sources = sourceMapPaths.flatMap(readSources);
  if (!sources.includes(entryPath)) {
    throw new Error(`No source map lists the entry point ${entryPath}`);
  }
  return sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
}
