const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@notifee',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
];

module.exports = {
  preset: 'jest-expo',
  // Component tests. Logic that needs no renderer runs in Vitest, as *.test.ts.
  testMatch: ['<rootDir>/{src,adapters}/**/*.test.tsx'],
  // Transpiling the whole app takes over a minute on a cold cache, so `test:render` runs this one.
  testPathIgnorePatterns: ['/App.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  testTimeout: 60_000,
};
