const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_ONLY_PACKAGES = 'p-timeout|p-limit|yocto-queue|@shopify/flash-list';
const SCREEN_TEST_PATTERNS = ['<rootDir>/src/**/*.screen.test.js', '<rootDir>/*.screen.test.js'];

const commonConfig = {
  modulePathIgnorePatterns: ['<rootDir>/.output'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES}|`),
  ),
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,functions,dev,plugins}/**/*.test.js', '!**/*.screen.test.js'],
    },
    {
      ...commonConfig,
      displayName: 'backend',
      testMatch: ['<rootDir>/tests/{rules,functions,sync}/**/*.test.js'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...commonConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: SCREEN_TEST_PATTERNS,
      resolver: '<rootDir>/tests/support/jest/resolver.js',
      testEnvironment: '<rootDir>/tests/support/jest/environment.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/tests/support/jest/setupNativeModules.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setupTestingLibrary.js'],
    })),
  ],
};
