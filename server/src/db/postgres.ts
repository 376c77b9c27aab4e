import { pipeline } from 'node:stream/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { Logger } from 'pino';
import { paths } from '../config/paths';
import { StartupError } from '../config/startup-error';
import { driverOf, type Database, type Db } from './database';

/** Drizzle never returns a connection whose BEGIN fails, so a few database restarts would empty the pool. */
function drizzleOnPool(pool: pg.Pool): Db {
  const on = (client: pg.Pool | pg.PoolClient): Db => drizzle({ client, casing: 'snake_case' });
  const byClient = new WeakMap<pg.PoolClient, Db>();
  const db = on(pool);
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const own = byClient.get(client) ?? on(client);
    byClient.set(client, own);
    return own.transaction(work, config).finally(() => client.release());
  };
  return db;
}

export async function openPostgres(url: string, log: Logger): Promise<Database> {
  const pool = new pg.Pool({ connectionString: url, max: 16, connectionTimeoutMillis: 10_000 });
  // Without listeners a dropped connection, idle or lent out, ends the process.
  pool.on('error', (err) => log.warn({ err }, 'Lost an idle database connection'));
  pool.on('connect', (client) =>
    client.on('error', (err) => log.debug({ err }, 'Database connection failed')),
  );
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot reach the database at DATABASE_URL: ${error.message || error.code}.`);
  });

  async function alone(work: () => Promise<void>) {
    const holder = await pool.connect();
    try {
      await holder.query(`select pg_advisory_lock(hashtext('giftshop schema'))`);
      await work();
    } finally {
      // Closing the connection frees the lock.
      holder.release(true);
    }
  }

  return {
    db: drizzleOnPool(pool),
    executeSql: (text, values) => pool.query(text, values),
    copy: (tx, target, text) =>
      pipeline([text], driverOf<pg.PoolClient>(tx).query(copyFrom(`COPY ${target} FROM STDIN`))),
    alone,
    migrate: () => alone(() => migrate(drizzle({ client: pool }), { migrationsFolder: paths.migrations })),
    close: () => pool.end(),
  };
}
