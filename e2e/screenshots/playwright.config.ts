import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'capture.ts',
  outputDir: `../../${baseConfig.outputDir}`,
  tsconfig: '../../tsconfig.json',
  projects: [
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small', use: { colorScheme: 'light', viewport: { width: 320, height: 568 } } },
    { name: 'docs', use: { colorScheme: 'dark' }, grep: /@docs/ },
  ],
});
