const { projects } = require('../../jest.config');

module.exports = {
  rootDir: '../..',
  // The first screen test also transforms the whole app.
  testTimeout: 180_000,
  projects: projects
    .filter(({ displayName }) => displayName === 'unit' || displayName === 'ios')
    .map((project) => ({
      ...project,
      rootDir: `${__dirname}/../..`,
      roots: ['<rootDir>/dev/recordings'],
      testPathIgnorePatterns: [],
    })),
};
