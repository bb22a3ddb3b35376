import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { type InlineConfig, normalizePath, type Plugin, type Rolldown } from 'vite';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
const FONT_DIRECTORY = join(PREVIEW_DIRECTORY, '../../apps/mobile/assets/fonts');
const FONT_STYLESHEET_ID = 'virtual:fonts.css';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map((extension) => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

/** Declares one font family per file name, which is how both phones name bundled fonts. */
function createFontPlugin(): Plugin {
  return {
    name: 'tiltwatch:fonts',
    resolveId: { filter: { id: /^virtual:fonts\.css$/ }, handler: () => `/${FONT_STYLESHEET_ID}` },
    load: {
      filter: { id: /^\/virtual:fonts\.css$/ },
      handler: () =>
        readdirSync(FONT_DIRECTORY)
          .filter((fileName) => fileName.endsWith('.ttf'))
          .map((fileName) => {
            const url = normalizePath(join(FONT_DIRECTORY, fileName));
            return `@font-face { font-family: '${basename(fileName, '.ttf')}'; src: url('${url}'); }`;
          })
          .join('\n'),
    },
  };
}

/** Babel is slow, so it sees only the first-party files that can contain a worklet. */
function createWorkletPlugin(): Plugin {
  return {
    name: 'tiltwatch:worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|gesture-handler|worklets)|['"]worklet['"]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          cwd: PREVIEW_DIRECTORY,
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: { plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

/**
 * expo-modules-core imports four types as values, which needs `shimMissingExports`. Any other
 * missing export is a native API that the shim would hide.
 */
const rejectMissingExports: Rolldown.InputOptions['onLog'] = (level, log, handleLog) => {
  if (log.code !== 'SHIMMED_EXPORT') {
    handleLog(level, log);
  } else if (!log.exporter?.includes('expo-modules-core/src/ts-declarations/')) {
    handleLog('error', log);
  }
};

/** The react-native-web configuration: `development` for the dev server, `production` for a build. */
export function createViteConfig(mode: 'development' | 'production' = 'production'): InlineConfig {
  const define = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'process.env.NODE_ENV': JSON.stringify(mode),
    'process.env.EXPO_OS': JSON.stringify('web'),
    'process.env': '{}',
  };
  const libraryOptions = { moduleTypes: { '.js': 'jsx' }, shimMissingExports: true } as const;
  return {
    configFile: false,
    root: PREVIEW_DIRECTORY,
    mode,
    logLevel: 'warn',
    define,
    plugins: [createFontPlugin(), createWorkletPlugin(), react()],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        ...libraryOptions,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { ...libraryOptions, checks: { eval: false }, onLog: rejectMissingExports },
    },
  };
}
