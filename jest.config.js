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
  // Without a limit a worker grows past 1.5 GB, and freeing that can exceed the 500 ms that Jest allows for its exit.
  workerIdleMemoryLimit: '512MB',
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
