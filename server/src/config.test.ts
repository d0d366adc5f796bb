import { expect, it } from 'vitest';

import { configSchema, parseConfig } from './config.js';

const REQUIRED_VARIABLES = {
  AI_BASE_URL: 'https://provider.example/v1',
  AI_MODEL: 'test-model',
  DATABASE_URL: 'postgres://najimi@database.example/najimi',
};

function parseWithOverrides(overrides) {
  return parseConfig(configSchema, { ...REQUIRED_VARIABLES, ...overrides });
}

it('applies defaults to unset and blank variables', () => {
  expect(parseWithOverrides({ PORT: '', AI_API_KEY: ' ' })).toEqual({
    ...REQUIRED_VARIABLES,
    PORT: 3000,
    AI_MAX_OUTPUT_TOKENS: 2000,
    TRUST_PROXY_HOPS: 0,
    RATE_LIMIT_PER_MINUTE: 20,
    AUTOFILL_DAILY_QUOTA: 2000,
    ANALYSIS_DAILY_QUOTA: 500,
  });
});

it('trims the trailing newline of a pasted key', () => {
  expect(parseWithOverrides({ AI_API_KEY: 'test-key\n' }).AI_API_KEY).toBe('test-key');
});

it.each(['http://localhost:11434/v1', 'http://llm:8000/v1'])('accepts AI_BASE_URL %s', (url) => {
  expect(parseWithOverrides({ AI_BASE_URL: url }).AI_BASE_URL).toBe(url);
});

it.each([
  ['AI_BASE_URL', ''],
  ['AI_BASE_URL', 'localhost:11434'],
  ['AI_MODEL', ' '],
  ['DATABASE_URL', 'mysql://database.example/najimi'],
  ['PORT', '65536'],
  ['TRUST_PROXY_HOPS', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '1.5'],
  ['AUTOFILL_DAILY_QUOTA', '0'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseWithOverrides({ [name]: value })).toThrow(`${name}: `);
});

it('omits the invalid value from the error', () => {
  expect(() => parseWithOverrides({ DATABASE_URL: 'najimi:secret@database.example' })).toThrow(
    new Error('Invalid configuration\nDATABASE_URL: expected a postgres:// connection URL'),
  );
});
