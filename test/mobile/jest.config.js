const { nodeProject } = require('../setup/jestProjects');

// These tests read the output of `expo export` and `expo prebuild`, which `npm run test:mobile` writes first.
module.exports = { ...nodeProject, testMatch: ['<rootDir>/test/mobile/*.test.ts'] };
