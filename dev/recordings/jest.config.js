const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  rootDir: '../..',
  testTimeout,
  projects: projects
    .filter(({ displayName }) => displayName === 'unit' || displayName === 'ios')
    .map((project) => ({
      ...project,
      rootDir: `${__dirname}/../..`,
      roots: ['<rootDir>/dev/recordings'],
      testPathIgnorePatterns: [],
    })),
};
