const { projects } = require('../jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'unit'),
  displayName: 'e2e',
  rootDir: '..',
  roots: ['<rootDir>/e2e'],
  testPathIgnorePatterns: [],
  setupFilesAfterEnv: ['<rootDir>/e2e/harness/setup.ts'],
  // page.evaluate sends a function's source to the browser. The native preset would rewrite that
  // source to call Babel helpers, which the page does not have.
  transform: { '\\.[jt]s$': ['babel-jest', { caller: { platform: 'web' } }] },
  // Each worker runs a browser with several processes of its own.
  maxWorkers: '50%',
  testTimeout: 180_000,
};
