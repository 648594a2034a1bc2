import { createTemporaryDatabase } from '../../dev/databases.js';
import { createDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { createLogger } from '../../src/logger.js';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const { databaseName, databaseUrl, drop } = await createTemporaryDatabase();
  const logger = createLogger({ level: 'error' });
  const database = createDatabase({ databaseUrl, logger });
  await migrateDatabase({ database, logger });
  await database.$client.end();
  project.provide('templateName', databaseName);
  return drop;
}
