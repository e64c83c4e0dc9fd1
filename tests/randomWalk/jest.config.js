const { projects } = require('../../jest.config');

// The long walk takes minutes, so it runs apart from `npm test`, under the same two presets.
module.exports = {
  testTimeout: 30 * 60 * 1000,
  projects: projects
    .filter(({ displayName }) => displayName !== 'unit')
    .map((project) => ({
      ...project,
      rootDir: `${__dirname}/../..`,
      testMatch: ['<rootDir>/tests/randomWalk/*.test.js'],
    })),
};
