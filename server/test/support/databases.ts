import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { databaseOn } from '../../src/db/embedded';
import { openPostgres } from '../../src/db/postgres';
import { emptyCluster } from '../../src/db/empty-cluster';

/** A new database on the server at TEST_DATABASE_URL. */
export async function createPostgresDatabase(serverUrl) {
  const url = new URL(serverUrl);
  url.pathname = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${url.pathname.slice(1)}`);
  await client.end();
  return url.href;
}

/** In memory, or on the PostgreSQL server at TEST_DATABASE_URL. */
export async function openTestDatabase(log) {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (serverUrl) return openPostgres(await createPostgresDatabase(serverUrl), log);
  return databaseOn(await PGlite.create({ loadDataDir: await emptyCluster() }));
}
