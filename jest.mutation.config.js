const { projects } = require('./jest.config');

// Stryker runs the example tests of the code that it mutates. Property tests would repeat hundreds of runs per mutant.
module.exports = {
  ...projects.find((project) => project.displayName === 'domain'),
  testMatch: ['<rootDir>/src/domain/{entry,interpretation,dosing}/**/*.spec.ts'],
  testPathIgnorePatterns: ['\\.property\\.spec\\.ts$'],
};
