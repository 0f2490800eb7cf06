// The date tests assert local times, so every machine runs them in one zone, which has daylight saving time.
process.env.TZ = 'America/New_York'

const sharedOptions = { roots: ['<rootDir>/src'], restoreMocks: true }

const createPlatformProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx', '**/services/**/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setupNativeModules.ts'],
})

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/services/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
}
