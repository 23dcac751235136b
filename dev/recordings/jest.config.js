const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'unit'),
  displayName: 'recordings',
  rootDir: '../..',
  roots: ['<rootDir>/dev/recordings'],
  testPathIgnorePatterns: [],
  testTimeout,
};
