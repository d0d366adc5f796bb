import { Pool } from 'pg';
import type { Logger } from 'pino';

import type { QuotaStore } from './quota.js';

const DATABASE_TIMEOUT_MS = 3000;

// The conflicting row is locked while WHERE is evaluated, so the limit holds across instances.
const INCREMENT_COUNT_SQL = `
  INSERT INTO daily_usage (usage_date, endpoint, request_count)
  VALUES ((now() AT TIME ZONE 'UTC')::date, $1, 1)
  ON CONFLICT (usage_date, endpoint) DO UPDATE
  SET request_count = daily_usage.request_count + 1
  WHERE daily_usage.request_count < $2`;

export function createPostgresQuotaStore(databaseUrl: string, logger: Logger): QuotaStore {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  // Without a listener, an idle connection that drops terminates the process.
  pool.on('error', () => logger.warn('idle database connection lost'));

  return {
    async incrementCount(endpoint, dailyLimit) {
      const { rowCount } = await pool.query(INCREMENT_COUNT_SQL, [endpoint, dailyLimit]);
      return rowCount === 1;
    },
    close: () => pool.end(),
  };
}
