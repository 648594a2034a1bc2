import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { createWorkerLogger } from '../jobs/worker.js';
import { createExecutor } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase({ database, logger }) {
  const client = await database.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(createExecutor(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.$client, logger: createWorkerLogger(logger) });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
