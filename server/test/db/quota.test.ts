import { beforeEach, describe, expect, it } from 'vitest';

import { postAnalysis, postAutofill } from '../support/requests.js';
import { startServerProcess } from '../support/serverProcess.js';
import { startTestProvider } from '../support/testApp.js';
import { createTestDatabase } from '../support/testDatabase.js';

let database;
let provider;

beforeEach(async () => {
  database = await createTestDatabase();
  provider = await startTestProvider();
});

function startInstance(autofillQuota) {
  return startServerProcess('src/main.ts', {
    ...provider.providerEnvironment,
    DATABASE_URL: database.databaseUrl,
    AUTOFILL_DAILY_QUOTA: autofillQuota,
    RATE_LIMIT_PER_MINUTE: 1000,
  });
}

it('returns 503 before the migrations have run', async () => {
  const { baseUrl } = await startInstance(1);
  const { status, body } = await postAutofill(baseUrl);
  expect([status, body.code]).toEqual([503, 'quota_unavailable']);
});

describe('with a migrated database', () => {
  beforeEach(() => database.runMigrations());

  it('grants exactly the quota to 200 concurrent requests on two instances', async () => {
    const instances = await Promise.all([startInstance(50), startInstance(50)]);
    const responses = await Promise.all(
      Array.from({ length: 200 }, (_value, index) => postAutofill(instances[index % 2].baseUrl)),
    );
    const statuses = responses.map(({ status }) => status).sort();
    expect(statuses).toEqual([...Array(50).fill(200), ...Array(150).fill(429)]);
    expect(provider.providerRequests).toHaveLength(50);
  });

  it('keeps the count across a restart', async () => {
    const firstInstance = await startInstance(2);
    await postAutofill(firstInstance.baseUrl).expect(200);
    await firstInstance.stopProcess('SIGKILL');

    const { baseUrl } = await startInstance(2);
    await postAutofill(baseUrl).expect(200);
    expect((await postAutofill(baseUrl)).body.code).toBe('quota_exceeded');
  });

  it.each(['reset', 'drop'])('returns 503 during a %s outage and then recovers', async (mode) => {
    const { baseUrl } = await startInstance(10);
    await postAutofill(baseUrl).expect(200);

    database.proxy.setMode(mode);
    const { status, body } = await postAutofill(baseUrl);
    expect([status, body.code]).toEqual([503, 'quota_unavailable']);

    database.proxy.setMode('forward');
    await postAutofill(baseUrl).expect(200);
  });

  it("ignores the previous day's count", async () => {
    const { baseUrl } = await startInstance(1);
    await postAutofill(baseUrl).expect(200);
    await database.client.query('UPDATE daily_usage SET usage_date = usage_date - 1');
    expect((await postAutofill(baseUrl)).status).toBe(200);
  });

  it('stores only a count by day and endpoint', async () => {
    const { baseUrl } = await startInstance(10);
    await Promise.all([postAutofill(baseUrl), postAutofill(baseUrl), postAnalysis(baseUrl)]);
    const { rows } = await database.client.query('SELECT * FROM daily_usage ORDER BY endpoint');
    expect(rows).toEqual([
      { usage_date: expect.any(Date), endpoint: 'analysis', request_count: 1 },
      { usage_date: expect.any(Date), endpoint: 'autofill', request_count: 2 },
    ]);
  });

  it('exits with code 0 on SIGTERM with an open database connection', async () => {
    const { baseUrl, stopProcess } = await startInstance(1);
    await postAutofill(baseUrl).expect(200);
    expect((await stopProcess()).exitCode).toBe(0);
  });
});
