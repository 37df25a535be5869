const NATIVE_SETUP = { setupFilesAfterEnv: ['<rootDir>/test/support/setupNative.ts'] };

module.exports = {
  // With a cold cache, the first screen test also transforms the app and its libraries.
  testTimeout: 300_000,
  maxWorkers: 2,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      // Jest's sandbox makes global lookups slow, and the geometry calls Math constantly.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/test/**/*.test.ts'],
    },
    {
      ...NATIVE_SETUP,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
    },
    {
      ...NATIVE_SETUP,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/platforms/*.test.tsx'],
    },
  ],
};
