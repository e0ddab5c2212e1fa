const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dist'];

const inNode = { moduleNameMapper, modulePathIgnorePatterns, setupFiles: ['<rootDir>/test/seed.js'] };

const rulesIn = (timeZone) => ({
  ...inNode,
  displayName: timeZone,
  testEnvironment: '<rootDir>/test/zonedEnvironment.js',
  testEnvironmentOptions: { timeZone },
  testMatch: ['<rootDir>/src/domain/**/*.test.ts'],
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  moduleNameMapper,
  modulePathIgnorePatterns,
  setupFiles: ['<rootDir>/test/hermesGaps.js', '<rootDir>/test/phoneSetup.ts'],
  testMatch: ['<rootDir>/**/*.test.tsx'],
});

// A .test.ts file runs in plain Node, and a .test.tsx file under both phone presets.
module.exports = {
  // With an empty cache, a phone test compiles most of React Native as it first renders.
  testTimeout: 180_000,
  projects: [
    ...['America/Los_Angeles', 'Europe/London', 'Australia/Sydney'].map(rulesIn),
    {
      ...inNode,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/domain/'],
    },
    ...['ios', 'android'].map(onPhone),
  ],
};
