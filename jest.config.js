const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Expo's fetch needs its native module; this keeps Node's, so that tests reach a real server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ES_MODULE_PACKAGES = ['uuid', 'supercluster', 'kdbush', '@shopify/flash-list'];

/** @type {import('jest').Config} */
module.exports = {
  preset: `jest-expo/${process.env.JEST_PLATFORM ?? 'ios'}`,
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(server|bench|dist)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  // Global lookups are slow in jest's sandbox, and Drizzle makes many.
  sandboxInjectedGlobals: ['Array', 'Object', 'Symbol'],
  testTimeout: 120_000,
  watchman: false,
};
