import { existsSync } from 'node:fs';
import path from 'node:path';
import { buildLoopbackUrl, LOOPBACK_HOST, type Addresses, type Ports } from './addresses';
import { PROJECT_DIRECTORY, runToCompletion, startServer, type NodeCommand } from './processes';
import { SetupError } from './SetupError';

const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

interface ApiOptions {
  databaseUrl: string;
  ports: Ports;
  addresses: Addresses;
  /** Further settings of the server. */
  environment?: NodeJS.Dict<string>;
}

export function assertServerPackagesAreInstalled(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules/tsx'))) {
    throw new SetupError("The server's packages are missing: run `npm ci --prefix server`.");
  }
}

/** Migrates the database, seeds its content and starts the API. */
export async function startApi(options: ApiOptions): Promise<void> {
  const { databaseUrl, ports, addresses, environment } = options;

  function buildCommand(name: string, entryFile: string): NodeCommand {
    return {
      name,
      nodeArguments: ['--env-file=development.env', '--import', 'tsx', entryFile],
      directory: SERVER_DIRECTORY,
      environment: {
        DATABASE_URL: databaseUrl,
        HOST: addresses.apiListenHost,
        PORT: String(ports.api),
        SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
        CORS_ORIGINS: addresses.corsOrigins.join(','),
        LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
        ...environment,
      },
    };
  }

  await runToCompletion(buildCommand('The migration', 'src/migrate.ts'));
  await startServer(
    buildCommand('The API', 'src/main.ts'),
    `${buildLoopbackUrl(ports.api)}/health`,
  );
}
