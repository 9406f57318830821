import { databaseConfigSchema, parseEnvironment } from './config';
import { migrateDatabase } from './database/migrateDatabase';
import { createLogger } from './logger';

const config = parseEnvironment(databaseConfigSchema, process.env);
await migrateDatabase(config.DATABASE_URL);
createLogger(config.LOG_LEVEL).info('Applied the migrations and seeded the content');
