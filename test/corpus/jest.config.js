const { createNativeProject, nodeProject } = require('../setup/jestProjects');

module.exports = {
  projects: [
    { ...nodeProject, displayName: 'node', testMatch: ['<rootDir>/test/corpus/**/*.test.ts'] },
    { ...createNativeProject('ios'), testMatch: ['<rootDir>/test/corpus/**/*.test.tsx'] },
  ],
  testTimeout: 600_000,
};
