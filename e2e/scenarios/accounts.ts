import { previousThursday, set } from 'date-fns';
import type { Readings, Units } from '@/domain/types';
import type { HistoryProfile } from '../../dev/demo/generateHistory';
import { BROMINE_PROFILE, CHLORINE_PROFILE } from '../../dev/demo/profiles';
import {
  createAccount,
  getDateDaysAgo,
  seedHistory,
  seedSettings,
  seedTub,
  type TestAccount,
} from '../support';

/** An evening late in a week, so that a screenshot does not depend on when it is taken. */
export const SCENARIO_TIME = set(previousThursday(new Date()), { hours: 18, minutes: 15 });

const TEST_COUNT = 45;
const LONG_TUB_NAME = "Grandma Wilhelmina's lakeside whirlpool";
const LONG_DISPLAY_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley of Auchtermuchty';
const LONG_REGION = 'Llanfairpwllgwyngyll, Isle of Anglesey';

async function createAccountWithHistory(
  profile: HistoryProfile,
  units?: Units,
): Promise<TestAccount> {
  const account = await createAccount({ units });
  await seedHistory(account, { ...profile, testCount: TEST_COUNT, now: SCENARIO_TIME });
  return account;
}

function createAccountWithReadings(latestReadings: Readings): Promise<TestAccount> {
  return createAccountWithHistory({ ...CHLORINE_PROFILE, latestReadings });
}

/** The accounts that a scenario can start from. */
export const ACCOUNT_FACTORIES = {
  withoutTub: () => createAccount(),
  async withoutTests() {
    const account = await createAccount();
    await seedTub(account, { fillDate: getDateDaysAgo(8) });
    return account;
  },
  async chlorine() {
    const account = await createAccountWithHistory(CHLORINE_PROFILE);
    await seedSettings(account, { displayName: 'Sam' });
    return account;
  },
  bromine: () => createAccountWithHistory(BROMINE_PROFILE),
  imperial: () => createAccountWithHistory(CHLORINE_PROFILE, 'imperial'),
  unsafeWater: () =>
    createAccountWithReadings({
      ph: 8.4,
      totalAlkalinity: 40,
      calciumHardness: 500,
      freeChlorine: 0,
    }),
  drainOverdue: () => createAccountWithHistory({ ...CHLORINE_PROFILE, waterAgeDays: 104 }),
  async longNames() {
    const tub = { ...CHLORINE_PROFILE.tub, name: LONG_TUB_NAME, volumeLitres: 5000 };
    const account = await createAccountWithHistory({ ...CHLORINE_PROFILE, tub });
    await seedSettings(account, { displayName: LONG_DISPLAY_NAME, region: LONG_REGION });
    await seedTub(account, { name: 'W'.repeat(40), sanitizer: 'bromine' });
    return account;
  },
};
