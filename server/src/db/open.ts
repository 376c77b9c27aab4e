import type { Logger } from 'pino';
import type { Settings } from '../config/settings';
import type { Database } from './database';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

export const openDatabase = ({ DATABASE_URL, DATA_DIR }: Settings, log: Logger): Promise<Database> =>
  DATABASE_URL ? openPostgres(DATABASE_URL, log) : openEmbedded(DATA_DIR);
