const preset = require('jest-expo/ios/jest-preset');

// The stand-in places are in Los Angeles, so the phone is too.
process.env.TZ = 'America/Los_Angeles';

const ES_MODULES = 'p-queue|p-timeout|@formatjs';

module.exports = {
  preset: 'jest-expo/ios',
  testEnvironment: '<rootDir>/test/support/environment.js',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: {
    // The source that Metro picks. The compiled copy has lost its worklets.
    '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
  ),
  // The first screen test compiles the whole app.
  testTimeout: 180_000,
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask'] },
  clearMocks: true,
  restoreMocks: true,
};
