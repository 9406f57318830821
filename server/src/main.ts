import { configSchema, parseEnvironment } from './config';
import { createLogger } from './logger';
import { startServer } from './startServer';

const config = parseEnvironment(configSchema, process.env);
const logger = createLogger(config.LOG_LEVEL);
const server = await startServer(config, logger);
logger.info({ host: config.HOST, port: server.port }, 'Listening');

const signal = await new Promise<NodeJS.Signals>((resolve) => {
  process.on('SIGINT', resolve).on('SIGTERM', resolve);
});
logger.info({ signal }, 'Shutting down');
await server.stop();
