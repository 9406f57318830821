import { startInbox } from '../../dev/inbox/startInbox';
import { buildAddresses } from '../../dev/start/addresses';
import { assertServerPackagesAreInstalled, startApi } from '../../dev/start/api';
import {
  createDatabaseIfMissing,
  dropDatabase,
  readDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/start/database';
import { stopChildrenOnSignal } from '../../dev/start/processes';
import { exitWithError } from '../../dev/start/SetupError';
import { TEST_PORTS } from '../support/environment';
import { buildStaticPreview, serveStaticPreview } from './staticPreview';

/** Every test registers its own account, all from one address. */
const API_ENVIRONMENT = { RATE_LIMIT_PER_ADDRESS: '100000' };

async function startTestServers(): Promise<void> {
  const addresses = buildAddresses(TEST_PORTS);
  const databaseUrl = replaceDatabaseName(readDatabaseUrl(), 'evenwater_e2e');

  assertServerPackagesAreInstalled();
  // First, so that a second run fails on the taken ports before it drops the database.
  await startInbox(TEST_PORTS);
  await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);

  stopChildrenOnSignal();
  await Promise.all([
    startApi({ databaseUrl, ports: TEST_PORTS, addresses, environment: API_ENVIRONMENT }),
    buildStaticPreview(addresses.apiUrl),
  ]);
  // Last, because Playwright starts the tests when this server answers.
  await serveStaticPreview(TEST_PORTS.app);
}

startTestServers().catch(exitWithError);
