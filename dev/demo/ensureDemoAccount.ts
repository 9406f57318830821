import { ApiError } from '@/services/api/ApiError';
import type { Session } from '@/services/api/authApi';
import { createAuthClient, createSeedClient } from '../seed/seedClient';
import { seedContent } from '../testing/seedContent';
import { DEMO_LOGIN } from './demoLogin';
import { generateHistory } from './generateHistory';
import { BROMINE_PROFILE, CHLORINE_PROFILE } from './profiles';

async function logInOrRegister(apiUrl: string): Promise<Session> {
  const authApi = createAuthClient(apiUrl);
  try {
    return await authApi.logIn(DEMO_LOGIN);
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 401) throw error;
    return authApi.register({ ...DEMO_LOGIN, units: 'metric' });
  }
}

/** Creates the demo account if it is missing, and gives it a history if it has no tub. */
export async function ensureDemoAccount(apiUrl: string): Promise<void> {
  const client = createSeedClient(apiUrl, await logInOrRegister(apiUrl));
  const { tubs } = await client.pullRecords();
  if (tubs.length > 0) return;

  const now = new Date();
  for (const [index, profile] of [CHLORINE_PROFILE, BROMINE_PROFILE].entries()) {
    // A new seed gives new ids: the server refuses the id of a deleted tub.
    const seed = now.getTime() + index;
    await client.pushRecords(generateHistory({ ...profile, seed, now, content: seedContent }));
  }
}
