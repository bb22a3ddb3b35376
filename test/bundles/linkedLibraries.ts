import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { type Platform, runPackageBinary } from './commands';

const BUILD_FILE_PATTERN = /\w\.(gradle|gradle\.kts|podspec|pom)$/;
const FORBIDDEN_SDK_PATTERN = /mlkit|firebase/i;
const LINE_COMMENT_PATTERN = /(^|\s)(\/\/|#).*$/gm;

const reactNativeConfigSchema = z.object({
  dependencies: z.record(z.string(), z.object({ root: z.string() })),
});
const expoModulesSchema = z.record(z.string(), z.object({ path: z.string() }));

function runAutolinking(command: string, platform: string): unknown {
  return JSON.parse(
    runPackageBinary(['expo-modules-autolinking', command, '--json', '--platform', platform]),
  );
}

/** Returns the directory of every React Native library and Expo module that `platform` links. */
export function listLinkedLibraries(platform: Platform): string[] {
  const { dependencies } = reactNativeConfigSchema.parse(
    runAutolinking('react-native-config', platform),
  );
  const expoModules = expoModulesSchema.parse(
    runAutolinking('search', platform === 'ios' ? 'apple' : platform),
  );
  return [
    ...new Set([
      ...Object.values(dependencies).map((library) => library.root),
      ...Object.values(expoModules).map((library) => library.path),
    ]),
  ];
}

/** Returns the library's build files that name ML Kit or Firebase, which both report usage. */
export function findForbiddenSdkReferences(libraryDirectory: string): string[] {
  return readdirSync(libraryDirectory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => BUILD_FILE_PATTERN.test(relativePath))
    .map((relativePath) => path.join(libraryDirectory, relativePath))
    .filter((filePath) =>
      FORBIDDEN_SDK_PATTERN.test(readFileSync(filePath, 'utf8').replace(LINE_COMMENT_PATTERN, '')),
    );
}
