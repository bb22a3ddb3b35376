import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'test/**'];

// A directory may import only the directories before it, so imports cannot form a cycle.
const SERVER_LAYERS = [
  'runtime',
  'database',
  'cameras',
  'events',
  'http',
  'auth',
  'devices',
  'feed',
  'live',
  'steering',
  'controls',
  'maintenance',
  'media',
  'alarms',
  'admin',
];
const APP_LAYERS = [
  'platform',
  'theme',
  'i18n',
  'utils',
  'services',
  'stores',
  'hooks',
  'components',
  'screens',
];

const DEV_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|bench)/',
  message: 'Shipped code must not import dev/, test/ or bench/.',
};
const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|date-fns)$',
  allowTypeImports: true,
  message: 'Import the single icon or function: the package root adds thousands of modules.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictLayers(sourceDirectory, layers, sharedPatterns) {
  return layers.slice(0, -1).map((layer, index) =>
    restrictImports(
      [`${sourceDirectory}/${layer}/**`],
      [
        ...sharedPatterns,
        {
          regex: `^(\\.\\./)+(${layers.slice(index + 1).join('|')})(/|$)`,
          message: `${layer}/ may import only the layers listed before it in eslint.config.mjs.`,
        },
      ],
    ),
  );
}

export default defineConfig(
  { ignores: ['**/dist/', '.dev-data/', 'test-results/', 'apps/mobile/{android,ios}/'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['services/*/src/**/*.ts', 'apps/mobile/{src,adapters}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/{src,adapters}/**'],
    rules: { 'no-restricted-globals': ['error', '__DEV__', 'document', 'window'] },
  },
  restrictImports(['{services,packages}/**/*.ts'], [DEV_IMPORTS]),
  restrictImports(['apps/**/*.{js,ts,tsx}'], [DEV_IMPORTS, BARREL_IMPORTS]),
  restrictLayers('services/server/src', SERVER_LAYERS, [DEV_IMPORTS]),
  restrictLayers('apps/mobile/src', APP_LAYERS, [DEV_IMPORTS, BARREL_IMPORTS]),
);
