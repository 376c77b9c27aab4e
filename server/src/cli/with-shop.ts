import { createLog } from '../config/log';
import { productionSettings } from '../config/production-settings';
import { demoSettings, readSettings } from '../config/settings';
import { readFact } from '../db/facts';
import { openPostgres } from '../db/postgres';
import type { Shop } from '../shop/shop';

/** A database says which kind it is. A new one is for production if a production setting is given. */
async function isProduction(): Promise<boolean> {
  const { DATABASE_URL, LOG_LEVEL } = readSettings(demoSettings, process.env);
  if (!DATABASE_URL) return false;
  const database = await openPostgres(DATABASE_URL, createLog(LOG_LEVEL));
  await database.migrate();
  const mode = await readFact(database.db, 'mode');
  await database.close();
  return mode ? mode === 'production' : Boolean(process.env.SMTP_URL);
}

/** Opens the shop that the settings name for one command, without serving it or running its jobs. */
export async function withShop<Result>(work: (shop: Shop) => Promise<Result>): Promise<Result> {
  const { shop, close } = (await isProduction())
    ? await (
        await import('../shop/open-production-shop')
      ).openProductionShop(readSettings(productionSettings, process.env))
    : await (await import('../shop/open-demo-shop')).openDemoShop(readSettings(demoSettings, process.env));
  return work(shop).finally(close);
}
