const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_ONLY_PACKAGES = 'p-timeout|p-limit|yocto-queue|@shopify/flash-list';
const RESOLVER_PATH = '<rootDir>/tests/support/jest/resolver.js';
const NETWORK_SETUP_PATH = '<rootDir>/tests/support/jest/setupNetwork.js';
const SCREEN_TEST_PATTERNS = ['<rootDir>/src/**/*.screen.test.js', '<rootDir>/*.screen.test.js'];

const commonConfig = {
  modulePathIgnorePatterns: ['/\\.output/'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES}|`),
  ),
};

module.exports = {
  testTimeout: 120_000,
  // The Firebase SDKs keep sockets and retry timers open after their apps are deleted.
  forceExit: true,
  projects: [
    {
      ...commonConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,functions,dev,plugins}/**/*.test.js', '!**/*.screen.test.js'],
    },
    {
      ...commonConfig,
      displayName: 'backend',
      testMatch: ['<rootDir>/tests/{rules,functions}/**/*.test.js'],
    },
    {
      ...commonConfig,
      displayName: 'sync',
      testMatch: ['<rootDir>/tests/sync/**/*.test.js'],
      resolver: RESOLVER_PATH,
      setupFiles: [NETWORK_SETUP_PATH],
    },
    ...['ios', 'android'].map((platform) => ({
      ...commonConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: SCREEN_TEST_PATTERNS,
      resolver: RESOLVER_PATH,
      testEnvironment: '<rootDir>/tests/support/jest/environment.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/tests/support/jest/setupNativeModules.js',
        NETWORK_SETUP_PATH,
      ],
      setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setupTestingLibrary.js'],
    })),
  ],
};
