// A zone with daylight saving time and a negative offset exposes UTC and local date mix-ups.
process.env.TZ = 'America/New_York';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['/node_modules/', `\\.(?!${platform})(ios|android)\\.test`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first screen test of a run also compiles React Native.
  testTimeout: 60_000,
};
