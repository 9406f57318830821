import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: ['./src/database/columns.ts', './src/features/*/tables.ts'],
  out: './migrations',
});
