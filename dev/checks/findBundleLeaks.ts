import { DEMO_LOGIN } from '../demo/demoLogin';

/** Source maps name a module by its path from the project directory. */
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|server)\//;
const APP_SOURCE = '/src/App.tsx';

/** Describes everything in a release bundle that exists only for development. */
export function findBundleLeaks(code: string, sources: readonly string[]): string[] {
  if (!sources.includes(APP_SOURCE)) {
    throw new Error(`sources lacks ${APP_SOURCE}, so its paths cannot be checked`);
  }
  return [
    ...sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    ...Object.values(DEMO_LOGIN).filter((text) => code.includes(text)),
  ];
}
