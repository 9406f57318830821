import { databaseConfigSchema, parseEnvironment } from '../src/config';
import { connectDatabase } from '../src/database/connection';
import { loadContent } from '../src/features/content/loadContent';
import { createLogger } from '../src/logger';

const config = parseEnvironment(databaseConfigSchema, process.env);
const database = connectDatabase(config.DATABASE_URL, createLogger(config.LOG_LEVEL));
try {
  await loadContent(database);
  console.log('The content is valid.');
} finally {
  await database.$client.end();
}
