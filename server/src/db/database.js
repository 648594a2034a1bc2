import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
// Every query is short: JIT compilation, or a table scan that is costed for spinning disks, only delays it.
const PLANNER_OPTIONS = '-c jit=off -c random_page_cost=1.1';
const UNIQUE_VIOLATION_CODE = '23505';
const DEADLOCK_CODE = '40P01';
const MAX_DEADLOCK_RETRY_COUNT = 3;

// Positions, counts and sums stay below 2^53. A date has no time zone, so it stays a string.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

const statementNames = new Map();

export function createExecutor(client) {
  return drizzle({ client, casing: 'snake_case' });
}

/** Returns a drizzle instance on a connection pool. The pool is `database.$client`. */
export function createDatabase({ databaseUrl, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: PLANNER_OPTIONS,
  });
  // Without these listeners, a connection that PostgreSQL closes terminates the process.
  pool.on('error', (error) => logger.warn({ error }, 'idle database connection failed'));
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ error }, 'database connection failed')),
  );
  return createExecutor(pool);
}

/**
 * Runs `text` as a prepared statement on `executor` (the database or a transaction) and returns its rows.
 * `text` must not contain values: each distinct string stays prepared for the life of a connection.
 */
export async function queryRows(executor, text, values = []) {
  if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
  const { rows } = await executor.$client.query({ name: statementNames.get(text), text, values });
  return rows;
}

/** Like `queryRows`, but returns the first row, or undefined. */
export async function queryRow(executor, text, values) {
  const [row] = await queryRows(executor, text, values);
  return row;
}

async function runTransactionOnce(database, callback) {
  const client = await database.$client.connect();
  try {
    await client.query('begin');
    const result = await callback(createExecutor(client));
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      (rollbackError) => client.release(rollbackError),
    );
    throw error;
  }
}

/**
 * Calls `callback` with an executor for drizzle and `queryRows` that is bound to one transaction.
 * If PostgreSQL aborts it to resolve a deadlock, `callback` runs again, so it must change only the database.
 */
export async function runTransaction(database, callback) {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await runTransactionOnce(database, callback);
    } catch (error) {
      const isDeadlock = (error.cause ?? error).code === DEADLOCK_CODE;
      if (!isDeadlock || retryCount === MAX_DEADLOCK_RETRY_COUNT) throw error;
    }
  }
}

/** Returns true if `error`, from pg or wrapped by drizzle, is a violation of the unique `constraintName`. */
export function isUniqueViolation(error, constraintName) {
  const { code, constraint } = error.cause ?? error;
  return code === UNIQUE_VIOLATION_CODE && constraint === constraintName;
}

/** Serializes the transactions that pass the same `key` until `transaction` ends. */
export async function acquireAdvisoryLock(transaction, key) {
  await queryRows(transaction, 'select pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}
