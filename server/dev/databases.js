import { randomUUID } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/pledgeline';
const MISSING_DATABASE_CODE = '3D000';
const CONNECTION_TIMEOUT_MS = 5000;

export function getDatabaseUrl() {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl, databaseName) {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runStatement(databaseUrl, statement) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error) => {
    const message = `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}). Start it, or set DATABASE_URL.`;
    throw new Error(message, { cause: error });
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(statement) {
  return runStatement(replaceDatabaseName(getDatabaseUrl(), 'postgres'), statement);
}

function createEmptyDatabase(databaseName) {
  return runMaintenanceStatement(
    `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
  );
}

/** Creates the database that DATABASE_URL names, unless it exists. */
export async function ensureDatabase() {
  try {
    await runStatement(getDatabaseUrl(), 'select 1');
  } catch (error) {
    if (error.cause?.code !== MISSING_DATABASE_CODE) throw error;
    await createEmptyDatabase(getDatabaseName(getDatabaseUrl()));
  }
}

/** Creates a database on the server at DATABASE_URL, empty or as a copy of `templateName`. */
export async function createTemporaryDatabase({ templateName } = {}) {
  const databaseName = `pledgeline_temporary_${randomUUID().replaceAll('-', '')}`;
  if (templateName) {
    await runMaintenanceStatement(
      `create database ${databaseName} template ${pg.escapeIdentifier(templateName)}`,
    );
  } else {
    await createEmptyDatabase(databaseName);
  }
  return {
    databaseName,
    databaseUrl: replaceDatabaseName(getDatabaseUrl(), databaseName),
    drop: () => runMaintenanceStatement(`drop database ${databaseName} with (force)`),
  };
}
