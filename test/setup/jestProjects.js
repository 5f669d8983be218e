const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');

/** Dependencies that are published as ES modules or untranspiled source, which Jest cannot load as they are. */
const TRANSPILED_DEPENDENCIES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@exodus/bytes',
  '@bpmn-io',
  '@lezer',
  '@nodable',
  'dmn-moddle',
  'moddle',
  'min-dash',
  'saxen',
  'entities',
  'nanoid',
  'fuzzysort',
];

const sharedOptions = {
  rootDir,
  transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_DEPENDENCIES.join('|')})`],
  modulePathIgnorePatterns: ['/src-tauri/', '<rootDir>/(dev|apps/[^/]+)/dist/'],
};

const nodeProject = {
  ...sharedOptions,
  testEnvironment: 'node',
  transform: { '\\.m?[jt]s$': 'babel-jest' },
};

/** Returns the Jest project that runs the interface and adapter tests under the preset of `platform`. */
function createNativeProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/{src,services}/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsole.js', '<rootDir>/test/setup/nativeEnvironment.js'],
  };
}

module.exports = { createNativeProject, nodeProject };
