const { nodeProject } = require('../setup/jestProjects');

module.exports = {
  ...nodeProject,
  testMatch: ['<rootDir>/test/corpus/**/*.test.ts'],
  testTimeout: 600_000,
};
