const { projects } = require('../jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'unit'),
  displayName: 'e2e',
  rootDir: '..',
  roots: ['<rootDir>/e2e'],
  testPathIgnorePatterns: [],
  setupFilesAfterEnv: ['<rootDir>/e2e/harness/setup.ts'],
  // Each worker runs a browser with several processes of its own.
  maxWorkers: '50%',
  testTimeout: 180_000,
};
