import { fileURLToPath } from 'node:url';

// Relative to the package root's direct child: src/ in development, dist/ in the build.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const CONTENT_DIRECTORY = fileURLToPath(new URL('../content', import.meta.url));
