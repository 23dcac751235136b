const iosPreset = require('jest-expo/ios/jest-preset');

process.env.TZ = 'Europe/London';

const ES_MODULE_PACKAGES = ['uuid', 'p-limit', 'yocto-queue'].join('|');

const sharedConfig = {
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/', '<rootDir>/dev/recordings/'],
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json', '<rootDir>/e2e/output/'],
  transformIgnorePatterns: iosPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
  ),
  moduleNameMapper: {
    // The React Native presets resolve the browser build, whose XMLHttpRequest is a mock here.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    '^@/(.*)$': '<rootDir>/$1',
  },
};

function createScreenProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupScreenTests.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Every screen test file loads the whole app, and Jest frees that memory only with its worker.
  // The limit also makes Jest use a worker on a machine with 2 cores.
  workerIdleMemoryLimit: '2GB',
  projects: [
    { ...sharedConfig, displayName: 'unit', testEnvironment: 'node', testMatch: ['**/*.test.ts'] },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
