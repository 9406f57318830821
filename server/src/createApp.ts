import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { BackgroundTasks } from './BackgroundTasks';
import type { Config } from './config';
import type { Database } from './database/connection';
import { createAccountRouter } from './features/account/router';
import { AuthRateLimits } from './features/auth/AuthRateLimits';
import { createSessionGuard } from './features/auth/createSessionGuard';
import type { SendResetMail } from './features/auth/resetMailer';
import { createAuthRouter } from './features/auth/router';
import { createContentRouter } from './features/content/router';
import { createHealthRouter } from './features/health/router';
import { RESOURCES } from './features/records/resources';
import { createRecordRouter } from './features/records/router';
import { createSyncRouter } from './features/sync/router';
import { createErrorHandler, rejectUnknownRoute } from './http/errorHandler';
import { createRequestLogger } from './http/requestLogger';

const MAX_BODY_SIZE = '1mb';
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

interface AppDependencies {
  config: Config;
  logger: Logger;
  database: Database;
  backgroundTasks: BackgroundTasks;
  sendResetMail: SendResetMail;
}

export function createApp({ config, logger, ...dependencies }: AppDependencies): Express {
  const { database } = dependencies;
  const rateLimits = new AuthRateLimits(database.$client, config);
  const requireSession = createSessionGuard(database);

  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  app.set('etag', false);
  app.disable('x-powered-by');

  app.use(createRequestLogger(logger));
  app.use(helmet());
  if (config.CORS_ORIGINS.length > 0) {
    app.use(
      cors({
        origin: config.CORS_ORIGINS,
        allowedHeaders: ['Authorization', 'Content-Type', 'If-None-Match'],
        exposedHeaders: ['ETag', 'Retry-After'],
        maxAge: PREFLIGHT_MAX_AGE_SECONDS,
      }),
    );
  }
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: MAX_BODY_SIZE }));

  app.use('/health', createHealthRouter(database));
  app.use('/auth', createAuthRouter({ ...dependencies, rateLimits, requireSession }));
  app.use('/sync', requireSession, compression(), createSyncRouter(database.$client));
  app.use('/content', requireSession, compression(), createContentRouter(database, logger));
  app.use('/account', requireSession, createAccountRouter(database, rateLimits));
  for (const resource of RESOURCES) {
    app.use(`/${resource.entity}`, requireSession, createRecordRouter(database.$client, resource));
  }

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
