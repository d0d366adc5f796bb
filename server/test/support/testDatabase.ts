import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { Client } from 'pg';
import { onTestFinished } from 'vitest';

import { startTcpProxy } from './tcpProxy.js';

/**
 * Creates an empty schema at DATABASE_URL and drops it when the test ends. `databaseUrl` sees only
 * that schema, through a TCP proxy.
 */
export async function createTestDatabase() {
  if (!process.env.DATABASE_URL) throw new Error('npm run test:db requires DATABASE_URL');

  const schemaName = `najimi_test_${randomBytes(8).toString('hex')}`;
  const client = new Client(process.env.DATABASE_URL);
  await client.connect();
  await client.query(`CREATE SCHEMA ${schemaName}; SET search_path TO ${schemaName}`);
  onTestFinished(async () => {
    await client.query(`DROP SCHEMA ${schemaName} CASCADE`);
    await client.end();
  });

  const proxy = await startTcpProxy({ host: client.host, port: client.port });
  const proxyUrl = new URL(process.env.DATABASE_URL);
  proxyUrl.host = `127.0.0.1:${proxy.port}`;
  proxyUrl.searchParams.set('options', `--search_path=${schemaName}`);

  return {
    client,
    proxy,
    databaseUrl: proxyUrl.href,
    runMigrations: () =>
      promisify(execFile)('npm', ['run', 'migrate', '--', '--schema', schemaName]),
  };
}
