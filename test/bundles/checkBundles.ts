import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildAppBundle } from './appBundle';
import { type Platform, ROOT_DIRECTORY, runCommand, runPackageBinary } from './commands';
import { findForbiddenSdkReferences, listLinkedLibraries } from './linkedLibraries';
import { findDevelopmentSources } from './sourceMaps';

const MAX_BYTECODE_BYTES = 6_000_000;
const PLATFORMS: Platform[] = ['android', 'ios'];

function formatSize(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function reportFailure(message: string): void {
  console.error(`FAIL ${message}`);
  process.exitCode = 1;
}

function checkLinkedLibraries(platform: Platform): void {
  const libraryDirectories = listLinkedLibraries(platform);
  console.log(`${platform}: ${libraryDirectories.length} linked libraries`);
  for (const filePath of libraryDirectories.flatMap(findForbiddenSdkReferences)) {
    reportFailure(`${platform}: ${filePath} depends on ML Kit or Firebase`);
  }
}

function checkAppBundle(platform: Platform, outputDirectory: string): void {
  const { sourceMapPath, bytecodeBytes } = buildAppBundle(platform, outputDirectory);
  console.log(`${platform}: ${formatSize(bytecodeBytes)} of Hermes bytecode`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    reportFailure(`${platform}: bytecode exceeds ${formatSize(MAX_BYTECODE_BYTES)}`);
  }
  for (const source of findDevelopmentSources([sourceMapPath], 'apps/mobile/index.js')) {
    reportFailure(`${platform}: the bundle contains ${source}`);
  }
}

function checkCodegen(outputDirectory: string): void {
  runPackageBinary([
    'react-native',
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  console.log('codegen: succeeded for both platforms');
}

function checkServerBuild(): void {
  runCommand('npm', ['run', 'build'], ROOT_DIRECTORY);
  const buildDirectory = path.join(ROOT_DIRECTORY, 'services/server/dist');
  const sourceMapPaths = readdirSync(buildDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => path.join(buildDirectory, fileName));
  for (const source of findDevelopmentSources(sourceMapPaths, 'services/server/src/main.ts')) {
    reportFailure(`server: the build contains ${source}`);
  }
  console.log(`server: checked ${sourceMapPaths.length} files`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tiltwatch-bundles-'));
try {
  for (const platform of PLATFORMS) {
    checkLinkedLibraries(platform);
    checkAppBundle(platform, outputDirectory);
  }
  checkCodegen(outputDirectory);
  checkServerBuild();
} catch (error) {
  reportFailure(String(error));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
