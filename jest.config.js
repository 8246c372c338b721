const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULES = 'react-redux|@reduxjs/toolkit|immer|uuid';

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  setupFiles: ['<rootDir>/tests/support/setup.js'],
  transform: { '\\.csv$': '<rootDir>/tests/support/textTransform.js' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
  ),
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    project('android', ['<rootDir>/tests/**/*.test.js']),
    project('ios', ['<rootDir>/tests/{screens,device}/*.test.js']),
  ],
};
