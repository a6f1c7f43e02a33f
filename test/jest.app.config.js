import { fileURLToPath } from 'node:url';

// These packages publish ES modules, Flow or TypeScript.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@invertase',
  '@react-navigation',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    rootDir: fileURLToPath(new URL('..', import.meta.url)),
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['<rootDir>/test/app'],
    testMatch: ['**/*.test.{ts,tsx}'],
    // Selects the JavaScript implementation of worklets.
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '\\.css$': '<rootDir>/test/app/support/emptyStylesheet.ts' },
    transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
    clearMocks: true,
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: './app/support/globalSetup.cjs',
  globalTeardown: './app/support/globalTeardown.cjs',
  // Jest's default on two cores is one worker. More than two would only repeat Babel's work.
  maxWorkers: 2,
  testTimeout: 120_000,
};
