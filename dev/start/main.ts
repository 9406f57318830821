import { networkInterfaces } from 'node:os';
import { renderANSI } from 'uqr';
import { DEMO_LOGIN } from '../demo/demoLogin';
import { ensureDemoAccount } from '../demo/ensureDemoAccount';
import { startInbox } from '../inbox/startInbox';
import { buildAddresses, buildLoopbackUrl, findLanHost, type Addresses } from './addresses';
import { assertServerPackagesAreInstalled, startApi } from './api';
import { createDatabaseIfMissing, readDatabaseUrl } from './database';
import { startMetro } from './expo';
import { assertPortsAreFree, readPorts } from './ports';
import { stopChildrenOnSignal } from './processes';
import { exitWithError, SetupError } from './SetupError';

function readLanHost(): string | undefined {
  const options = process.argv.slice(2);
  const unknownOption = options.find((option) => option !== '--lan');
  if (unknownOption) throw new SetupError(`Unknown option ${unknownOption}: only --lan exists.`);
  if (!options.includes('--lan')) return undefined;
  return process.env.LAN_HOST || findLanHost(networkInterfaces());
}

function printSummary({ previewUrl, apiUrl, inboxUrl, phoneUrl }: Addresses, login: string): void {
  if (phoneUrl) console.log(`\nScan with the camera or Expo Go:\n${renderANSI(phoneUrl)}`);
  console.log(`
Evenwater is running. Ctrl-C stops it.

  Preview     ${previewUrl}
  Demo login  ${login}
  Mail inbox  ${inboxUrl}
  API         ${apiUrl}
  Phone       ${phoneUrl ?? 'npm run dev -- --lan'}
`);
}

async function startDevelopment(): Promise<void> {
  const lanHost = readLanHost();
  const ports = readPorts(process.env);
  const addresses = buildAddresses(ports, lanHost);
  const databaseUrl = readDatabaseUrl();

  assertServerPackagesAreInstalled();
  await assertPortsAreFree(ports);
  await createDatabaseIfMissing(databaseUrl);

  stopChildrenOnSignal();
  await Promise.all([
    startInbox(ports),
    startApi({ databaseUrl, ports, addresses }),
    startMetro(ports.app, addresses.apiUrl, lanHost),
  ]);

  // A changed demo password or a rate limit must not prevent development.
  const login = await ensureDemoAccount(buildLoopbackUrl(ports.api)).then(
    () => `${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}`,
    (error: Error) => `unavailable: ${error.message}`,
  );
  printSummary(addresses, login);
}

startDevelopment().catch(exitWithError);
