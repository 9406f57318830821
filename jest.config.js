const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** @type {(platform: 'ios' | 'android') => import('jest').Config} */
const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts?(x)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns,
});

module.exports = { projects: [createProject('ios'), createProject('android')] };
