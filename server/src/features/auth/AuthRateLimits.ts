import { getTableName } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../../config';
import { HttpError } from '../../http/HttpError';
import { computeSha256 } from './hashing';
import { rateLimits } from './tables';

const WINDOW_SECONDS = 15 * 60;
const DAY_SECONDS = 24 * 60 * 60;
const MAX_DAILY_CODE_GUESSES = 10;

const ACTIONS = ['register', 'login', 'reset-request', 'reset-confirm'] as const;
type Action = (typeof ACTIONS)[number];

function createLimiter(
  pool: pg.Pool,
  keyPrefix: string,
  points: number,
  duration: number,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix,
    points,
    duration,
  });
}

async function consumePoint(limiter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new HttpError('rate_limited', `Too many attempts; retry in ${retryAfterSeconds} s`, {
      retryAfterSeconds,
    });
  }
}

/** One IPv6 subscriber controls a whole /64, so its addresses share a counter. */
function getNetwork(address: string): string {
  if (!ipaddr.IPv6.isValid(address)) return address;
  const parsed = ipaddr.IPv6.parse(address);
  if (parsed.isIPv4MappedAddress()) return parsed.toIPv4Address().toString();
  return parsed.toByteArray().slice(0, 8).join();
}

function formatKey(action: Action, subject: string): string {
  return `${action}:${computeSha256(subject)}`;
}

/**
 * Counts attempts in PostgreSQL, so the limits hold across processes. Each action has its own
 * counters, so wrong passwords never block a reset. An unknown email is counted like a known one.
 */
export class AuthRateLimits {
  private readonly addressLimiter: RateLimiterPostgres;
  private readonly accountLimiter: RateLimiterPostgres;
  private readonly codeGuessLimiter: RateLimiterPostgres;

  constructor(pool: pg.Pool, config: Config) {
    this.addressLimiter = createLimiter(
      pool,
      'address',
      config.RATE_LIMIT_PER_ADDRESS,
      WINDOW_SECONDS,
    );
    this.accountLimiter = createLimiter(
      pool,
      'account',
      config.RATE_LIMIT_PER_ACCOUNT,
      WINDOW_SECONDS,
    );
    this.codeGuessLimiter = createLimiter(pool, 'guess', MAX_DAILY_CODE_GUESSES, DAY_SECONDS);
  }

  async countAttempt(action: Action, address: string | undefined, email: string): Promise<void> {
    await consumePoint(this.addressLimiter, formatKey(action, getNetwork(address ?? '')));
    await consumePoint(this.accountLimiter, formatKey(action, email));
  }

  countCodeGuess(email: string): Promise<void> {
    return consumePoint(this.codeGuessLimiter, computeSha256(email));
  }

  async clearCodeGuesses(email: string): Promise<void> {
    await this.codeGuessLimiter.delete(computeSha256(email));
  }

  async deleteAccountCounters(email: string): Promise<void> {
    await this.clearCodeGuesses(email);
    for (const action of ACTIONS) await this.accountLimiter.delete(formatKey(action, email));
  }
}
