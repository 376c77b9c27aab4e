import type { Logger } from 'pino';
import type { Settings } from '../config/settings';
import type { Database } from './database';

/** Loads only the engine that is used. */
export const openDatabase = async ({ DATABASE_URL, DATA_DIR }: Settings, log: Logger): Promise<Database> =>
  DATABASE_URL
    ? (await import('./postgres')).openPostgres(DATABASE_URL, log)
    : (await import('./embedded')).openEmbedded(DATA_DIR);
