import { createLog } from '../config/log';
import { commonSettings, readSettings } from '../config/settings';
import { openDatabase } from '../db/open';

export async function runMigrate(): Promise<void> {
  const settings = readSettings(commonSettings, process.env);
  const database = await openDatabase(settings, createLog(settings.LOG_LEVEL));
  await database.migrate().finally(database.close);
  console.log('The database is up to date.');
}
