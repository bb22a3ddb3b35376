import { statSync } from 'node:fs';
import path from 'node:path';
import {
  APP_DIRECTORY,
  type Platform,
  ROOT_DIRECTORY,
  runCommand,
  runPackageBinary,
} from './commands';

const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Builds the bundle and its bytecode with the options that Gradle and Xcode use for a release. */
export function buildAppBundle(platform: Platform, outputDirectory: string) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);

  runPackageBinary([
    'expo',
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--entry-file=${path.join(APP_DIRECTORY, 'index.js')}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  return { sourceMapPath, bytecodeBytes: statSync(bytecodePath).size };
}
