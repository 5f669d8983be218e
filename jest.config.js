const { createNativeProject, nodeProject } = require('./test/setup/jestProjects');

module.exports = {
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/{packages,apps,dev,benchmarks,scripts}/**/*.test.ts'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
  testTimeout: 60_000,
};
