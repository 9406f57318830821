const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [presetPackagePattern, ...otherIgnorePatterns] = transformIgnorePatterns;

/** @type {(platform: 'ios' | 'android') => import('jest').Config} */
const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts?(x)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['<rootDir>/dev/testing/jestSetup.js'],
  // These packages ship ES modules only, so Babel must transform them as well.
  transformIgnorePatterns: [
    `${presetPackagePattern}(?!(@shopify/flash-list|uuid)/)`,
    ...otherIgnorePatterns,
  ],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a file transforms and loads React Native's lazily required modules.
  testTimeout: 120_000,
};
