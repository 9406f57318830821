export { expect } from '@playwright/test';
export * from './account';
export * from './app';
export * from './controls';
export { API_URL } from './environment';
export * from './inbox';
export * from './seed';
export { test } from './test';
