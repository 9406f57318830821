import { expect, it } from 'vitest';
import { configSchema, parseEnvironment } from '../src/config';

const REQUIRED = {
  DATABASE_URL: 'postgres://evenwater:secret@127.0.0.1/evenwater',
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'no-reply@evenwater.test',
};

function parseConfig(variables = {}) {
  return parseEnvironment(configSchema, { ...REQUIRED, ...variables });
}

it('defaults to loopback, no CORS origin and no trusted proxy', () => {
  expect(parseConfig()).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 4000,
    CORS_ORIGINS: [],
    TRUST_PROXY: 0,
  });
});

it.each(Object.keys(REQUIRED))('has no default for %s', (name) => {
  expect(() => parseConfig({ [name]: '' })).toThrow(name);
});

it.each([
  ['PORT', 'http'],
  ['CORS_ORIGINS', '*'],
  ['CORS_ORIGINS', 'https://example.com/'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMIT_PER_ACCOUNT', '0'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseConfig({ [name]: value })).toThrow(name);
});

it.each([
  ['2', 2],
  ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('parses TRUST_PROXY=%s', (value, expected) => {
  expect(parseConfig({ TRUST_PROXY: value }).TRUST_PROXY).toEqual(expected);
});
