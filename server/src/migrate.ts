import { databaseConfigSchema, parseEnvironment } from './config';
import { migrateDatabase } from './database/migrateDatabase';
import { createLogger } from './logger';

const config = parseEnvironment(databaseConfigSchema, process.env);
const logger = createLogger(config.LOG_LEVEL);
await migrateDatabase(config.DATABASE_URL, logger);
logger.info('Applied the migrations and seeded the content');
